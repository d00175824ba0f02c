import type { SetRoleInput, StaffDetail } from '@dinbahi/domain/staff';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { NO_INVITE } from '../invites/inviteCodes';
import { changeStaff } from './changeStaff';
import { updateStaffRow } from './queries';

export function setRole(
  context: ServerContext,
  access: StaffAccess,
  { role }: SetRoleInput,
): Promise<StaffDetail> {
  return changeStaff(context, access, async ({ transaction, staff, recordAuditEvent }) => {
    if (role === staff.role) {
      return;
    }
    if (role === 'manager' && staff.status !== 'active') {
      throw new ApiError(409, 'staff_not_active', `staffId=${staff.id} has status=${staff.status}`);
    }

    // An invite grants the staff role only, so one that a shared sign-in code left open ends here.
    await updateStaffRow(transaction, staff.id, { role, ...NO_INVITE });
    await recordAuditEvent({ action: 'role_changed', role });
  });
}
