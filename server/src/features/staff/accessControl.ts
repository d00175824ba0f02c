import { canControlAccess, type Role, type Staff } from '@dinbahi/domain/staff';

import { createForbiddenError } from '../access';

export function requireAccessControl(editorRole: Role, staff: Staff): void {
  if (!canControlAccess(editorRole, staff)) {
    throw createForbiddenError(
      `role=owner to change phone, email or invite of staffId=${staff.id}`,
    );
  }
}

/** Whoever reads an invite code can accept it with another account. */
export function redactInvite<StaffRecord extends Staff>(
  readerRole: Role,
  staff: StaffRecord,
): StaffRecord {
  return canControlAccess(readerRole, staff)
    ? staff
    : { ...staff, inviteCode: null, inviteExpiresAt: null };
}
