import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import { createPayrollFixture } from './test/createPayrollFixture';

const server = await startTestServer();

/** Returns the adjustments of September, October and November. */
async function listAdjustmentTotals(payroll) {
  const payslips = await Promise.all(
    ['2026-09', '2026-10', '2026-11'].map((month) => payroll.getPayslip(month)),
  );

  return payslips.map((payslip) => payslip.adjustmentsPaise);
}

describe('an adjustment', () => {
  it('applies to its own month only', async () => {
    const payroll = await createPayrollFixture(server);

    await payroll.postAdjustment('2026-10').expect(201);

    expect(await listAdjustmentTotals(payroll)).toEqual([0, 500_00, 0]);
  });

  it('applies from its month onward if it recurs', async () => {
    const payroll = await createPayrollFixture(server);

    await payroll.postAdjustment('2026-10', { isRecurring: true }).expect(201);

    expect(await listAdjustmentTotals(payroll)).toEqual([0, 500_00, 500_00]);
  });

  it.each([
    ['2026-09', [0, 0, 0]],
    ['2026-10', [500_00, 0, 0]],
  ])('stops recurring when it is removed from %s', async (month, expectedTotals) => {
    const payroll = await createPayrollFixture(server);
    const id = randomUUID();
    await payroll.postAdjustment('2026-09', { id, isRecurring: true }).expect(201);

    await payroll.owner.client
      .delete(`${payroll.staffPath}/payroll/${month}/adjustments/${id}`)
      .expect(200);

    expect(await listAdjustmentTotals(payroll)).toEqual(expectedTotals);
  });

  it('is stored once for a repeated id', async () => {
    const payroll = await createPayrollFixture(server);
    const id = randomUUID();
    await payroll.postAdjustment('2026-09', { id }).expect(201);

    const { body } = await payroll.postAdjustment('2026-09', { id }).expect(201);

    expect(body.adjustmentsPaise).toBe(500_00);
  });

  it('carries forward until the pay has covered it', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdjustment('2026-09', { amountPaise: -61_000_00 }).expect(201);

    await payroll.finaliseRun('2026-09');
    await payroll.finaliseRun('2026-10');

    expect(await listAdjustmentTotals(payroll)).toEqual([-30_000_00, -30_000_00, -1_000_00]);
  });

  it.each([
    ['2026-10', 'payroll_run_final'],
    ['2026-09', 'payroll_period_closed'],
  ])('is refused for %s after October is final', async (month, expectedCode) => {
    const payroll = await createPayrollFixture(server);
    await payroll.finaliseRun('2026-10');

    const { body } = await payroll.postAdjustment(month).expect(409);

    expect(body.error.code).toBe(expectedCode);
  });

  it.each([
    [{ label: ' ' }, { label: 'required' }],
    [{ amountPaise: 0 }, { amountPaise: 'amount_not_positive' }],
    [{ amountPaise: -1e12 }, { amountPaise: 'amount_too_large' }],
  ])('refuses %j with a field error', async (fields, expectedErrors) => {
    const payroll = await createPayrollFixture(server);

    const { body } = await payroll.postAdjustment('2026-09', fields).expect(400);

    expect(body.error.fieldErrors).toEqual(expectedErrors);
  });

  it('is audited', async () => {
    const payroll = await createPayrollFixture(server);

    await payroll.postAdjustment('2026-09').expect(201);

    expect(await payroll.listAuditEvents()).toMatchObject([
      { action: 'adjustment_added', label: 'Bonus', amountPaise: 500_00 },
    ]);
  });
});

describe("a month's advance recovery", () => {
  it('changes for that month only', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance().expect(201);

    await payroll.putRecovery('2026-09', 0).expect(200);

    expect(await payroll.finaliseRun('2026-09')).toMatchObject({ totalNetPaise: 30_000_00 });
    expect(await payroll.getRun('2026-10')).toMatchObject({ totalNetPaise: 28_000_00 });
  });

  it('returns to the instalment with null', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance().expect(201);
    await payroll.putRecovery('2026-09', 5_000_00).expect(200);

    const { body } = await payroll.putRecovery('2026-09', null).expect(200);

    expect(body.advanceDeductionPaise).toBe(2_000_00);
  });

  it('cannot exceed the balance', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance().expect(201);

    const { body } = await payroll.putRecovery('2026-09', 5_000_01).expect(400);

    expect(body.error.fieldErrors).toEqual({ amountPaise: 'amount_over_balance' });
  });
});
