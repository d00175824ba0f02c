import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/ApiError';

/** Keeps the outlet from being deleted while `transaction` assigns staff to it. */
export async function lockOutlet(
  transaction: Database,
  businessId: string,
  outletId: string,
): Promise<{ name: string }> {
  return transaction
    .selectFrom('outlets')
    .select('name')
    .where('id', '=', outletId)
    .where('businessId', '=', businessId)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('outletId', outletId));
}
