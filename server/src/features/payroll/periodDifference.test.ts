import { describe, expect, it } from 'vitest';

import { createStaff, startTestServer } from '../../../test';
import {
  createPayrollFixture,
  DECEMBER_FIRST,
  insertWorkedDays,
  MID_SEPTEMBER,
} from './test/createPayrollFixture';

const server = await startTestServer();

/** Finalises September with an absence on the 8th, and then corrects that day to full. */
async function createCorrectedFixture(options = {}) {
  const payroll = await createPayrollFixture(server, { absentDates: ['2026-09-08'], ...options });
  await payroll.finaliseRun('2026-09');
  await payroll.correctDay('2026-09-08', 'full');

  const dismissDifference = (amountPaise) =>
    payroll.owner.client
      .put(`${payroll.staffPath}/payroll/2026-10/dismissed-difference`, { amountPaise })
      .expect(200);

  return { ...payroll, dismissDifference };
}

describe('a change to the latest final period', () => {
  it('proposes +₹1,000 for an absence corrected to full', async () => {
    const payroll = await createCorrectedFixture();

    expect(await payroll.getPayslip('2026-10')).toMatchObject({
      adjustmentsPaise: 1_000_00,
      netPaise: 31_000_00,
      breakdown: {
        adjustments: [{ kind: 'period_difference', sourceMonth: '2026-09', amountPaise: 1_000_00 }],
      },
    });
  });

  it('lists the day that changed', async () => {
    const payroll = await createCorrectedFixture();

    const { changedDays } = await payroll.getPayslip('2026-10');

    expect(changedDays).toMatchObject([
      {
        date: '2026-09-08',
        paid: { class: 'absent' },
        current: { class: 'full' },
        differencePaise: 1_000_00,
      },
    ]);
  });

  it('still lists that day on the final payslip', async () => {
    const { owner, finaliseRun } = await createCorrectedFixture();
    const { payslips } = await finaliseRun('2026-10');

    const { body } = await owner.client.get(`/payslips/${payslips[0].id}`).expect(200);

    expect(body.changedDays).toMatchObject([{ date: '2026-09-08', differencePaise: 1_000_00 }]);
  });

  it('is paid once', async () => {
    const payroll = await createCorrectedFixture();

    await payroll.finaliseRun('2026-10');

    expect(await payroll.getPayslip('2026-11')).toMatchObject({ adjustmentsPaise: 0 });
  });

  it('gives someone who has since left one more payslip', async () => {
    const payroll = await createCorrectedFixture({ status: 'inactive', endDate: '2026-09-20' });

    expect(await payroll.finaliseRun('2026-10')).toMatchObject({
      payslips: [{ grossPaise: 0, netPaise: 1_000_00 }],
    });
    expect(await payroll.getRun('2026-11')).toMatchObject({ payslips: [] });
  });

  it('proposes the whole pay of someone added with a join date inside it', async () => {
    const { owner, finaliseRun, getRun } = await createPayrollFixture(server);
    await finaliseRun('2026-09');
    const joiner = await createStaff(server, owner, { name: 'Asha', joinDate: '2026-09-21' });
    await insertWorkedDays(server, joiner, { from: '2026-09-21', to: '2026-10-31' });

    const { payslips } = await getRun('2026-10');

    expect(payslips[0]).toMatchObject({
      staffName: 'Asha',
      adjustmentsPaise: 10_000_00,
      netPaise: 40_000_00,
    });
  });

  it('proposes the arrears of a backdated raise to ₹36,000', async () => {
    const { putRaise, finaliseRun, getPayslip } = await createPayrollFixture(server);
    await finaliseRun('2026-09');

    await putRaise('2026-09-16').expect(200);

    expect(await getPayslip('2026-10')).toMatchObject({
      grossPaise: 36_000_00,
      adjustmentsPaise: 3_000_00,
    });
  });

  it('can be left out', async () => {
    const payroll = await createCorrectedFixture();

    const { body } = await payroll.dismissDifference(1_000_00);

    expect(body).toMatchObject({
      netPaise: 30_000_00,
      dismissedDifference: { amountPaise: 1_000_00 },
    });
  });

  it('is proposed again if it changes after being left out', async () => {
    const payroll = await createCorrectedFixture({ absentDates: ['2026-09-08', '2026-09-09'] });
    await payroll.dismissDifference(1_000_00);

    await payroll.correctDay('2026-09-09', 'half');

    expect(await payroll.getPayslip('2026-10')).toMatchObject({ adjustmentsPaise: 1_500_00 });
  });
});

describe('a period that was finalised before its end', () => {
  it('proposes nothing for workdays that have not ended', async () => {
    const payroll = await createPayrollFixture(server, MID_SEPTEMBER);

    await payroll.finaliseRun('2026-09', { includeRemainingDays: true });

    expect(await payroll.getPayslip('2026-10')).toMatchObject({ breakdown: { adjustments: [] } });
  });

  it.each([
    [true, -1_000_00],
    [false, 8_000_00],
  ])(
    'settles an absence on the last day after includeRemainingDays=%s with %i paise',
    async (includeRemainingDays, amountPaise) => {
      const payroll = await createPayrollFixture(server, MID_SEPTEMBER);
      await payroll.finaliseRun('2026-09', { includeRemainingDays });

      await insertWorkedDays(server, payroll.staff, { from: '2026-09-22', to: '2026-09-29' });
      server.clock.setTime(DECEMBER_FIRST);

      expect(await payroll.getPayslip('2026-10')).toMatchObject({
        breakdown: { adjustments: [{ amountPaise }] },
      });
    },
  );
});

describe('an older period', () => {
  it.each([
    ['a current employee', {}],
    ['someone who left in it', { status: 'inactive', endDate: '2026-09-20' }],
  ])('refuses a change for %s', async (_name, options) => {
    const payroll = await createPayrollFixture(server, options);
    await payroll.finaliseRun('2026-09');
    await payroll.finaliseRun('2026-10');

    const { body } = await payroll.putRaise('2026-09-16').expect(409);

    expect(body.error.code).toBe('payroll_period_closed');
  });

  it("is not proposed in an outlet's first run", async () => {
    const payroll = await createPayrollFixture(server);

    expect(await payroll.finaliseRun('2026-10')).toMatchObject({ totalNetPaise: 30_000_00 });
  });
});
