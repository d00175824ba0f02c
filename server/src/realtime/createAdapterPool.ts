import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/pool';

/** One connection listens; the others publish and read attachments. */
const MAX_CONNECTIONS = 3;

/** Creates the pool of the Socket.IO adapter. */
export async function createAdapterPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = createPool(databaseUrl, MAX_CONNECTIONS, logger);

  // The adapter has no ready event. With a connection open, it listens before the server does.
  await pool.query('select 1');
  return pool;
}
