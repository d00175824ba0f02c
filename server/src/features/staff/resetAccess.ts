import type { StaffDetail } from '@dinbahi/domain/staff';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { issueInvite } from '../invites/inviteCodes';
import { changeStaff } from './changeStaff';
import { updateStaffRow } from './queries';
import { deleteSharedCodesAndSessions } from './sharedCodes';

/** Returns an active record to `invited`, after a lost phone or an invite that the wrong person used. */
export function resetAccess(context: ServerContext, access: StaffAccess): Promise<StaffDetail> {
  return changeStaff(context, access, async ({ transaction, staff, now, recordAuditEvent }) => {
    if (staff.status !== 'active') {
      throw new ApiError(409, 'staff_not_active', `staffId=${staff.id} has status=${staff.status}`);
    }

    await deleteSharedCodesAndSessions(transaction, staff.id);
    await updateStaffRow(transaction, staff.id, { userId: null, status: 'invited', role: 'staff' });
    await issueInvite(transaction, staff.id, now);
    await recordAuditEvent({ action: 'access_reset' });
  });
}
