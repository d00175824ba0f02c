import type { StaffDetail } from '@dinbahi/domain/staff';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { issueInvite } from '../invites/inviteCodes';
import { changeStaff } from './changeStaff';
import { updateStaffRow } from './queries';
import { deleteSharedCodesAndSessions } from './sharedCodes';

/**
 * The linked account's e-mail sessions would open the record again once the same address accepted
 * the new invite. Returns their ids.
 */
async function deleteEmailSessions(transaction: Database, staffId: string): Promise<string[]> {
  const linkedUserId = transaction.selectFrom('staff').select('userId').where('id', '=', staffId);
  const sessions = await transaction
    .deleteFrom('sessions')
    .where('userId', '=', linkedUserId)
    .where('scopeStaffId', 'is', null)
    .returning('id')
    .execute();

  return sessions.map(({ id }) => id);
}

/** Returns an active record to `invited`, after a lost phone or an invite that the wrong person used. */
export async function resetAccess(
  context: ServerContext,
  access: StaffAccess,
): Promise<StaffDetail> {
  let deletedSessionIds: string[] = [];

  const invitedStaff = await changeStaff(context, access, async (change) => {
    const { transaction, staff, now, recordAuditEvent } = change;
    if (staff.status !== 'active') {
      throw new ApiError(409, 'staff_not_active', `staffId=${staff.id} has status=${staff.status}`);
    }

    deletedSessionIds = await deleteEmailSessions(transaction, staff.id);
    await deleteSharedCodesAndSessions(transaction, staff.id);
    await updateStaffRow(transaction, staff.id, { userId: null, status: 'invited', role: 'staff' });
    await issueInvite(transaction, staff.id, now);
    await recordAuditEvent({ action: 'access_reset' });
  });

  for (const sessionId of deletedSessionIds) {
    context.realtime.disconnectSession(sessionId);
  }
  return invitedStaff;
}
