import type { AttendanceDay } from '../attendance';
import type { RegisterEntry, UnworkedClass } from './responses';

type DayPlan = Pick<AttendanceDay, 'isDayOff' | 'leave'>;

/** False on a weekly off, a holiday and approved leave, which marking a date range skips. */
export function isScheduledDay(day: DayPlan): boolean {
  return !day.isDayOff && !day.leave;
}

export function getUnworkedClass(day: DayPlan): UnworkedClass {
  if (day.leave) {
    return null;
  }
  return day.isDayOff ? 'off' : 'absent';
}

/** True for a person who is expected at work and has neither a scan nor a mark. */
export function isUnmarked(entry: RegisterEntry): boolean {
  const hasNoWork = entry.class === null || entry.class === 'absent';

  return hasNoWork && !entry.isCheckedIn && !entry.isCorrected;
}
