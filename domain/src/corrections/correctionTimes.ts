import type { Workday } from '../schedule';
import { HOUR_MS, MINUTES_PER_DAY, type TimeOfDay, toInstantMs, toMinuteOfDay } from '../time';
import type { CorrectionTimes } from './schemas';

/** Overtime can pass the workday's end. Beyond this, the two times were entered in reverse. */
const MAX_OVERRUN_MS = 4 * HOUR_MS;

/** Returns `times` as instants of `workday`, or null if the out time does not follow the in time. */
export function resolveCorrectionTimes(
  times: Pick<CorrectionTimes, 'inTime' | 'outTime'>,
  workday: Workday,
  timeZone: string,
): { inMs: number; outMs: number } | null {
  const inMs = listInstantsMs(times.inTime, workday, timeZone).find(
    (instantMs) => instantMs >= workday.startMs,
  );
  if (inMs === undefined) {
    return null;
  }

  const outMs = listInstantsMs(times.outTime, workday, timeZone).find(
    (instantMs) => instantMs > inMs && instantMs <= workday.endMs + MAX_OVERRUN_MS,
  );

  return outMs === undefined || times.inTime === times.outTime ? null : { inMs, outMs };
}

/** Returns `time` on the date before the workday's, on its own date and on the next. */
function listInstantsMs(time: TimeOfDay, workday: Workday, timeZone: string): number[] {
  return [-1, 0, 1].map((dayOffset) =>
    toInstantMs(workday.date, toMinuteOfDay(time) + dayOffset * MINUTES_PER_DAY, timeZone),
  );
}
