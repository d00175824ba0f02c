import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import { createPayslipFixture } from './test/createPayslipFixture';

const server = await startTestServer();

const WITH_COLLEAGUE = { colleagueOptions: [{ name: 'Zoya Khan' }] };

describe('one payment', () => {
  it.each(['cash', 'upi', 'bank'])('records method=%s and the time', async (method) => {
    const { putPayment } = await createPayslipFixture(server);

    const { body } = await putPayment(method);

    expect(body.payment).toEqual({ method, paidAt: '2026-12-01T03:30:00.000Z' });
  });

  it('rejects an unknown method with a field error', async () => {
    const { putPayment } = await createPayslipFixture(server);

    const { body } = await putPayment('cheque').expect(400);

    expect(body.error.fieldErrors).toEqual({ method: 'invalid' });
  });

  it('keeps its time when the method is corrected', async () => {
    const { putPayment } = await createPayslipFixture(server);
    await putPayment('cash');
    server.clock.setTime('2026-12-05T09:00:00+05:30');

    const { body } = await putPayment('upi');

    expect(body.payment).toEqual({ method: 'upi', paidAt: '2026-12-01T03:30:00.000Z' });
  });

  it('lowers what is still unpaid', async () => {
    const { putPayment, getProgress } = await createPayslipFixture(server, {
      colleagueOptions: [{}, {}],
    });

    await putPayment('cash');

    expect(await getProgress()).toMatchObject({
      unpaidCount: 2,
      unpaidPaise: 60_000_00,
      paidPaise: 30_000_00,
    });
  });

  it('moves the payslip below the unpaid ones', async () => {
    const { putPayment, getRunPage } = await createPayslipFixture(server, WITH_COLLEAGUE);

    await putPayment('cash');

    const { payslips } = await getRunPage({ view: 'payments' });
    expect(payslips.map((payslip) => payslip.staffName)).toEqual(['Zoya Khan', 'Ravi Kumar']);
  });

  it('is audited once when repeated, and again when undone', async () => {
    const { owner, payslipPath, putPayment, listAuditEvents } = await createPayslipFixture(server);

    await Promise.all([putPayment('upi'), putPayment('upi')]);
    await owner.client.delete(`${payslipPath}/payment`).expect(200);

    expect(await listAuditEvents()).toMatchObject([
      { action: 'payroll_finalised' },
      { action: 'payslip_marked_paid', month: '2026-09', amountPaise: 30_000_00, method: 'upi' },
      { action: 'payslip_marked_unpaid', month: '2026-09', amountPaise: 30_000_00 },
    ]);
  });
});

describe('a payment batch', () => {
  it('leaves nothing unpaid', async () => {
    const { postPaymentBatch } = await createPayslipFixture(server, WITH_COLLEAGUE);

    const { body } = await postPaymentBatch('bank');

    expect(body).toMatchObject({ unpaidCount: 0, unpaidPaise: 0, paidPaise: 60_000_00 });
  });

  it('keeps the method of a payslip that was already paid', async () => {
    const { putPayment, postPaymentBatch, getFinalPayslip } = await createPayslipFixture(server);
    await putPayment('cash');

    await postPaymentBatch('bank');

    expect(await getFinalPayslip()).toMatchObject({ payment: { method: 'cash' } });
  });

  it('is undone without the payments made before it', async () => {
    const { owner, runPath, putPayment, postPaymentBatch } = await createPayslipFixture(
      server,
      WITH_COLLEAGUE,
    );
    await putPayment('cash');
    const { latestPaymentBatchId } = (await postPaymentBatch('cash')).body;

    const { body } = await owner.client.delete(
      `${runPath}/payment-batches/${latestPaymentBatchId}`,
    );

    expect(body).toMatchObject({
      unpaidCount: 1,
      paidPaise: 30_000_00,
      latestPaymentBatchId: null,
    });
  });
});

it('does not count a payslip with a net of zero as unpaid', async () => {
  const { owner, finaliseRun } = await createPayslipFixture(server);
  await finaliseRun('2026-10');

  const { body } = await owner.client.get(
    `/outlets/${owner.outletId}/payroll-runs/2026-10/progress`,
  );

  expect(body).toMatchObject({ payslipCount: 1, unpaidCount: 0 });
});

it('reports a month that is sent but not paid as unsettled', async () => {
  const { postSend, getMonths } = await createPayslipFixture(server);

  await postSend();

  expect(await getMonths()).toMatchObject({ unsettledMonth: '2026-09' });
});

it('reports no unsettled month once it is both sent and paid', async () => {
  const { postSend, postPaymentBatch, getMonths } = await createPayslipFixture(server);

  await postSend();
  await postPaymentBatch('cash');

  expect(await getMonths()).toMatchObject({ unsettledMonth: null });
});
