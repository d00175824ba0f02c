import type { SharedSignInCode } from '@dinbahi/domain/auth';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { createForbiddenError, type StaffAccess } from '../access';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { enforceLockout } from './lockout';
import { issueSignInCode } from './signInCodes';
import { deleteSignInRequest } from './signInRequests';

/** Issues a code for the owner to send by SMS. Its session opens only this staff record. */
export async function shareSignInCode(
  { db, clock, realtime }: ServerContext,
  access: StaffAccess,
): Promise<SharedSignInCode> {
  const { id: staffId, businessId, phone, role, status } = access.staff;
  if (role === 'owner' || status === 'inactive') {
    throw createForbiddenError(`staffId=${staffId} to be an invited or active employee`);
  }
  if (!phone) {
    throw new ApiError(409, 'staff_has_no_phone', `staffId=${staffId} has no phone number`);
  }

  // A new code does not end a lockout and could expire during it, so the owner is told instead.
  const now = clock.now();
  await enforceLockout(db, phone, now);

  const { code, expiresAt } = await db.transaction().execute(async (transaction) => {
    const issuedCode = await issueSignInCode(transaction, { authId: phone, staffId }, now);
    await deleteSignInRequest(transaction, staffId);
    await recordStaffAuditEntry(transaction, access, { action: 'sign_in_code_shared' }, now);
    return issuedCode;
  });

  realtime.publish({ topic: 'signInRequests', businessId });
  return { code, phone, expiresAt: expiresAt.toISOString() };
}
