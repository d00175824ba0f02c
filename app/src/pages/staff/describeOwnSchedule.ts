import type { Schedule } from '@dinbahi/domain/schedule';
import type { TFunction } from 'i18next';

import { formatWeekday } from '../../i18n';
import { formatShift } from '../outlets/formatShift';

export function describeOwnSchedule(t: TFunction, schedule: Schedule | null | undefined): string {
  if (!schedule) {
    return t('staff.schedule.outlet');
  }

  const weekdays = schedule.weeklyOff
    .map((weekday) => formatWeekday(t, weekday, 'short'))
    .join(', ');
  const weeklyOff = weekdays
    ? t('staff.schedule.weeklyOff', { weekdays })
    : t('staff.schedule.noWeeklyOff');

  return `${formatShift(schedule)} · ${weeklyOff}`;
}
