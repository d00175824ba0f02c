import type { PayType } from '../staff';
import { type DateRange, type EffectiveDated, getEffectiveEntry, type LocalDate } from '../time';
import type { LeaveCalendar } from './leaveCalendar';
import type { LeaveSpan, LeaveStatus } from './leaveRequest';
import type { LeaveType } from './leaveType';

/** The dates and quota that a pending or approved request holds. */
export interface LeaveReservation extends LeaveSpan {
  id: string;
  leaveTypeId: string;
  status: LeaveStatus;
}

/** The input of one person's balances and request checks. The phone caches it for offline use. */
export interface LeaveContext {
  /** The whole calendar years that `calendar` and `reservations` cover. */
  range: DateRange;
  calendar: LeaveCalendar;
  leaveTypes: LeaveType[];
  payTypes: (EffectiveDated & { payType: PayType })[];
  reservations: LeaveReservation[];
}

/** Only monthly staff are paid for leave. */
export function isPaidLeaveOffered({ payTypes }: LeaveContext, date: LocalDate): boolean {
  return getEffectiveEntry(payTypes, date).payType === 'monthly';
}
