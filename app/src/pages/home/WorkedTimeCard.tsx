import { MINUTES_PER_HOUR } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureCard, TickRing } from '../../components';
import type { ScanDay } from '../../services/buildScanDay';

/** Formats 335 as `5:35`. */
function formatHoursAndMinutes(totalMin: number): string {
  const minutes = String(totalMin % MINUTES_PER_HOUR).padStart(2, '0');

  return `${Math.floor(totalMin / MINUTES_PER_HOUR)}:${minutes}`;
}

export function WorkedTimeCard({ day }: { day: ScanDay }): ReactElement {
  const { t } = useTranslation();
  const { shiftMin } = day.attendance;
  const caption =
    shiftMin % MINUTES_PER_HOUR === 0
      ? t('home.ofHours', { count: shiftMin / MINUTES_PER_HOUR })
      : t('home.ofDuration', { duration: formatHoursAndMinutes(shiftMin) });

  return (
    <FigureCard label={t('home.today')}>
      <TickRing
        value={Math.min(day.workedMin, shiftMin)}
        total={shiftMin}
        label={formatHoursAndMinutes(day.workedMin)}
        caption={caption}
      />
    </FigureCard>
  );
}
