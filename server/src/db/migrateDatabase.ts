import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../jobs/createWorkerLogger';
import { createDatabase } from './database';
import { migrations } from './migrations';

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: async () => migrations },
  });

  // graphile-worker fails when two processes create its schema at the same time.
  const lockClient = await pool.connect();
  try {
    // Another process's migration can take longer than the pool's lock timeout.
    await lockClient.query('set lock_timeout = 0');
    await lockClient.query(`select pg_advisory_lock(hashtext('dinbahi_migrations'))`);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });

    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
