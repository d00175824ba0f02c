import type { CalendarDay, DayClass } from '@dinbahi/domain/attendance';
import type { TFunction } from 'i18next';

import type { Appearance, IconName, Tone } from '../../theme';

export const DAY_CLASS_APPEARANCE: Record<DayClass, Appearance> = {
  full: { tone: 'success', icon: 'check' },
  half: { tone: 'warning', icon: 'clock' },
  part: { tone: 'warning', icon: 'timer' },
  absent: { tone: 'error', icon: 'close' },
  leave: { tone: 'info', icon: 'calendar' },
  off: { tone: 'neutral', icon: 'sun' },
};

interface DayDescription {
  label: string;
  /** Short enough for a calendar cell. */
  mark: string;
  tone: Tone;
  icon: IconName;
}

export function describeDay(t: TFunction, day: CalendarDay): DayDescription {
  if (day.isCheckedIn && !day.correction) {
    return {
      label: t('attendance.kinds.in'),
      mark: t('attendance.checkedInMark'),
      tone: 'success',
      icon: 'checkIn',
    };
  }
  if (!day.class) {
    return { label: t('attendance.notInYet'), mark: '', tone: 'neutral', icon: 'clock' };
  }

  return {
    label: t(`attendance.classes.${day.class}`),
    mark: t(`attendance.classMarks.${day.class}`),
    ...DAY_CLASS_APPEARANCE[day.class],
  };
}
