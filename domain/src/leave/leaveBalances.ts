import { sumBy } from '../collections';
import type { LocalDate } from '../time';
import { countLeaveDaysInYear, getYear } from './leaveCalendar';
import { isPaidLeaveOffered, type LeaveContext } from './leaveContext';
import type { LeaveName, LeaveType } from './leaveType';

export interface LeaveBalance {
  name: LeaveName;
  yearlyQuota: number;
  remainingDays: number;
}

/** Never negative: the owner may lower a quota below the days already taken. */
export function getRemainingDays(
  { calendar, reservations }: LeaveContext,
  leaveType: LeaveType,
  year: number,
): number {
  const reservedDays = sumBy(
    reservations.filter(({ leaveTypeId }) => leaveTypeId === leaveType.id),
    (reservation) => countLeaveDaysInYear(calendar, reservation, year),
  );

  return Math.max(0, (leaveType.yearlyQuota ?? 0) - reservedDays);
}

/** Returns the balance in the year of `date` for each paid type that is offered on `date`. */
export function listLeaveBalances(context: LeaveContext, date: LocalDate): LeaveBalance[] {
  if (!isPaidLeaveOffered(context, date)) {
    return [];
  }

  return context.leaveTypes.flatMap((leaveType) =>
    leaveType.yearlyQuota
      ? {
          name: leaveType.name,
          yearlyQuota: leaveType.yearlyQuota,
          remainingDays: getRemainingDays(context, leaveType, getYear(date)),
        }
      : [],
  );
}
