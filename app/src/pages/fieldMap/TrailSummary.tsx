import type { Trail } from '@dinbahi/domain/locations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Columns, FigureCard } from '../../components';
import { formatDistance } from '../../i18n';
import { TrailMap } from './TrailMap';

export function TrailSummary({ trail }: { trail: Trail }): ReactElement {
  const { t } = useTranslation();
  const gapCount = trail.gaps.length;

  return (
    <>
      <TrailMap points={trail.points} />
      <Columns>
        <FigureCard
          label={t('locations.trail.distance')}
          value={formatDistance(t, trail.distanceM)}
        />
        <FigureCard
          label={t('locations.trail.gaps', { count: gapCount })}
          value={String(gapCount)}
        />
      </Columns>
      {gapCount > 0 && <Banner message={t('locations.trail.gapHint')} />}
    </>
  );
}
