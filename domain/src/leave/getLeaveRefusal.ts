import type { ErrorCode } from '../api';
import type { LeaveRefusalCode } from './errorCodes';
import { countQuotaDays, getRemainingDays } from './leaveBalances';
import { getYear, listWorkingDates } from './leaveCalendar';
import { isPaidLeaveOffered, type LeaveContext } from './leaveContext';
import type { LeaveSpan } from './leaveRequest';
import type { LeaveType } from './leaveType';

/** Returns why `span` cannot be taken as `leaveType`, or null if it can. */
export function getLeaveRefusal(
  context: LeaveContext,
  leaveType: LeaveType,
  span: LeaveSpan,
): LeaveRefusalCode | null {
  const workingDates = listWorkingDates(context.calendar, span);
  if (workingDates.length === 0) {
    return 'leave_has_no_working_day';
  }
  if (context.reservations.some(({ from, to }) => from <= span.to && span.from <= to)) {
    return 'leave_overlaps';
  }
  if (!leaveType.paid) {
    return null;
  }
  if (!workingDates.every((date) => isPaidLeaveOffered(context, date))) {
    return 'paid_leave_not_offered';
  }

  const isOverQuota = [...new Set(workingDates.map(getYear))].some(
    (year) => countQuotaDays(context, span, year) > getRemainingDays(context, leaveType, year),
  );

  return isOverQuota ? 'leave_quota_exceeded' : null;
}

/** True if a request that was refused with `code` would be accepted as unpaid leave. */
export function canRetryAsUnpaid(code: ErrorCode | null): boolean {
  return code === 'leave_quota_exceeded' || code === 'paid_leave_not_offered';
}
