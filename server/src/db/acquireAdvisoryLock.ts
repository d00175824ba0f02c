import { sql } from 'kysely';

import type { Database } from './database';

/** Serialises the transactions that pass the same `key`, where there is no row to lock. */
export async function acquireAdvisoryLock(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
