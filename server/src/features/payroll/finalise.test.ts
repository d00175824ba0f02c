import { describe, expect, it } from 'vitest';

import { createOutlet, startTestServer } from '../../../test';
import { createPayrollFixture } from './test/createPayrollFixture';

const server = await startTestServer();

describe('Finalise', () => {
  it('stores the draft with its breakdown and days', async () => {
    const payroll = await createPayrollFixture(server, { absentDates: ['2026-09-08'] });
    await payroll.postAdvance().expect(201);
    await payroll.postAdjustment('2026-09', { label: 'दिवाली "bonus" \\' }).expect(201);
    const draft = await payroll.getPayslip('2026-09');

    const run = await payroll.finaliseRun('2026-09');

    expect(await payroll.getPayslip('2026-09')).toEqual({
      ...draft,
      id: expect.any(String),
      runId: run.id,
      pdfUrl: expect.any(String),
      status: 'final',
    });
  });

  it('leaves ₹3,000, then ₹1,000, then nothing of ₹5,000 at ₹2,000 a month', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance().expect(201);

    const balancesPaise = [];
    for (const month of ['2026-09', '2026-10', '2026-11']) {
      await payroll.finaliseRun(month);
      balancesPaise.push((await payroll.getLedger()).balancePaise);
    }

    expect(balancesPaise).toEqual([3_000_00, 1_000_00, 0]);
  });

  it('is refused if the total differs from the one that the owner saw', async () => {
    const payroll = await createPayrollFixture(server);

    const { body } = await payroll
      .postFinalise('2026-09', { expectedTotalNetPaise: 29_999_99 })
      .expect(409);

    expect(body.error.code).toBe('payroll_total_changed');
    expect(await payroll.getRun('2026-09')).toMatchObject({ status: 'draft' });
  });

  it('returns the same run for a repeat', async () => {
    const payroll = await createPayrollFixture(server);
    const run = await payroll.finaliseRun('2026-09');

    expect(await payroll.finaliseRun('2026-09')).toEqual(run);
  });

  it('recovers an advance once for two concurrent calls', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance().expect(201);
    const body = { expectedTotalNetPaise: 28_000_00 };

    await Promise.all([
      payroll.postFinalise('2026-09', body).expect(200),
      payroll.postFinalise('2026-09', body).expect(200),
    ]);

    expect(await payroll.getLedger()).toMatchObject({
      balancePaise: 3_000_00,
      advances: [{ entries: [{ kind: 'recovery', month: '2026-09', amountPaise: 2_000_00 }] }],
    });
  });

  it('keeps a final payslip as it was after attendance and the name change', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.finaliseRun('2026-09');
    const payslip = await payroll.getPayslip('2026-09');

    await payroll.correctDay('2026-09-08', 'absent');
    await payroll.owner.client.patch(payroll.staffPath, { name: 'Ravi Verma' }).expect(200);

    expect(await payroll.getPayslip('2026-09')).toEqual(payslip);
  });

  it('is audited', async () => {
    const payroll = await createPayrollFixture(server);

    await payroll.finaliseRun('2026-09');

    expect(await payroll.listAuditEvents()).toEqual([
      {
        action: 'payroll_finalised',
        outletName: 'Vijay Nagar',
        month: '2026-09',
        totalNetPaise: 30_000_00,
      },
    ]);
  });
});

describe('the order of months', () => {
  it.each([
    ['2026-08', 'payroll_month_out_of_order'],
    ['2026-11', 'payroll_month_out_of_order'],
    ['2027-01', 'payroll_period_not_started'],
  ])('refuses %s after September with %s', async (month, expectedCode) => {
    const payroll = await createPayrollFixture(server);
    await payroll.finaliseRun('2026-09');

    const { body } = await payroll.postFinalise(month, { expectedTotalNetPaise: 0 }).expect(409);

    expect(body.error.code).toBe(expectedCode);
  });

  it('makes the month after the latest final one due', async () => {
    const { owner, finaliseRun } = await createPayrollFixture(server);
    await finaliseRun('2026-09');

    const { body } = await owner.client.get(`/outlets/${owner.outletId}/payroll-months`);

    expect(body).toEqual({
      currentMonth: '2026-12',
      latestFinalMonth: '2026-09',
      dueMonth: '2026-10',
      unsettledMonth: '2026-09',
    });
  });

  it.each([
    ['2026-11-30T23:00:00+05:30', '2026-11'],
    ['2026-12-01T01:00:00+05:30', '2026-12'],
  ])('makes the first due month of an outlet created at %s %s', async (createdAt, dueMonth) => {
    const { owner } = await createPayrollFixture(server);
    const { outletId } = await createOutlet(server, owner, { createdAt: new Date(createdAt) });

    const { body } = await owner.client.get(`/outlets/${outletId}/payroll-months`);

    expect(body).toMatchObject({ dueMonth });
  });
});
