import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';

/**
 * Serialises changes to these people's attendance, leave and pay until `transaction` ends.
 * Rows are locked in id order, so that two callers cannot deadlock.
 */
export async function lockStaff(transaction: Database, staffIds: readonly string[]): Promise<void> {
  await transaction
    .selectFrom('staff')
    .select('id')
    .where(matchIds('id', staffIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
