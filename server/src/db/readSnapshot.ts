import { type KyselyPlugin, sql } from 'kysely';

import type { Database } from './database';

/** Calls `read` with a read-only transaction in which every query sees the same committed data. */
export function readSnapshot<Result>(
  db: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

/**
 * Like `readSnapshot`, for a response that is streamed. A stream can outlive `read`, so later
 * queries throw instead of using the released connection.
 */
export function streamSnapshot<Result>(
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

  return readSnapshot(db, async (snapshot) => {
    // A snapshot locks no rows, and is idle for as long as a slow client takes to download.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);

    try {
      return await read(snapshot.withPlugin(closedGuard));
    } finally {
      isClosed = true;
    }
  });
}
