import type { Database } from '../../db/database';
import { deleteSignInRequest } from '../auth/signInRequests';

/** Deletes the record's unused sign-in code and its request for one. */
export async function deleteSharedCodes(transaction: Database, staffId: string): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('staffId', '=', staffId).execute();
  await deleteSignInRequest(transaction, staffId);
}

/** Also ends the sessions that earlier codes opened. */
export async function deleteSharedCodesAndSessions(
  transaction: Database,
  staffId: string,
): Promise<void> {
  await deleteSharedCodes(transaction, staffId);
  await transaction.deleteFrom('sessions').where('scopeStaffId', '=', staffId).execute();
}
