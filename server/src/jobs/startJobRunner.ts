import { parseCronItems, run, type CronItem, type TaskList } from 'graphile-worker';

import type { ServerContext } from '../context';
import { createPool } from '../db/pool';
import { createWorkerLogger } from './createWorkerLogger';
import type { Job } from './Job';

const CONCURRENT_JOB_COUNT = 3;

export interface JobRunner {
  /** Waits for the running jobs to finish. */
  stop(): Promise<void>;
}

export async function startJobRunner(
  context: ServerContext,
  databaseUrl: string,
  jobs: Job[],
): Promise<JobRunner> {
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];
  for (const job of jobs) {
    taskList[job.name] = (payload, { job: row }) =>
      job.run(context, payload, { isLast: row.attempts >= row.max_attempts });
    if (job.cron) {
      cronItems.push({ task: job.name, match: job.cron });
    }
  }

  const pool = createPool(databaseUrl, CONCURRENT_JOB_COUNT, context.logger);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList,
    parsedCronItems: parseCronItems(cronItems),
  });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
