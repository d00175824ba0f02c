import { expect, it } from 'vitest';

import { connectSocket, createWorkplace } from '../../server/test';
import { createDeployment } from './test/createDeployment';
import { countLockedJobs, startBlockedJob } from './test/jobs';
import { startBlockedSync } from './test/punches';

/** Sends SIGTERM, and resolves once the process has begun to stop. */
async function beginShutdown(server) {
  server.child.kill('SIGTERM');
  await server.waitForLogEntry('Server stopping');
}

it('answers a sync in progress before it exits', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const sync = await startBlockedSync(deployment, server, await createWorkplace(server));

  await beginShutdown(server);
  await sync.lock.release();

  expect(await sync.pendingStatus).toBe(200);
  expect(await server.exited).toMatchObject({ exitCode: 0 });
});

it("relays that sync's live update to another process", async () => {
  const deployment = await createDeployment();
  const [server, otherServer] = [await deployment.startProcess(), await deployment.startProcess()];
  const workplace = await createWorkplace(server);
  const { changes } = await connectSocket(otherServer, workplace.owner.token);
  const sync = await startBlockedSync(deployment, server, workplace);

  await beginShutdown(server);
  await sync.lock.release();

  await expect.poll(() => changes).toMatchObject([{ topic: 'attendance' }]);
});

it('finishes a running job before it exits', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const lock = await startBlockedJob(deployment, server);

  await beginShutdown(server);
  await lock.release();

  expect(await server.exited).toMatchObject({ exitCode: 0 });
  expect(await countLockedJobs(deployment)).toBe(0);
});

it('does not wait for a phone that stays connected', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const { staff } = await createWorkplace(server);
  await connectSocket(server, staff.token);

  expect(await server.killProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
});

it('exits during a database outage', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  await deployment.startOutage();

  expect(await server.killProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
});
