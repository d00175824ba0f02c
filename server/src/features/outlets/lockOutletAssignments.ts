import type { Database } from '../../db/database';

/**
 * Waits for each transaction that is adding or transferring staff to the outlet, and blocks new
 * ones until `transaction` ends. They take a key-share lock on the outlet, which this lock excludes.
 */
export async function lockOutletAssignments(
  transaction: Database,
  outletId: string,
): Promise<void> {
  await transaction
    .selectFrom('outlets')
    .select('id')
    .where('id', '=', outletId)
    .forUpdate()
    .execute();
}
