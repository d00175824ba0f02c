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

export type TodayGroup = 'present' | 'absent' | 'late' | 'onLeave' | 'notInYet' | 'off';

const GROUP_BY_STATUS: Record<TodayStatus, TodayGroup> = {
  checked_in: 'present',
  checked_out: 'present',
  not_in_yet: 'notInYet',
  absent: 'absent',
  leave: 'onLeave',
  off: 'off',
};

/** A person who is `late` is also `present`. */
export function isInTodayGroup(
  entry: { status: TodayStatus; late: boolean },
  group: TodayGroup,
): boolean {
  return group === 'late' ? entry.late : GROUP_BY_STATUS[entry.status] === group;
}
