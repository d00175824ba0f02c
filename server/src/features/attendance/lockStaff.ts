import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';

/**
 * Serialises changes to these people's attendance, leave and pay until `transaction` ends.
 * Rows are locked in id order, so that two callers cannot deadlock.
 *
 * `savePunches` compares `lock_version` to detect that what a scan read is out of date. So any
 * transaction that changes a person's punches, pings, schedules or outlet must call this.
 */
export async function lockStaff(transaction: Database, staffIds: readonly string[]): Promise<void> {
  await sql`
    update staff set lock_version = lock_version + 1
    where id in (select id from staff where ${matchIds('id', staffIds)} order by id for no key update)
  `.execute(transaction);
}
