import type { StaffDetail } from '@dinbahi/domain/staff';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { requireAccessControl } from '../staff/accessControl';
import { changeStaff } from '../staff/changeStaff';
import { issueInvite } from './inviteCodes';

export function reissueInvite(context: ServerContext, access: StaffAccess): Promise<StaffDetail> {
  return changeStaff(context, access, async ({ transaction, staff, now }) => {
    if (staff.status !== 'invited') {
      const code = staff.status === 'active' ? 'invite_already_accepted' : 'staff_not_active';
      throw new ApiError(409, code, `staffId=${staff.id} has status=${staff.status}`);
    }
    requireAccessControl(access.membership.role, staff);

    await issueInvite(transaction, staff.id, now);
  });
}
