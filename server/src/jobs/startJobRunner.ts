import { setTimeout } from 'node:timers/promises';

import { parseCronItems, run, type CronItem, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';

import type { ServerContext } from '../context';
import { drainPool } from '../db/drainPool';
import { createPool } from '../db/pool';
import { createWorkerLogger } from './createWorkerLogger';
import type { Job } from './Job';
import { unlockAbandonedJobs } from './unlockAbandonedJobs';

const CONCURRENT_JOB_COUNT = 3;
const RECOVERY_INTERVAL_MS = 5_000;

/** A runner does not reliably resume after these, so it is replaced. */
const DATABASE_ERROR_EVENTS = ['pool:fatalError', 'worker:getJob:error'] as const;

interface JobRunner {
  /** Waits for the running jobs to finish. */
  stop(): Promise<void>;
}

function startWorkers(context: ServerContext, pool: Pool, jobs: Job[]): Promise<Runner> {
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) => job.run(context, payload, helpers.job.attempts);
    if (job.cron) {
      cronItems.push({ task: job.name, match: job.cron });
    }
  }

  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, nothing awaits the query that records a job's outcome: shutdown loses it,
    // and its failure ends the process. With batching, its failure is an event.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs `jobs` until it is stopped, and resumes them after a database outage or a crash. */
export async function startJobRunner(
  context: ServerContext,
  databaseUrl: string,
  jobs: Job[],
): Promise<JobRunner> {
  const pool = createPool(databaseUrl, CONCURRENT_JOB_COUNT, context.logger);
  let runner: Runner | undefined;

  /** After a failed batch the workers end but this may never resolve, so recovery does not wait. */
  async function stopWorkers(): Promise<void> {
    const stoppingRunner = runner;
    runner = undefined;

    DATABASE_ERROR_EVENTS.forEach((event) => stoppingRunner?.events.off(event, stopWorkers));
    await stoppingRunner?.stop();
  }

  async function ensureWorkersRunning(): Promise<void> {
    if (!runner) {
      runner = await startWorkers(context, pool, jobs);
      DATABASE_ERROR_EVENTS.forEach((event) => runner?.events.on(event, stopWorkers));
    }
  }

  async function runRecoveryLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await unlockAbandonedJobs(pool);
        await ensureWorkersRunning();
      } catch (err) {
        context.logger.warn({ err }, 'Job recovery failed');
      }
      // The timer rejects when `signal` aborts.
      await setTimeout(RECOVERY_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  await ensureWorkersRunning();
  const stopController = new AbortController();
  const recoveryLoop = runRecoveryLoop(stopController.signal);

  return {
    async stop() {
      stopController.abort();
      await recoveryLoop;
      await stopWorkers();
      await drainPool(pool);
    },
  };
}
