import type { AttendanceDay } from './attendanceDay';

/** `checked_out` includes a person who was marked present without a scan. */
export type TodayStatus = 'checked_in' | 'checked_out' | 'not_in_yet' | 'absent' | 'leave' | 'off';

export function getTodayStatus(day: AttendanceDay): TodayStatus {
  if (day.openInMs !== null) {
    return 'checked_in';
  }

  switch (day.class) {
    case 'full':
    case 'half':
    case 'part':
      return 'checked_out';
    case null:
      return 'not_in_yet';
    default:
      return day.class;
  }
}

export function isPresentStatus(status: TodayStatus): boolean {
  return status === 'checked_in' || status === 'checked_out';
}
