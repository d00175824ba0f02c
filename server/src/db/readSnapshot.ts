import { type KyselyPlugin, sql } from 'kysely';

import type { Database } from './database';

/**
 * Calls `read` with a read-only transaction in which every query sees the same committed data.
 * A stream can outlive `read`, so later queries throw instead of using the released connection.
 */
export function readSnapshot<Result>(
  db: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  let isClosed = false;
  const closedGuard: KyselyPlugin = {
    transformQuery({ node }) {
      if (isClosed) {
        throw new Error('Snapshot transaction has ended');
      }
      return node;
    },
    transformResult: async ({ result }) => result,
  };

  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => {
      // A snapshot locks no rows, and is idle for as long as a slow client takes to download.
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);

      try {
        return await read(transaction.withPlugin(closedGuard));
      } finally {
        isClosed = true;
      }
    });
}
