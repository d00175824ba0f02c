import type { CalendarDay } from '@dinbahi/domain/attendance';
import { type CorrectionTimes, suggestCorrectionTimes } from '@dinbahi/domain/corrections';
import { countMinutesBetween } from '@dinbahi/domain/time';

import { formatTime } from '../../i18n';

/** Returns the times of the day's correction, or else those that its scans and shift suggest. */
export function getInitialTimes(day: CalendarDay, timeZone: string): CorrectionTimes {
  if (day.correction?.class === null && day.firstIn && day.lastOut) {
    const spanMin = countMinutesBetween(Date.parse(day.firstIn), Date.parse(day.lastOut));

    return {
      inTime: formatTime(day.firstIn, timeZone),
      outTime: formatTime(day.lastOut, timeZone),
      breakMin: spanMin - day.workedMin,
    };
  }

  const punches = day.punches.map((punch) => ({ ...punch, atMs: Date.parse(punch.at) }));
  return suggestCorrectionTimes(punches, day, timeZone);
}
