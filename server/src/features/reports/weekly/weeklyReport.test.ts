import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createOutlet,
  createOwner,
  createStaff,
  createWorkplace,
  signInUser,
  startTestServer,
} from '../../../../test';
import { readPdfPages } from '../../../../test/readPdf';
import { createLargeBusiness, createReportFixture } from '../test/createReportFixture';
import { enqueueWeeklyReportsJob } from './enqueueWeeklyReportsJob';

const MONDAY_MORNING = '2026-09-14T08:00:00+05:30';
const JOB_TIMEOUT_MS = 25_000;

const server = await startTestServer();

beforeEach(async () => {
  vi.restoreAllMocks();
  await server.db.deleteFrom('weeklyReportSubscriptions').execute();
});

function putSetting({ client, businessId }, body) {
  return client.put(`/businesses/${businessId}/weekly-report`, body);
}

async function getSetting({ client, businessId }) {
  return (await client.get(`/businesses/${businessId}/weekly-report`).expect(200)).body;
}

/** Switches the report on for `user` on Wednesday 9 September. */
async function subscribeUser(user, language = 'en') {
  server.clock.setTime('2026-09-09T12:00:00+05:30');
  await putSetting(user, { isEnabled: true, language }).expect(200);

  return user;
}

async function countQueuedMails() {
  const { rows } = await sql`
    select from graphile_worker.jobs where task_identifier = 'sendWeeklyReport'
  `.execute(server.db);

  return rows.length;
}

/** Runs the scheduler `runCount` times at once at `time`, and returns all e-mails sent so far. */
async function runScheduler(time, runCount = 1) {
  server.clock.setTime(time);
  await Promise.all(
    Array.from({ length: runCount }, () => enqueueWeeklyReportsJob.run(server.context)),
  );
  await expect.poll(countQueuedMails, { timeout: JOB_TIMEOUT_MS }).toBe(0);

  return server.emails;
}

describe('setting', () => {
  it('is off at first', async () => {
    const owner = await createOwner(server);

    expect(await getSetting(owner)).toEqual({
      isEnabled: false,
      language: null,
      email: owner.email,
    });
  });

  it('keeps the latest language', async () => {
    const owner = await subscribeUser(await createOwner(server));

    await subscribeUser(owner, 'hi');

    expect(await getSetting(owner)).toMatchObject({ isEnabled: true, language: 'hi' });
  });

  it('is refused to a staff member', async () => {
    const { staff } = await createWorkplace(server);

    await putSetting(staff, { isEnabled: true }).expect(403);
  });

  it('needs an address on the staff record in a shared-code session', async () => {
    const { staff } = await createWorkplace(server, { staff: { role: 'manager', email: null } });
    const { client } = await signInUser(server, staff.userId, staff.staffId);

    const { body } = await putSetting({ ...staff, client }, { isEnabled: true }).expect(409);

    expect(body.error.code).toBe('report_email_missing');
  });
});

describe('schedule', () => {
  it.each([
    ['Asia/Kolkata', '2026-09-14T07:59:00+05:30', 0],
    ['Asia/Kolkata', '2026-09-14T08:00:00+05:30', 1],
    ['Asia/Kolkata', '2026-09-15T15:00:00+05:30', 1],
    ['Asia/Dubai', '2026-09-14T07:59:00+04:00', 0],
    ['Asia/Dubai', '2026-09-14T08:00:00+04:00', 1],
  ])('in %s, a first run at %s sends %i', async (timeZone, time, expectedCount) => {
    await subscribeUser(await createOwner(server, { business: { timeZone } }));

    expect(await runScheduler(time)).toHaveLength(expectedCount);
  });

  it('sends one e-mail when five schedulers run at once', async () => {
    await subscribeUser(await createOwner(server));

    expect(await runScheduler(MONDAY_MORNING, 5)).toHaveLength(1);
  });

  it('sends one e-mail for each week', async () => {
    await subscribeUser(await createOwner(server));
    await runScheduler(MONDAY_MORNING);
    await runScheduler('2026-09-14T08:15:00+05:30');

    const emails = await runScheduler('2026-09-21T08:00:00+05:30');

    expect(emails.map(({ subject }) => subject)).toEqual([
      'Weekly report, 7 – 13 September 2026: Agrawal Namkeen',
      'Weekly report, 14 – 20 September 2026: Agrawal Namkeen',
    ]);
  });

  it('retries when the SMTP server is down', async () => {
    await subscribeUser(await createOwner(server));
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    server.context.logger.level = 'silent';

    expect(await runScheduler(MONDAY_MORNING)).toHaveLength(1);
  });

  it('sends nothing after it is switched off', async () => {
    const owner = await subscribeUser(await createOwner(server));
    await putSetting(owner, { isEnabled: false }).expect(200);

    expect(await runScheduler(MONDAY_MORNING)).toEqual([]);
  });

  it.each([{ role: 'staff' }, { status: 'inactive' }, { userId: null }])(
    'sends nothing to a manager whose record now has %j',
    async (columns) => {
      const { staff } = await createWorkplace(server, { staff: { role: 'manager' } });
      await subscribeUser(staff);
      await server.db.updateTable('staff').set(columns).where('id', '=', staff.staffId).execute();

      expect(await runScheduler(MONDAY_MORNING)).toEqual([]);
    },
  );
});

describe('content', () => {
  it('summarises Monday to Sunday', async () => {
    const owner = await subscribeUser((await createReportFixture(server)).owner);

    const [{ to, text }] = await runScheduler(MONDAY_MORNING);

    expect(to).toBe(owner.email);
    expect(text).toContain('Present: 4\nAbsent: 1\nLeave: 1\nWorked: 24:45 h');
    expect(text).toContain('Late by: 0:40 h\nCame late: 1\nMost: Ravi Kumar (0:40 h)');
  });

  it('attaches the reports that have rows', async () => {
    await subscribeUser((await createReportFixture(server)).owner);

    const [{ attachments }] = await runScheduler(MONDAY_MORNING);

    expect(attachments.map(({ filename }) => filename)).toEqual([
      'muster-roll 2026-09-07_2026-09-13 Agrawal Namkeen.pdf',
      'late-arrivals 2026-09-07_2026-09-13 Agrawal Namkeen.pdf',
    ]);
  });

  it('attaches a report of more than 2,000 people as CSV', async () => {
    await subscribeUser(await createLargeBusiness(server, 2001));

    const [{ attachments }] = await runScheduler(MONDAY_MORNING);

    expect(attachments[0].content.toString()).toContain('Worker 3001,Vijay Nagar,A,A,A,A,A,A,Off');
  });

  it('covers only the outlet of a manager', async () => {
    const { owner } = await createWorkplace(server);
    const outlet = await createOutlet(server, owner, { name: 'Palasia' });
    await subscribeUser(await createStaff(server, outlet, { name: 'Pooja', role: 'manager' }));

    const [{ attachments }] = await runScheduler(MONDAY_MORNING);
    const [page] = await readPdfPages(attachments[0].content);

    expect(page.match(/Pooja|Ravi/g)).toEqual(['Pooja']);
  });

  it('is written in the chosen language', async () => {
    await subscribeUser(await createOwner(server), 'hi');

    const [{ text }] = await runScheduler(MONDAY_MORNING);

    expect(text).toContain('हाज़िरी रजिस्टर\nहाज़िर: 0');
  });

  it('keeps a name that looks like HTML as text', async () => {
    const { owner } = await createWorkplace(server, { staff: { name: '<b>Ravi' } });
    await subscribeUser(owner);
    const send = vi.spyOn(server.context.mailer, 'send');

    await runScheduler(MONDAY_MORNING);

    expect(send.mock.calls[0][0].html).toContain('&#60;b&#62;Ravi (6)');
  });
});
