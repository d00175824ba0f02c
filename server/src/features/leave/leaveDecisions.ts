import {
  type DecidedLeaveStatus,
  type LeaveCalendar,
  listWorkingDates,
} from '@dinbahi/domain/leave';
import type { DateRange } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { AccessContext, StaffAccess } from '../access';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { notifyStaff } from '../notifications/notify';
import { publishStaffChange } from '../staff/publishStaffChange';

export interface LeaveDecision extends DateRange {
  leaveRequestId: string;
  status: DecidedLeaveStatus;
  note?: string | null;
}

/** Sets the request's status and audits it. `db` is the transaction that holds the staff lock. */
export async function storeDecision(
  { db, clock }: AccessContext,
  access: StaffAccess,
  { leaveRequestId, status, note, from, to }: LeaveDecision,
): Promise<void> {
  await db
    .updateTable('leaveRequests')
    .set({ status, note: note || null, decidedBy: access.membership.staffId })
    .where('id', '=', leaveRequestId)
    .execute();

  await recordStaffAuditEntry(
    db,
    access,
    { action: 'leave_decided', leaveRequestId, status, from, to },
    clock.now(),
  );
}

/** A correction takes precedence over leave, so an `absent` one would hide the approved days. */
export async function deleteAbsentCorrections(
  transaction: Database,
  staffId: string,
  calendar: LeaveCalendar,
  range: DateRange,
): Promise<void> {
  await transaction
    .deleteFrom('attendanceCorrections')
    .where('staffId', '=', staffId)
    .where('date', 'in', listWorkingDates(calendar, range))
    .where('class', '=', 'absent')
    .execute();
}

/** Call it after the transaction has committed. */
export async function publishDecision(
  context: ServerContext,
  { membership, staff }: StaffAccess,
  { status, from, to }: LeaveDecision,
): Promise<void> {
  publishStaffChange(context.realtime, staff, ['leave', 'attendance', 'payroll']);

  if (membership.staffId !== staff.id) {
    await notifyStaff(context, [staff.id], { type: 'leave_decided', status, from, to });
  }
}
