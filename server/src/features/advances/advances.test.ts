import { randomUUID } from 'node:crypto';

import { sumBy } from '@dinbahi/domain/collections';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, startTestServer } from '../../../test';
import { buildAdvanceBody, createPayrollFixture } from '../payroll/test/createPayrollFixture';

const server = await startTestServer();

/** Records ₹5,000 on 5 September, recovered at ₹2,000 a month. */
async function createAdvanceFixture() {
  const payroll = await createPayrollFixture(server);
  const { body } = await payroll.postAdvance().expect(201);

  return { ...payroll, advanceId: body.id };
}

describe('recording an advance', () => {
  it('shows the owner, the manager and the person the same ledger', async () => {
    const { owner, staff, staffPath, getLedger } = await createAdvanceFixture();
    const manager = await createStaff(server, owner, { role: 'manager' });

    const ledger = await getLedger();

    expect(ledger).toMatchObject({
      balancePaise: 5_000_00,
      advances: [{ amountPaise: 5_000_00, date: '2026-09-05', balancePaise: 5_000_00 }],
    });
    await manager.client.get(`${staffPath}/advances`).expect(200, ledger);
    await staff.client.get(`${staffPath}/advances`).expect(200, ledger);
  });

  it('stores it once for a repeated id', async () => {
    const { advanceId, postAdvance, getLedger } = await createAdvanceFixture();

    await postAdvance({ id: advanceId }).expect(201);

    expect(await getLedger()).toMatchObject({ balancePaise: 5_000_00 });
  });

  it("refuses the id of another person's advance", async () => {
    const { advanceId } = await createAdvanceFixture();
    const otherPayroll = await createPayrollFixture(server);

    const { body } = await otherPayroll.postAdvance({ id: advanceId }).expect(400);

    expect(body.error.fieldErrors).toEqual({ id: 'already_used' });
  });

  it.each([
    [{ amountPaise: -1 }, { amountPaise: 'amount_not_positive' }],
    [{ amountPaise: 1e15 }, { amountPaise: 'amount_too_large' }],
    [{ recoverPerMonthPaise: 0 }, { recoverPerMonthPaise: 'amount_not_positive' }],
    [{ date: '2026-02-30' }, { date: 'invalid_date' }],
  ])('refuses %j with a field error', async (fields, expectedErrors) => {
    const payroll = await createPayrollFixture(server);

    const { body } = await payroll.postAdvance(fields).expect(400);

    expect(body.error.fieldErrors).toEqual(expectedErrors);
  });
});

describe('a cash repayment', () => {
  it('lowers the balance once for a repeated id', async () => {
    const { advanceId, postRepayment } = await createAdvanceFixture();
    const id = randomUUID();
    await postRepayment(advanceId, { id }).expect(201);

    const { body } = await postRepayment(advanceId, { id }).expect(201);

    expect(body).toMatchObject({
      balancePaise: 4_500_00,
      entries: [{ kind: 'repayment', amountPaise: 500_00 }],
    });
  });

  it.each([
    [{ amountPaise: 5_000_01 }, { amountPaise: 'amount_over_balance' }],
    [{ date: '2026-09-04' }, { date: 'date_before_start' }],
    [{ date: '2026-12-02' }, { date: 'date_in_future' }],
  ])('refuses %j with a field error', async (fields, expectedErrors) => {
    const { advanceId, postRepayment } = await createAdvanceFixture();

    const { body } = await postRepayment(advanceId, fields).expect(400);

    expect(body.error.fieldErrors).toEqual(expectedErrors);
  });

  it('cannot overdraw the balance from two concurrent requests', async () => {
    const { advanceId, postRepayment } = await createAdvanceFixture();
    const fields = { amountPaise: 3_000_00 };

    const responses = await Promise.all([
      postRepayment(advanceId, fields),
      postRepayment(advanceId, fields),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 400]);
  });

  it('returns to the balance when it is removed', async () => {
    const { owner, advanceId, postRepayment } = await createAdvanceFixture();
    const id = randomUUID();
    await postRepayment(advanceId, { id }).expect(201);

    const { body } = await owner.client
      .delete(`/advances/${advanceId}/repayments/${id}`)
      .expect(200);

    expect(body).toMatchObject({ balancePaise: 5_000_00, entries: [] });
  });

  it('is the only kind of entry that can be removed', async () => {
    const { owner, advanceId, finaliseRun, getLedger } = await createAdvanceFixture();
    await finaliseRun('2026-09');
    const [recovery] = (await getLedger()).advances[0].entries;

    await owner.client.delete(`/advances/${advanceId}/repayments/${recovery.id}`).expect(404);
  });
});

describe('voiding an advance', () => {
  it('stops its recovery and keeps it in the ledger', async () => {
    const { owner, advanceId, getLedger, getRun } = await createAdvanceFixture();

    await owner.client.post(`/advances/${advanceId}/void`).expect(200);

    expect(await getLedger()).toMatchObject({ balancePaise: 0, advances: [{ isVoided: true }] });
    expect(await getRun('2026-09')).toMatchObject({ totalNetPaise: 30_000_00 });
  });

  it('is refused after a recovery', async () => {
    const { owner, advanceId, finaliseRun } = await createAdvanceFixture();
    await finaliseRun('2026-09');

    const { body } = await owner.client.post(`/advances/${advanceId}/void`).expect(409);

    expect(body.error.code).toBe('advance_has_entries');
  });

  it('is audited after the advance itself', async () => {
    const { owner, advanceId, listAuditEvents } = await createAdvanceFixture();

    await owner.client.post(`/advances/${advanceId}/void`).expect(200);

    expect(await listAuditEvents()).toEqual([
      { action: 'advance_recorded', advanceId, amountPaise: 5_000_00 },
      { action: 'advance_voided', advanceId, amountPaise: 5_000_00 },
    ]);
  });
});

describe('access', () => {
  it("lets a manager record an advance for the outlet's staff", async () => {
    const { owner, staffPath } = await createPayrollFixture(server);
    const manager = await createStaff(server, owner, { role: 'manager' });

    await manager.client.post(`${staffPath}/advances`, buildAdvanceBody()).expect(201);
  });

  it("refuses a manager's changes to their own advances", async () => {
    const {
      staff: manager,
      staffPath,
      postAdvance,
    } = await createPayrollFixture(server, { role: 'manager' });
    const { body: advance } = await postAdvance().expect(201);

    await manager.client.post(`${staffPath}/advances`, buildAdvanceBody()).expect(403);
    await manager.client.post(`/advances/${advance.id}/repayments`).expect(403);
    await manager.client.post(`/advances/${advance.id}/void`).expect(403);
  });

  it("hides the ledger from a colleague and from another outlet's manager", async () => {
    const { owner, staffPath } = await createAdvanceFixture();
    const colleague = await createStaff(server, owner);
    const otherManager = await createStaff(server, await createOutlet(server, owner), {
      role: 'manager',
    });

    await colleague.client.get(`${staffPath}/advances`).expect(403);
    await otherManager.client.get(`${staffPath}/advances`).expect(403);
  });

  it("answers 404 for another business's advance", async () => {
    const { advanceId } = await createAdvanceFixture();
    const otherOwner = await createOwner(server);

    await otherOwner.client.post(`/advances/${advanceId}/void`).expect(404);
  });
});

it('keeps recoveries, repayments and balance equal to the amount', async () => {
  const amountArbitrary = fc.noBias(fc.integer({ min: 1, max: 5_000_00 }));
  const caseArbitrary = fc.record({
    ratePaise: amountArbitrary,
    recoverPerMonthPaise: amountArbitrary,
    repaymentsPaise: fc.record({
      '2026-09': amountArbitrary,
      '2026-10': amountArbitrary,
      '2026-11': amountArbitrary,
    }),
  });

  await fc.assert(
    fc.asyncProperty(
      caseArbitrary,
      async ({ ratePaise, recoverPerMonthPaise, repaymentsPaise }) => {
        const payroll = await createPayrollFixture(server, { pay: { ratePaise } });
        const { body } = await payroll
          .postAdvance({ amountPaise: 10_000_00, recoverPerMonthPaise })
          .expect(201);

        for (const [month, amountPaise] of Object.entries(repaymentsPaise)) {
          await payroll.postRepayment(body.id, { amountPaise });
          await payroll.finaliseRun(month);
        }

        const [{ entries, balancePaise }] = (await payroll.getLedger()).advances;
        expect(sumBy(entries, (entry) => entry.amountPaise) + balancePaise).toBe(10_000_00);
      },
    ),
    { seed: 20260922, numRuns: 6 },
  );
});
