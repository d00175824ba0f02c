import type { Pool } from 'pg';

/** Longer than any job runs: rendering times out after two minutes, and SMTP after one. */
const JOB_LOCK_TIMEOUT = '5 minutes';

/**
 * Returns to the queue the jobs of runners that were killed or lost the database, which
 * graphile-worker would keep locked for four hours. It writes `locked_at` from the database's clock.
 */
export async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - $1::interval
    having count(*) > 0`,
    [JOB_LOCK_TIMEOUT],
  );
}
