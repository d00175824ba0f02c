import { describe, expect, it } from 'vitest';

import { createUser, startTestServer } from '../../../test';
import { readPdfPages } from '../../../test/readPdf';
import { createPayslipFixture } from './test/createPayslipFixture';

const server = await startTestServer();

const WITHOUT_APP_OR_EMAIL = { status: 'invited', email: null };

function listRecipients() {
  return server.emails.map((email) => email.to);
}

describe('sending', () => {
  it("adds the payslip to the person's list", async () => {
    const { staff, staffPath, sendPayslips } = await createPayslipFixture(server);

    await sendPayslips();

    const { body } = await staff.client.get(`${staffPath}/payslips`);
    expect(body.payslips).toMatchObject([{ month: '2026-09', netPaise: 30_000_00, isRead: false }]);
  });

  it('reports sentAt and pdfUrl wherever the payslip is read', async () => {
    const fixture = await createPayslipFixture(server);
    const expected = { sentAt: '2026-12-01T03:30:00.000Z', pdfUrl: `${fixture.payslipPath}/pdf` };

    await fixture.sendPayslips();

    expect(await fixture.getRun('2026-09')).toMatchObject({ payslips: [expected] });
    expect(await fixture.getRunPage()).toMatchObject({ payslips: [expected] });
    expect(await fixture.getPayslip('2026-09')).toMatchObject(expected);
    expect(await fixture.getFinalPayslip()).toMatchObject(expected);
  });

  it('notifies each person of their own payslip', async () => {
    const { staff, payslipId, sendPayslips } = await createPayslipFixture(server, {
      colleagueOptions: [{}],
    });

    await sendPayslips();

    expect(server.pushes.filter((push) => push.userId === staff.userId)).toMatchObject([
      { data: { type: 'payslip_sent', payslipId, month: '2026-09' } },
    ]);
  });

  it('e-mails the same PDF that the app downloads', async () => {
    const { staff, payslipPath, sendPayslips } = await createPayslipFixture(server);

    await sendPayslips();

    const download = await staff.client.get(`${payslipPath}/pdf`).expect(200);
    const [attachment] = server.emails[0].attachments;
    expect(attachment.filename).toBe('Payslip 2026-09 Ravi Kumar.pdf');
    expect(await readPdfPages(attachment.content)).toEqual(await readPdfPages(download.body));
  });

  it("prefers the verified sign-in address to the staff record's", async () => {
    const { staff, sendPayslips } = await createPayslipFixture(server, {
      email: 'mistyped@example.com',
    });

    await sendPayslips();

    expect(listRecipients()).toEqual([staff.email]);
  });

  it.each([
    ['ravi@example.com', 'ravi@example.com', 'ravi@example.com'],
    ['kumar@example.com', null, 'k•••@example.com'],
  ])(
    'shows the sign-in address %s beside the record address %s as %s',
    async (signInEmail, email, expectedEmail) => {
      const user = await createUser(server, { email: signInEmail });
      const { getFinalPayslip } = await createPayslipFixture(server, { user, email });

      expect((await getFinalPayslip()).email).toBe(expectedEmail);
    },
  );

  it('e-mails a deactivated person, who has no Inbox', async () => {
    const { sendPayslips, getFinalPayslip } = await createPayslipFixture(server, {
      status: 'inactive',
      endDate: '2026-09-30',
    });

    await sendPayslips();

    expect(await getFinalPayslip()).toMatchObject({
      hasApp: false,
      emailStatus: 'sent',
      isUnreachable: false,
    });
  });

  it('refuses a draft', async () => {
    const { owner } = await createPayslipFixture(server);

    const { body } = await owner.client
      .post(`/outlets/${owner.outletId}/payroll-runs/2026-10/send`)
      .expect(409);

    expect(body.error.code).toBe('payroll_run_not_final');
  });
});

describe('sending again', () => {
  it('delivers once after a repeat', async () => {
    const { sendPayslips } = await createPayslipFixture(server);
    await sendPayslips();

    await sendPayslips();

    expect(server.emails).toHaveLength(1);
    expect(server.pushes).toHaveLength(1);
  });

  it('delivers once after concurrent requests', async () => {
    const { sendPayslips } = await createPayslipFixture(server, { colleagueOptions: [{}, {}] });

    await Promise.all([sendPayslips(), sendPayslips(), sendPayslips(), sendPayslips()]);

    expect(server.emails).toHaveLength(3);
    expect(server.pushes).toHaveLength(3);
  });

  it('e-mails an address that was added since', async () => {
    const { owner, staffPath, sendPayslips } = await createPayslipFixture(
      server,
      WITHOUT_APP_OR_EMAIL,
    );
    await sendPayslips();
    await owner.client.patch(staffPath, { email: 'added@example.com' }).expect(200);

    await sendPayslips();

    expect(listRecipients()).toEqual(['added@example.com']);
  });
});

describe('delivery status', () => {
  it('lists a person with no app and no address first, across pages', async () => {
    const { sendPayslips, getRunPage } = await createPayslipFixture(server, {
      colleagueOptions: [{ name: 'Zoya Khan', ...WITHOUT_APP_OR_EMAIL }],
    });
    await sendPayslips();

    const firstPage = await getRunPage({ limit: 1 });
    const secondPage = await getRunPage({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.payslips).toMatchObject([{ staffName: 'Zoya Khan', isUnreachable: true }]);
    expect(secondPage.payslips).toMatchObject([{ staffName: 'Ravi Kumar', isUnreachable: false }]);
  });

  it("counts each outcome in the run's progress", async () => {
    const { staff, payslipPath, sendPayslips, getProgress } = await createPayslipFixture(server, {
      colleagueOptions: [{}, WITHOUT_APP_OR_EMAIL],
    });
    await sendPayslips();

    await staff.client.post(`${payslipPath}/read`).expect(204);

    expect(await getProgress()).toMatchObject({
      payslipCount: 3,
      unsentCount: 0,
      inboxCount: 2,
      readCount: 1,
      unreachableCount: 1,
      sentEmailCount: 2,
      sendableEmailCount: 0,
    });
  });
});
