import type { Paged } from '../api';
import type { DateRange, LocalDate } from '../time';
import type { LeaveName } from './leaveType';

export type LeaveStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';
export type DecidedLeaveStatus = Exclude<LeaveStatus, 'pending'>;

export interface LeaveSpan extends DateRange {
  halfDay: boolean;
}

export interface LeaveRequest extends LeaveSpan {
  id: string;
  staffId: string;
  staffName: string;
  leaveTypeId: string;
  leaveName: LeaveName;
  paid: boolean;
  /** By the current calendar, so a holiday that is added later lowers it. */
  dayCount: number;
  reason: string;
  status: LeaveStatus;
  /** The staff id of the person who approved, rejected or cancelled the request. */
  decidedBy: string | null;
  decidedByName: string | null;
  note: string | null;
  createdAt: string;
}

export interface LeaveRequestPage extends Paged {
  leaveRequests: LeaveRequest[];
}

export interface PendingLeavePage extends LeaveRequestPage {
  /** The number of requests on all pages. */
  totalCount: number;
}

/** The statuses in which a request reserves its dates and its quota. */
export const RESERVING_STATUSES: readonly LeaveStatus[] = ['pending', 'approved'];

/** Approved leave that has started is part of attendance, so only a supervisor cancels it. */
export function canCancelOwnLeave(
  { status, from }: Pick<LeaveRequest, 'status' | 'from'>,
  today: LocalDate,
): boolean {
  return status === 'pending' || (status === 'approved' && from > today);
}
