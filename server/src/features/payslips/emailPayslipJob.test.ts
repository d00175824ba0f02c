import { sql } from 'kysely';
import { afterEach, expect, it, vi } from 'vitest';

import { startTestServer } from '../../../test';
import { createLogger } from '../../logger';
import { createPayslipFixture } from './test/createPayslipFixture';

const server = await startTestServer({ logger: createLogger('silent') });

const CONNECTION_ERROR = new Error('SMTP connection refused');
const REFUSED_RECIPIENT = { status: 'invited', email: 'ravi@mail.invalid' };

afterEach(() => vi.restoreAllMocks());

async function skipToLastAttempt() {
  await sql`
    select graphile_worker.reschedule_jobs(array[id], run_at := now(), attempts := 7)
    from graphile_worker.jobs where task_identifier = 'emailPayslip'
  `.execute(server.db);
}

it('retries after a connection error', async () => {
  const { sendPayslips } = await createPayslipFixture(server);
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(CONNECTION_ERROR);

  await sendPayslips();

  expect(server.emails).toHaveLength(1);
});

it('reports a failure after the last attempt', async () => {
  const { postSend, getFinalPayslip } = await createPayslipFixture(server);
  vi.spyOn(server.context.mailer, 'send').mockRejectedValue(CONNECTION_ERROR);

  await postSend();

  await expect
    .poll(() => skipToLastAttempt().then(getFinalPayslip))
    .toMatchObject({ emailStatus: 'failed' });
});

it('does not retry a recipient that the SMTP server refuses', async () => {
  const { sendPayslips, getProgress } = await createPayslipFixture(server, REFUSED_RECIPIENT);
  const sendMail = vi.spyOn(server.context.mailer, 'send');

  await sendPayslips();

  expect(sendMail).toHaveBeenCalledOnce();
  expect(await getProgress()).toMatchObject({ failedEmailCount: 1, sendableEmailCount: 1 });
});

it('sends only the failed e-mail when the owner sends again', async () => {
  const { owner, staffPath, sendPayslips } = await createPayslipFixture(server, {
    ...REFUSED_RECIPIENT,
    colleagueOptions: [{}],
  });
  await sendPayslips();
  await owner.client.patch(staffPath, { email: 'corrected@example.com' }).expect(200);
  server.emails.length = 0;

  await sendPayslips();

  expect(server.emails).toMatchObject([{ to: 'corrected@example.com' }]);
});
