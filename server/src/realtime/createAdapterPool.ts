import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/pool';

/** One connection listens; the others publish and read attachments. */
const MAX_CONNECTIONS = 3;

/**
 * Creates the pool of the Socket.IO adapter. When its listening connection drops, the adapter takes
 * a new client and never releases the old one, which would exhaust the pool and block `end`.
 */
export async function createAdapterPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = createPool(databaseUrl, MAX_CONNECTIONS, logger);
  const acquiredClients = new Set<PoolClient>();

  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });

  // The adapter has no ready event. With a connection open, it listens before the server does.
  await pool.query('select 1');
  return pool;
}
