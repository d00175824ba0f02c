import { sumBy } from '../collections';
import type { LocalDate } from '../time';
import { getDayFraction, getYear, listWorkingDates } from './leaveCalendar';
import { isPaidLeaveOffered, type LeaveContext } from './leaveContext';
import type { LeaveSpan } from './leaveRequest';
import type { LeaveName, LeaveType } from './leaveType';

export interface LeaveBalance {
  name: LeaveName;
  yearlyQuota: number;
  remainingDays: number;
}

/** A date uses no quota once a change to daily or hourly pay has made it unpaid. */
export function countQuotaDays(context: LeaveContext, span: LeaveSpan, year: number): number {
  const dates = listWorkingDates(context.calendar, span).filter(
    (date) => getYear(date) === year && isPaidLeaveOffered(context, date),
  );

  return dates.length * getDayFraction(span);
}

/** Never negative: the owner may lower a quota below the days already taken. */
export function getRemainingDays(
  context: LeaveContext,
  leaveType: LeaveType,
  year: number,
): number {
  const reservedDays = sumBy(
    context.reservations.filter(({ leaveTypeId }) => leaveTypeId === leaveType.id),
    (reservation) => countQuotaDays(context, reservation, year),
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
