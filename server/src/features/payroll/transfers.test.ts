import { expect, it } from 'vitest';

import { createOutlet, startTestServer } from '../../../test';
import { createPayrollFixture } from './test/createPayrollFixture';

const server = await startTestServer();

async function createTransferFixture() {
  const payroll = await createPayrollFixture(server);
  const { owner, staffPath } = payroll;
  const { outletId } = await createOutlet(server, owner, { name: 'Palasia' });

  return {
    ...payroll,
    oldOutlet: { outletId: owner.outletId },
    newOutlet: { outletId },
    transferStaff: (effectiveFrom) =>
      owner.client.post(`${staffPath}/transfer`, { outletId, effectiveFrom }).expect(200),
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

it('pays with the next month after a transfer into a final run for the whole period', async () => {
  const { oldOutlet, newOutlet, ...payroll } = await createTransferFixture();
  await payroll.finaliseRun('2026-09', newOutlet);

  await payroll.transferStaff('2026-09-01');

  expect(await payroll.getRun('2026-09', oldOutlet)).toMatchObject({ payslips: [] });
  expect(await payroll.getRun('2026-10', newOutlet)).toMatchObject({ totalNetPaise: 60_000_00 });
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

  await payroll.owner.client.delete(`/outlets/${oldOutlet.outletId}`).expect(204);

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
