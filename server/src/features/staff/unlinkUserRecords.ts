import type { Staff } from '@dinbahi/domain/staff';

import type { Database } from '../../db/database';
import { selectCurrentOutletId } from '../access';
import { recordAuditEntry } from '../audit/recordAuditEntries';
import { issueInvite } from '../invites/inviteCodes';
import { updateStaffRow } from './queries';
import { deleteSharedCodes } from './sharedCodes';

export type UnlinkedStaff = Pick<Staff, 'id' | 'businessId' | 'outletId'>;

/**
 * Detaches a user who is being deleted from their employers' records. An active record returns to
 * `invited`, so it stays in attendance and payroll and the person can join again.
 */
export async function unlinkUserRecords(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<UnlinkedStaff[]> {
  const records = await transaction
    .selectFrom('staff')
    .select(['id', 'businessId', 'status', selectCurrentOutletId(now).$notNull().as('outletId')])
    .where('userId', '=', userId)
    .where('role', '<>', 'owner')
    .orderBy('id')
    .forUpdate()
    .execute();

  for (const { id, businessId, status } of records) {
    // An invite grants the staff role only, so a manager's role ends with the account.
    await updateStaffRow(transaction, id, { userId: null, role: 'staff' });
    if (status === 'active') {
      await updateStaffRow(transaction, id, { status: 'invited' });
      await issueInvite(transaction, id, now);
    }

    await deleteSharedCodes(transaction, id);
    await recordAuditEntry(transaction, {
      businessId,
      actorStaffId: id,
      subjectStaffId: id,
      event: { action: 'account_deleted' },
      createdAt: now,
    });
  }

  return records;
}
