import type { Pool, PoolClient } from 'pg';

/**
 * Keeps the Socket.IO adapter, which calls `connect` only to listen, from exhausting `pool`. It
 * never releases a dropped client, and it starts a second reconnection loop if LISTEN is cut short.
 */
export function limitToOneListener(pool: Pool): Pool {
  let hasListener = false;

  async function connect(): Promise<PoolClient> {
    if (hasListener) {
      // A promise that never settles ends the second loop, whereas a rejection would be retried.
      return new Promise(() => undefined);
    }

    hasListener = true;
    try {
      const client = await pool.connect();
      client.once('end', () => {
        hasListener = false;
        client.release(true);
      });
      return client;
    } catch (error) {
      hasListener = false;
      throw error;
    }
  }

  return { connect, query: pool.query.bind(pool) } as Pool;
}
