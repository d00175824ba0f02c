import {
  getLeaveRefusal,
  getYear,
  type LeaveContext,
  type LeaveReservation,
} from '@dinbahi/domain/leave';
import type { DateRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { requireLeaveType } from './leaveTypes';
import { loadLeaveContext } from './loadLeaveContext';

/** Loads the years whose quotas `range` draws on. Call it after `lockStaff`. */
export function loadContextForRange(
  transaction: Database,
  { id, businessId }: StaffAccess['staff'],
  range: DateRange,
): Promise<LeaveContext> {
  const years = { fromYear: getYear(range.from), toYear: getYear(range.to) };

  return loadLeaveContext(transaction, { businessId, staffId: id }, years);
}

export function assertLeaveAllowed(
  leaveContext: LeaveContext,
  { leaveTypeId, ...span }: Omit<LeaveReservation, 'id' | 'status'>,
): void {
  const leaveType = requireLeaveType(leaveContext.leaveTypes, leaveTypeId);

  const refusal = getLeaveRefusal(leaveContext, leaveType, span);
  if (refusal) {
    const message = `Leave from=${span.from} to=${span.to} leaveTypeId=${leaveTypeId} is refused`;
    throw new ApiError(409, refusal, message);
  }
}
