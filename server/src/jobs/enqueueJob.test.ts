import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../test';
import { enqueueJob, enqueueJobs } from './enqueueJob';
import { startJobRunner } from './startJobRunner';

const server = await startTestServer();

async function startJob(name) {
  const job = { name, run: vi.fn() };
  const runner = await startJobRunner(server.context, server.databaseUrl, [job]);
  onTestFinished(runner.stop);
  return job;
}

function listReceivedIds(job) {
  return job.run.mock.calls.map(([, payload]) => payload.recordId).sort();
}

it('runs the job once for each payload', async () => {
  const job = await startJob('batch');

  await enqueueJobs(server.db, job, [{ recordId: 'first' }, { recordId: 'second' }]);

  await expect.poll(() => listReceivedIds(job)).toEqual(['first', 'second']);
});

it('discards the job of a transaction that rolls back', async () => {
  const job = await startJob('rollback');
  const transaction = await server.db.startTransaction().execute();
  await enqueueJob(transaction, job, { recordId: 'rolledBack' });

  await transaction.rollback().execute();
  await enqueueJob(server.db, job, { recordId: 'committed' });

  await expect.poll(() => listReceivedIds(job)).toEqual(['committed']);
});

it('retries a job that fails', async () => {
  const job = await startJob('retry');
  job.run.mockRejectedValueOnce(new Error('SMTP connection refused'));
  server.context.logger.level = 'silent';

  await enqueueJob(server.db, job, { recordId: 'payslip' });

  await expect.poll(() => listReceivedIds(job)).toEqual(['payslip', 'payslip']);
});
