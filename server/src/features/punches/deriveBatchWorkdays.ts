import { isInSpan } from '@dinbahi/domain/locations';
import { getWorkdayDate, getWorkdaySpan } from '@dinbahi/domain/schedule';
import { toLocalDate } from '@dinbahi/domain/time';

import { buildStaffCalendar, type CalendarSource } from '../attendance/loadStaffCalendars';
import {
  type DerivedWorkdays,
  deriveWorkdays,
  type ValidPunch,
} from '../attendance/deriveWorkdays';

/** Derives the workdays from the first to the last of `instantsMs`. `punches` must cover them. */
export function deriveBatchWorkdays(
  source: CalendarSource,
  punches: readonly ValidPunch[],
  instantsMs: number[],
): DerivedWorkdays {
  if (instantsMs.length === 0) {
    return { summaries: [], kindByPunchId: new Map() };
  }

  const firstMs = Math.min(...instantsMs);
  const lastMs = Math.max(...instantsMs);
  const calendar = buildStaffCalendar(source, {
    from: toLocalDate(firstMs, source.timeZone),
    to: toLocalDate(lastMs, source.timeZone),
  });
  const span = getWorkdaySpan(calendar, {
    from: getWorkdayDate(calendar, firstMs),
    to: getWorkdayDate(calendar, lastMs),
  });

  return deriveWorkdays(
    calendar,
    punches.filter(({ atMs }) => isInSpan(atMs, span)),
  );
}
