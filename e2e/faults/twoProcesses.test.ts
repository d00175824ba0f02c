import { expect, it } from 'vitest';

import { connectSocket, createUser, createWorkplace } from '../../server/test';
import { createDeployment } from './test/createDeployment';
import { createFinalRun, listRecipients } from './test/payroll';
import { buildCurrentPunch, syncPunch } from './test/punches';
import { startTcpServer } from './test/startTcpServer';

function startTwoProcesses(deployment, env = {}) {
  return Promise.all([deployment.startProcess(env), deployment.startProcess(env)]);
}

/** Sends `countPerServer` requests to each server in turn, and counts the 200 responses. */
async function countAcceptedRequests(servers, countPerServer: number, sendRequest) {
  const statuses = [];
  for (let index = 0; index < countPerServer; index += 1) {
    for (const server of servers) {
      statuses.push((await sendRequest(server)).status);
    }
  }
  return statuses.filter((status) => status === 200).length;
}

it('migrates an empty database when both start at once', async () => {
  const servers = await startTwoProcesses(await createDeployment({ isMigrated: false }));

  const workplace = await createWorkplace(servers[0]);
  expect(await syncPunch(servers[1], workplace, buildCurrentPunch(workplace))).toBe(200);
});

it('shares the limit of 10 sign-in requests for one number', async () => {
  const servers = await startTwoProcesses(await createDeployment());

  const acceptedCount = await countAcceptedRequests(servers, 8, (server) =>
    server.anonymousClient.post('/auth/request', { phone: '+919826012345' }),
  );

  expect(acceptedCount).toBe(10);
});

it("shares a session's request limit, apart from the second process's allowance of 10%", async () => {
  const deployment = await createDeployment();
  const servers = await startTwoProcesses(deployment, { SESSION_REQUESTS_PER_MINUTE: '20' });
  const user = await createUser(servers[0]);

  const acceptedCount = await countAcceptedRequests(servers, 15, (server) =>
    server.createClient(user).get('/me'),
  );

  expect(acceptedCount).toBe(22);
});

it('e-mails each payslip once', async () => {
  const deployment = await createDeployment();
  const servers = await startTwoProcesses(deployment);
  const run = await createFinalRun(servers[0], { staffCount: 8 });

  await Promise.all(servers.map(run.postSend));
  await run.waitForEmails(servers[0]);

  expect(listRecipients(deployment.mailSink)).toEqual(run.staffEmails);
});

it('runs a job that the other process enqueued and could not finish', async () => {
  const deployment = await createDeployment();
  const brokenSmtp = await startTcpServer((socket) => socket.destroy());
  const server = await deployment.startProcess({ SMTP_URL: `smtp://127.0.0.1:${brokenSmtp.port}` });
  await deployment.startProcess();
  const run = await createFinalRun(server);

  await run.postSend(server);
  await server.killProcess('SIGTERM');

  await expect.poll(() => listRecipients(deployment.mailSink)).toEqual(run.staffEmails);
});

it('shows a scan to an owner who is connected to the other process', async () => {
  const [server, otherServer] = await startTwoProcesses(await createDeployment());
  const workplace = await createWorkplace(server);
  const { changes } = await connectSocket(otherServer, workplace.owner.token);

  await syncPunch(server, workplace, buildCurrentPunch(workplace));

  await expect
    .poll(() => changes)
    .toMatchObject([{ topic: 'attendance', staffId: workplace.staff.staffId }]);
});
