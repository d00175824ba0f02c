import { startMailSink } from '@dinbahi/dev-server/mailSink';
import { expect, it, onTestFinished } from 'vitest';

import { createWorkplace } from '../../server/test';
import { createDeployment } from './test/createDeployment';
import { countFailedJobs } from './test/jobs';
import { createFinalRun, listRecipients } from './test/payroll';
import { buildCurrentPunch, syncPunch } from './test/punches';

it('delivers each payslip once when SMTP starts again', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const run = await createFinalRun(server, { staffCount: 2 });
  await deployment.mailSink.stop();
  await run.postSend(server);
  await expect.poll(() => countFailedJobs(deployment)).toBe(2);

  const mailSink = await startMailSink({ port: deployment.smtpPort });
  onTestFinished(mailSink.stop);
  await run.waitForEmails(server);

  expect(listRecipients(mailSink)).toEqual(run.staffEmails);
});

it('starts and accepts scans while SMTP is down', async () => {
  const deployment = await createDeployment();
  await deployment.mailSink.stop();

  const server = await deployment.startProcess();

  const workplace = await createWorkplace(server);
  expect(await syncPunch(server, workplace, buildCurrentPunch(workplace))).toBe(200);
});

it('answers 503 to a sign-in request while SMTP is down', async () => {
  const deployment = await createDeployment();
  const client = (await deployment.startProcess()).anonymousClient;
  await deployment.mailSink.stop();

  const response = await client.post('/auth/request', { email: 'anil@example.com' });

  expect([response.status, response.body.error.code]).toEqual([503, 'mail_unavailable']);
});
