import type { CalendarDay } from '@dinbahi/domain/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useToday } from '../../hooks/useToday';

export function RunningDayBanner({ day }: { day: CalendarDay }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();

  return day.isCheckedIn || day.date >= today ? (
    <Banner tone="warning" icon="clock" message={t('corrections.dayNotOver')} />
  ) : null;
}
