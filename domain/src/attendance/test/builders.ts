import { getWorkday } from '../../schedule';
import { buildCalendar, parseIstMs } from '../../schedule/test/builders';
import { classifyAttendanceDay } from '../classifyAttendanceDay';
import { assignPunchKinds } from '../punchKinds';
import { summarisePunches } from '../summarisePunches';

/** A Tuesday. */
export const DATE = '2026-06-30';

/** Parses a time on `DATE`, or a date and time. */
export function parseTimeMs(time) {
  return parseIstMs(time.includes(' ') ? time : `${DATE} ${time}`);
}

export function buildPunches(times) {
  return times.map((time, index) => ({ id: `punch-${index}`, atMs: parseTimeMs(time) }));
}

/** Classifies `DATE`, by default after its workday has ended. */
export function classifyDay({ scans = [], schedule = {}, now = '2026-07-02 12:00', ...overrides }) {
  return classifyAttendanceDay({
    workday: getWorkday(buildCalendar(schedule), DATE),
    summary: summarisePunches(assignPunchKinds(buildPunches(scans))),
    punchFlags: [],
    isHoliday: false,
    leave: null,
    correction: null,
    nowMs: parseTimeMs(now),
    ...overrides,
  });
}
