import type { TrailPoint } from '@dinbahi/domain/locations';
import { countMinutesBetween } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatDistance, formatDuration, joinLines, joinParts } from '../../i18n';
import type { IconName } from '../../theme';
import { formatPosition } from '../selfies/formatPosition';
import type { TrailEntry } from './buildTrailEntries';
import { formatTimeRange } from './formatTimeRange';

export function TrailEntryRow({ entry }: { entry: TrailEntry }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();

  if ('gap' in entry) {
    const { startMs, endMs } = entry.gap;
    const duration = formatDuration(t, countMinutesBetween(startMs, endMs));

    return (
      <Row
        icon="locationOff"
        tone="neutral"
        title={t('locations.trail.gap', { duration })}
        detail={formatTimeRange(startMs, endMs, timeZone)}
      />
    );
  }

  const { point } = entry;

  return (
    <Row
      icon={getPointIcon(point)}
      title={formatTimeRange(point.firstAtMs, point.lastAtMs, timeZone)}
      detail={describePoint(t, point)}
      value={point.distanceM > 0 ? `+${formatDistance(t, point.distanceM)}` : undefined}
    />
  );
}

function getPointIcon({ sources, firstAtMs, lastAtMs }: TrailPoint): IconName {
  if (sources.includes('selfie')) return 'camera';
  if (sources.includes('scan')) return 'scan';

  return lastAtMs > firstAtMs ? 'location' : 'trail';
}

function describePoint(t: TFunction, point: TrailPoint): string {
  const stayMin = countMinutesBetween(point.firstAtMs, point.lastAtMs);
  const facts = [
    point.sources.includes('scan') && t('locations.trail.scan'),
    point.sources.includes('selfie') && t('locations.trail.selfie'),
    stayMin > 0 && t('locations.trail.stay', { duration: formatDuration(t, stayMin) }),
  ];

  return joinLines([joinParts(facts), formatPosition(t, point)]);
}
