import type { Logger } from 'pino';

import { createPool } from './pool';

/** Throws an error that names DATABASE_URL, whatever prevents a connection. */
export async function verifyDatabaseUrl(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, 1, logger);

  try {
    await pool.query('select 1');
  } catch (cause) {
    throw new Error('no connection to PostgreSQL at DATABASE_URL', { cause });
  } finally {
    await pool.end();
  }
}
