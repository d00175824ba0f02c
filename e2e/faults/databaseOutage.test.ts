import { expect, it } from 'vitest';

import { connectSocket, createWorkplace } from '../../server/test';
import { createDeployment } from './test/createDeployment';
import { startBlockedJob } from './test/jobs';
import { createFinalRun, listRecipients } from './test/payroll';
import { buildCurrentPunch, listValidPunchIds, startSyncLoad, syncPunch } from './test/punches';

/** Keeps the database unavailable until `server` has noticed, then waits for it to recover. */
async function runOutage(deployment, server) {
  await deployment.startOutage();
  await expect.poll(server.getHealthStatus).toBe(503);
  await deployment.endOutage();
  await expect.poll(server.getHealthStatus).toBe(200);
}

it('answers 503 to every phone when its connections drop under load', async () => {
  const deployment = await createDeployment();
  const load = await startSyncLoad(await deployment.startProcess());

  await deployment.startOutage();

  const statuses = (await load.failures).map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set([503]));
});

it('stores every punch once when the phones retry after the outage', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const load = await startSyncLoad(server);
  await deployment.startOutage();
  await load.failures;

  await deployment.endOutage();
  await load.retryFailures(server);

  expect(await listValidPunchIds(deployment)).toEqual(load.acknowledgedIds.sort());
});

it('runs jobs again after an outage that interrupted one', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const run = await createFinalRun(server);
  const lock = await startBlockedJob(deployment, server);

  await runOutage(deployment, server);
  await lock.release();
  await run.postSend(server);

  await expect.poll(() => listRecipients(deployment.mailSink)).toEqual(run.staffEmails);
});

it('relays live updates between processes again after an outage', async () => {
  const deployment = await createDeployment();
  const [server, otherServer] = [await deployment.startProcess(), await deployment.startProcess()];
  const workplace = await createWorkplace(server);
  const { changes } = await connectSocket(otherServer, workplace.owner.token);

  await runOutage(deployment, otherServer);

  // Updates are not replayed, so scans continue until the other process listens again.
  await expect
    .poll(async () => {
      await syncPunch(server, workplace, buildCurrentPunch(workplace));
      return changes[0];
    })
    .toMatchObject({ topic: 'attendance' });
});
