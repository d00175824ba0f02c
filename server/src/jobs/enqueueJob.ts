import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Job } from './Job';

/** Enqueues one run of `job` per payload in a single query. They run if `transaction` commits. */
export async function enqueueJobs<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  const jobSpecs = payloads.map((payload) => ({
    identifier: job.name,
    priority: job.priority,
    payload,
  }));

  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)}::json)
    ))
  `.execute(transaction);
}

export function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  return enqueueJobs(transaction, job, [payload]);
}
