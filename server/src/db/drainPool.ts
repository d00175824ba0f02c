import { setTimeout } from 'node:timers/promises';

import type { Pool } from 'pg';

const IDLE_CHECK_INTERVAL_MS = 20;

/** Ends `pool` once it is idle. `end` alone discards the queries that are waiting for a client. */
export async function drainPool(pool: Pool): Promise<void> {
  while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) {
    await setTimeout(IDLE_CHECK_INTERVAL_MS);
  }
  await pool.end();
}
