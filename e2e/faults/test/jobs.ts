import { deleteExpiredSignInDataJob } from '@dinbahi/server/features/auth/deleteExpiredSignInDataJob';
import { enqueueJob } from '@dinbahi/server/jobs/enqueueJob';

import { lockTable } from '../../../server/test/lockTable';

/** Starts a job and pauses it at its first statement until the returned lock is released. */
export async function startBlockedJob(deployment, server) {
  const lock = await lockTable(deployment, 'sign_in_codes');
  await enqueueJob(server.db, deleteExpiredSignInDataJob, {});
  await lock.waitForBlockedWrites();

  return lock;
}

export async function countLockedJobs({ pool }) {
  return (await pool.query('select from graphile_worker.jobs where locked_at is not null'))
    .rowCount;
}

export async function countFailedJobs({ pool }) {
  return (await pool.query('select from graphile_worker.jobs where last_error is not null'))
    .rowCount;
}

/** Stands in for the passage of `minuteCount` minutes since each running job started. */
export async function backdateJobLocks({ pool }, minuteCount: number) {
  await pool.query(
    'update graphile_worker._private_jobs set locked_at = locked_at - make_interval(mins => $1)',
    [minuteCount],
  );
}
