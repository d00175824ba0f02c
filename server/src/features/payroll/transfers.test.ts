import { describe, expect, it } from 'vitest';

import { createOutlet, startTestServer } from '../../../test';
import { createPayrollFixture } from './test/createPayrollFixture';

const server = await startTestServer();

const JOIN_DATE = '2026-09-01';

async function createTransferFixture() {
  const payroll = await createPayrollFixture(server, { joinDate: JOIN_DATE });
  const { owner, staffPath } = payroll;
  const { outletId } = await createOutlet(server, owner, { name: 'Palasia' });

  return {
    ...payroll,
    oldOutlet: { outletId: owner.outletId },
    newOutlet: { outletId },
    transferStaff: (effectiveFrom, outlet = { outletId }) =>
      owner.client.post(`${staffPath}/transfer`, { ...outlet, effectiveFrom }).expect(200),
    deleteOutlet: (outlet) => owner.client.delete(`/outlets/${outlet.outletId}`),
  };
}

it.each([[['oldOutlet', 'newOutlet']], [['newOutlet', 'oldOutlet']]])(
  'pays the whole period once, at the new outlet, when the order is %j',
  async (outletKeys) => {
    const payroll = await createTransferFixture();
    await payroll.transferStaff('2026-09-16');

    const totalsPaise = {};
    for (const key of outletKeys) {
      totalsPaise[key] = (await payroll.finaliseRun('2026-09', payroll[key])).totalNetPaise;
    }

    expect(totalsPaise).toEqual({ oldOutlet: 0, newOutlet: 30_000_00 });
  },
);

it('does not pay again after a transfer out of a final run', async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.finaliseRun('2026-09', oldOutlet);

  await payroll.transferStaff('2026-09-16');

  expect(await payroll.getRun('2026-09', newOutlet)).toMatchObject({ payslips: [] });
  expect(await payroll.getRun('2026-10', newOutlet)).toMatchObject({ totalNetPaise: 30_000_00 });
});

it('pays at the old outlet after a transfer into a final run', async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.finaliseRun('2026-09', newOutlet);

  await payroll.transferStaff('2026-09-16');

  expect(await payroll.getRun('2026-09', oldOutlet)).toMatchObject({ totalNetPaise: 30_000_00 });
  expect(await payroll.getRun('2026-10', newOutlet)).toMatchObject({ totalNetPaise: 30_000_00 });
});

it('keeps a proposed adjustment after a transfer into a final run for the whole period', async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.finaliseRun('2026-09', oldOutlet);
  await payroll.putRaise('2026-09-16').expect(200);
  await payroll.finaliseRun('2026-10', newOutlet);

  await payroll.transferStaff('2026-10-01');

  expect(await payroll.getRun('2026-10', oldOutlet)).toMatchObject({ totalNetPaise: 39_000_00 });
  expect(await payroll.getRun('2026-11', newOutlet)).toMatchObject({ totalNetPaise: 36_000_00 });
});

describe('a transfer into a final run from the join date', () => {
  it('pays that month with the next one, including its bonus', async () => {
    const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
    await payroll.postAdjustment('2026-09', { amountPaise: 500_00 }).expect(201);
    await payroll.finaliseRun('2026-09', newOutlet);

    await payroll.transferStaff(JOIN_DATE);

    expect(await payroll.getRun('2026-09', oldOutlet)).toMatchObject({ payslips: [] });
    expect(await payroll.getRun('2026-10', newOutlet)).toMatchObject({ totalNetPaise: 60_500_00 });
  });

  it('does not pay that month again after its outlet is deleted', async () => {
    const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
    await payroll.finaliseRun('2026-09', newOutlet);
    await payroll.transferStaff(JOIN_DATE);
    await payroll.finaliseRun('2026-10', newOutlet);
    await payroll.transferStaff('2026-11-01', oldOutlet);

    await payroll.deleteOutlet(newOutlet).expect(204);

    expect(await payroll.getRun('2026-09', oldOutlet)).toMatchObject({ payslips: [] });
  });
});

describe("deleting the old outlet after the new one's next month is final", () => {
  async function createFinalOctoberFixture() {
    const payroll = await createTransferFixture();
    await payroll.transferStaff('2026-10-01');
    await payroll.finaliseRun('2026-09', payroll.newOutlet);
    await payroll.finaliseRun('2026-10', payroll.newOutlet);

    return payroll;
  }

  it('is refused while its draft has pay', async () => {
    const { oldOutlet, deleteOutlet } = await createFinalOctoberFixture();

    const { body } = await deleteOutlet(oldOutlet).expect(409);

    expect(body.error.code).toBe('outlet_has_draft_pay');
  });

  it('is accepted once that month is final', async () => {
    const { oldOutlet, deleteOutlet, finaliseRun } = await createFinalOctoberFixture();
    await finaliseRun('2026-09', oldOutlet);

    await deleteOutlet(oldOutlet).expect(204);
  });
});

it("still pays the old outlet's month after the new outlet finalises the next one", async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.transferStaff('2026-10-01');
  await payroll.finaliseRun('2026-09', newOutlet);

  const october = await payroll.finaliseRun('2026-10', newOutlet);
  const september = await payroll.finaliseRun('2026-09', oldOutlet);

  expect([september.totalNetPaise, october.totalNetPaise]).toEqual([30_000_00, 30_000_00]);
});

it("proposes a change to the old outlet's final month at the new outlet", async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.transferStaff('2026-10-01');
  await payroll.finaliseRun('2026-09', oldOutlet);
  await payroll.finaliseRun('2026-10', oldOutlet);

  await payroll.correctDay('2026-09-08', 'absent');

  expect(await payroll.getRun('2026-10', newOutlet)).toMatchObject({ totalNetPaise: 29_000_00 });
});

it('pays at the new outlet for a month whose outlet was deleted', async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.transferStaff('2026-10-01');

  await payroll.deleteOutlet(oldOutlet).expect(204);

  expect(await payroll.getRun('2026-09', newOutlet)).toMatchObject({ totalNetPaise: 30_000_00 });
});

it("refuses a transfer into a period older than the new outlet's latest final one", async () => {
  const { newOutlet, owner, staffPath, finaliseRun } = await createTransferFixture();
  await finaliseRun('2026-09', newOutlet);
  await finaliseRun('2026-10', newOutlet);

  const { body } = await owner.client
    .post(`${staffPath}/transfer`, { ...newOutlet, effectiveFrom: '2026-09-01' })
    .expect(409);

  expect(body.error.code).toBe('payroll_period_closed');
});
