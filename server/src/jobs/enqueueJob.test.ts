import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../test';
import { enqueueJob, enqueueJobs } from './enqueueJob';
import { BULK_PRIORITY } from './Job';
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

it('starts a job before the bulk jobs that were enqueued earlier', async () => {
  const run = vi.fn();
  const bulkJob = { name: 'bulk', priority: BULK_PRIORITY, run };
  const urgentJob = { name: 'urgent', run };
  await enqueueJobs(server.db, bulkJob, Array(200).fill({ recordId: 'bulk' }));
  await enqueueJob(server.db, urgentJob, { recordId: 'urgent' });

  const runner = await startJobRunner(server.context, server.databaseUrl, [bulkJob, urgentJob]);
  onTestFinished(runner.stop);

  // Several workers start at once, so the urgent job is near the front but not always first.
  await expect.poll(() => listReceivedIds(urgentJob)).toContain('urgent');
  expect(run.mock.calls.findIndex(([, { recordId }]) => recordId === 'urgent')).toBeLessThan(150);
});
