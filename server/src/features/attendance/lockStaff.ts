import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { PREPARE } from '../../db/preparedStatements';

/**
 * Serialises changes to these people's attendance, leave and pay until `transaction` ends.
 * Rows are locked in id order, so that two callers cannot deadlock.
 */
export async function lockStaff(transaction: Database, staffIds: readonly string[]): Promise<void> {
  // The subquery hides the number of ids, so that PostgreSQL reuses one plan for every call.
  await sql`
    select from staff where id = any(array(select unnest(${staffIds}::uuid[])))
    order by id for no key update ${PREPARE}
  `.execute(transaction);
}
