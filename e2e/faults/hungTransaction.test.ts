import { expect, it } from 'vitest';

import { createWorkplace } from '../../server/test';
import { lockTable } from '../../server/test/lockTable';
import { addUrlParameter, createDeployment } from './test/createDeployment';
import { buildCurrentPunch, listValidPunchIds, startBlockedSync, syncPunch } from './test/punches';

/** A parameter in DATABASE_URL overrides the pool's default, which is too long to wait for. */
function startProcessWithShortTimeout(deployment, parameterName: string) {
  return deployment.startProcess({
    DATABASE_URL: addUrlParameter(deployment.env.DATABASE_URL, parameterName, '5000'),
  });
}

/** Suspends one process under a staff lock, and retries its punch through another. */
async function retryPastSuspendedProcess() {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const suspendedServer = await startProcessWithShortTimeout(
    deployment,
    'idle_in_transaction_session_timeout',
  );
  // A field worker's sync holds the lock across several statements.
  const workplace = await createWorkplace(server, { staff: { isField: true } });
  const sync = await startBlockedSync(deployment, suspendedServer, workplace);

  suspendedServer.child.kill('SIGSTOP');
  await sync.lock.release();

  return { suspendedServer, sync, retryStatus: await syncPunch(server, workplace, sync.punch) };
}

it('releases the staff lock of a process that stops responding', async () => {
  const { retryStatus } = await retryPastSuspendedProcess();

  expect(retryStatus).toBe(200);
});

it('answers 503 when it resumes after its transaction has timed out', async () => {
  const { suspendedServer, sync } = await retryPastSuspendedProcess();

  suspendedServer.child.kill('SIGCONT');

  expect(await sync.pendingStatus).toBe(503);
});

it('answers 503 when the wait for a lock times out', async () => {
  const deployment = await createDeployment();
  const server = await startProcessWithShortTimeout(deployment, 'lock_timeout');
  const workplace = await createWorkplace(server);
  await lockTable(deployment, 'punches');

  expect(await syncPunch(server, workplace, buildCurrentPunch(workplace))).toBe(503);
});

it('commits the sync of a phone that disconnects during it', async () => {
  const deployment = await createDeployment();
  const workplace = await createWorkplace(await deployment.startProcess());
  const punch = buildCurrentPunch(workplace);
  const lock = await lockTable(deployment, 'punches');
  const request = workplace.staff.client.post('/punches/sync', {
    sentAt: punch.at,
    punches: [punch],
  });
  const settled = Promise.allSettled([request]);
  await lock.waitForBlockedWrites();

  request.abort();
  await settled;
  await lock.release();

  await expect.poll(() => listValidPunchIds(deployment)).toEqual([punch.id]);
});
