import { LEAVE_NAMES, type LeaveType, type UpdateLeaveTypeInput } from '@dinbahi/domain/leave';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import type { ActorMembership } from '../access';
import { recordAuditEntry } from '../audit/recordAuditEntries';

export function listLeaveTypes(db: Database, businessId: string): Promise<LeaveType[]> {
  return db
    .selectFrom('leaveTypes')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('paid', 'desc')
    .orderBy(sql`array_position(${LEAVE_NAMES}::text[], name)`)
    .execute();
}

export function requireLeaveType(leaveTypes: LeaveType[], leaveTypeId: string): LeaveType {
  const leaveType = leaveTypes.find(({ id }) => id === leaveTypeId);
  if (!leaveType) {
    throw createNotFoundError('leaveTypeId', leaveTypeId);
  }

  return leaveType;
}

/** Only the quota changes, never `paid`, so approved leave keeps its pay. */
export async function updateLeaveType(
  { db, clock, realtime }: ServerContext,
  { businessId, staffId }: ActorMembership,
  leaveTypeId: string,
  { yearlyQuota }: UpdateLeaveTypeInput,
): Promise<LeaveType> {
  const leaveType = requireLeaveType(await listLeaveTypes(db, businessId), leaveTypeId);
  if (!leaveType.paid) {
    throw createInvalidInputError({ yearlyQuota: 'invalid' });
  }

  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('leaveTypes')
      .set({ yearlyQuota })
      .where('id', '=', leaveTypeId)
      .execute();

    await recordAuditEntry(transaction, {
      businessId,
      actorStaffId: staffId,
      event: { action: 'leave_quota_changed', leaveName: leaveType.name, yearlyQuota },
      createdAt: clock.now(),
    });
  });

  realtime.publish({ topic: 'leave', businessId });

  return { ...leaveType, yearlyQuota };
}
