import type { CreateLeaveRequestInput, LeaveContext } from '@dinbahi/domain/leave';

import type { ServerContext } from '../../context';
import { createInvalidInputError } from '../../http/parseInput';
import type { AccessContext, StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { notifySupervisors } from '../notifications/notify';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { publishStaffChange } from '../staff/publishStaffChange';
import { assertLeaveAllowed, loadContextForRange } from './assertLeaveAllowed';
import {
  deleteAbsentCorrections,
  type LeaveDecision,
  publishDecision,
  storeDecision,
} from './leaveDecisions';
import { findLeaveRequestRow } from './queries';

/** Stores a person's own request as pending. A repeat with the same `id` changes nothing. */
export async function requestLeave(
  context: ServerContext,
  { staff }: StaffAccess,
  input: CreateLeaveRequestInput,
): Promise<void> {
  const leaveContext = await context.db
    .transaction()
    .execute((db) => insertPendingRequest({ db, clock: context.clock }, staff, input));
  if (!leaveContext) {
    return;
  }

  // A payroll draft lists pending leave among its warnings.
  publishStaffChange(context.realtime, staff, ['leave', 'payroll']);
  await notifySupervisors(
    context,
    { businessId: staff.businessId, outletId: staff.outletId, excludedStaffId: staff.id },
    { type: 'leave_requested', staffName: staff.name, from: input.from, to: input.to },
  );
}

/** Stores leave that a supervisor enters as approved. A repeat with the same `id` changes nothing. */
export async function recordLeave(
  context: ServerContext,
  access: StaffAccess,
  input: CreateLeaveRequestInput,
): Promise<void> {
  const { id, from, to } = input;
  const decision: LeaveDecision = { leaveRequestId: id, status: 'approved', from, to };

  const isStored = await context.db.transaction().execute(async (db) => {
    const transactionContext = { db, clock: context.clock };
    const leaveContext = await insertPendingRequest(transactionContext, access.staff, input);
    if (!leaveContext) {
      return false;
    }

    await deleteAbsentCorrections(db, access.staff.id, leaveContext.calendar, input);
    await storeDecision(transactionContext, access, decision);

    return true;
  });

  if (isStored) {
    await publishDecision(context, access, decision);
  }
}

/** Returns the context that `input` was checked against, or null if it was already stored. */
async function insertPendingRequest(
  { db, clock }: AccessContext,
  staff: StaffAccess['staff'],
  input: CreateLeaveRequestInput,
): Promise<LeaveContext | null> {
  const { from, to, ...columns } = input;
  await lockStaff(db, [staff.id]);

  const storedRow = await findLeaveRequestRow(db, input.id);
  if (storedRow?.staffId === staff.id) {
    return null;
  }
  if (from < staff.joinDate) {
    throw createInvalidInputError({ from: 'date_before_joining' });
  }

  await assertPeriodOpen(db, { staffIds: [staff.id], from });
  const leaveContext = await loadContextForRange(db, staff, input);
  assertLeaveAllowed(leaveContext, input);

  await db
    .insertInto('leaveRequests')
    .values({ ...columns, fromDate: from, toDate: to, status: 'pending', createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createInvalidInputError({ id: 'already_used' }));

  return leaveContext;
}
