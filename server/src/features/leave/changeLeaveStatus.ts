import { canCancelOwnLeave, type LeaveDecisionInput } from '@dinbahi/domain/leave';
import { getCurrentDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { assertLeaveAllowed, loadContextForRange } from './assertLeaveAllowed';
import {
  deleteAbsentCorrections,
  type LeaveDecision,
  publishDecision,
  storeDecision,
} from './leaveDecisions';
import { type LeaveRequestRow, requireLeaveRequestRow } from './queries';

export function decideLeaveRequest(
  context: ServerContext,
  access: StaffAccess,
  leaveRequestId: string,
  input: LeaveDecisionInput,
): Promise<void> {
  return changeStatus(context, access, { ...input, leaveRequestId }, async (transaction, row) => {
    if (row.status !== 'pending') {
      throw createAlreadyDecidedError(row);
    }
    if (input.status === 'approved') {
      await prepareApproval(transaction, access.staff, row);
    }
  });
}

export function cancelLeaveRequest(
  context: ServerContext,
  access: StaffAccess,
  leaveRequestId: string,
): Promise<void> {
  const { membership, staff } = access;
  const today = getCurrentDate(context.clock, membership.timeZone);
  const change = { leaveRequestId, status: 'cancelled' } as const;

  return changeStatus(context, access, change, async (transaction, row) => {
    if (row.status === 'rejected') {
      throw createAlreadyDecidedError(row);
    }
    if (membership.staffId === staff.id && !canCancelOwnLeave(row, today)) {
      const message = `leaveRequestId=${row.id} started on from=${row.from}`;
      throw new ApiError(409, 'leave_already_started', message);
    }
    if (row.status === 'approved') {
      await assertPeriodOpen(transaction, { staffIds: [staff.id], from: row.from });
    }
  });
}

async function prepareApproval(
  transaction: Database,
  staff: StaffAccess['staff'],
  row: LeaveRequestRow,
): Promise<void> {
  await assertPeriodOpen(transaction, { staffIds: [staff.id], from: row.from });

  // Other pending requests are left out: after a quota is lowered they would all block each other.
  const leaveContext = await loadContextForRange(transaction, staff, row);
  const reservations = leaveContext.reservations.filter(({ status }) => status === 'approved');
  assertLeaveAllowed({ ...leaveContext, reservations }, row);

  await deleteAbsentCorrections(transaction, staff.id, leaveContext.calendar, row);
}

/** Runs `prepareChange` and stores `change` under the staff lock. A repeat changes nothing. */
async function changeStatus(
  context: ServerContext,
  access: StaffAccess,
  change: Omit<LeaveDecision, 'from' | 'to'>,
  prepareChange: (transaction: Database, row: LeaveRequestRow) => Promise<void>,
): Promise<void> {
  const storedDecision = await context.db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [access.staff.id]);

    const row = await requireLeaveRequestRow(transaction, change.leaveRequestId);
    if (row.status === change.status) {
      return null;
    }

    const decision = { ...change, from: row.from, to: row.to };
    await prepareChange(transaction, row);
    await storeDecision({ db: transaction, clock: context.clock }, access, decision);

    return decision;
  });

  if (storedDecision) {
    await publishDecision(context, access, storedDecision);
  }
}

function createAlreadyDecidedError({ id, status }: LeaveRequestRow): ApiError {
  return new ApiError(409, 'leave_already_decided', `leaveRequestId=${id} has status=${status}`);
}
