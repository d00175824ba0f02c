import { createTemporaryDatabase } from '@dinbahi/dev-server/databases';
import { expect, inject, it, onTestFinished, vi } from 'vitest';

import { lockTable } from '../../test/lockTable';
import { createDatabase } from '../db/database';
import { createPool } from '../db/pool';
import { createLogger } from '../logger';
import { enqueueJob, enqueueJobs } from './enqueueJob';
import { startJobRunner } from './startJobRunner';

async function createQueue() {
  const logger = createLogger('silent');
  const database = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const pool = createPool(database.url, 1, logger);
  onTestFinished(() => pool.end().then(database.drop));

  return {
    databaseUrl: database.url,
    db: createDatabase(pool),
    async startRunner(jobs) {
      const runner = await startJobRunner({ logger }, database.url, jobs);
      onTestFinished(runner.stop);
    },
  };
}

it('runs jobs after its connection drops while it registers their names', async () => {
  const queue = await createQueue();
  const job = { name: 'later', run: vi.fn() };
  const lock = await lockTable(queue, 'graphile_worker._private_tasks');
  await queue.startRunner([job]);

  await lock.waitForBlockedWrites();
  await lock.terminateBlockedWrites();
  await enqueueJob(queue.db, job, {});

  await expect.poll(() => job.run).toHaveBeenCalled();
});

it('runs jobs after its connection drops between the completions of two others', async () => {
  const queue = await createQueue();
  const resolvers = [];
  const pausedJob = {
    name: 'paused',
    run: () => new Promise((resolve) => resolvers.push(resolve)),
  };
  const job = { name: 'later', run: vi.fn() };
  await queue.startRunner([pausedJob, job]);
  await enqueueJobs(queue.db, pausedJob, [{}, {}, {}]);
  await expect.poll(() => resolvers).toHaveLength(3);
  const lock = await lockTable(queue, 'graphile_worker._private_jobs');

  resolvers[0]();
  // One write records the completion, and one is that worker's request for its next job.
  await lock.waitForBlockedWrites(2);
  await lock.terminateBlockedWrites();
  resolvers.forEach((resolve) => resolve());
  await enqueueJob(queue.db, job, {});

  await expect.poll(() => job.run).toHaveBeenCalled();
});
