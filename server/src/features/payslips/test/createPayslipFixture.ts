import { expect } from 'vitest';

import { createStaff, type TestServer } from '../../../../test';
import { createPayrollFixture, insertWorkedDays } from '../../payroll/test/createPayrollFixture';

const SEPTEMBER = { from: '2026-09-01', to: '2026-09-30' };

/**
 * Finalises September 2026 at ₹30,000 each for Ravi Kumar, whom `staffOptions` describe, and for
 * one more person per entry of `colleagueOptions`. The requests that it returns are the owner's.
 */
export async function createPayslipFixture(
  server: TestServer,
  { colleagueOptions = [], ...staffOptions } = {},
) {
  const payroll = await createPayrollFixture(server, {
    lastWorkedDate: SEPTEMBER.to,
    ...staffOptions,
  });
  const { owner, staff } = payroll;

  const colleagues = [];
  for (const options of colleagueOptions) {
    const colleague = await createStaff(server, owner, options);
    await insertWorkedDays(server, colleague, SEPTEMBER);
    colleagues.push(colleague);
  }

  const { payslips } = await payroll.finaliseRun('2026-09');
  const payslipId = payslips.find((payslip) => payslip.staffId === staff.staffId).id;
  const payslipPath = `/payslips/${payslipId}`;
  const runPath = `/outlets/${owner.outletId}/payroll-runs/2026-09`;

  const getBody = async (path, query) => (await owner.client.get(path, query).expect(200)).body;
  const getProgress = () => getBody(`${runPath}/progress`);
  const postSend = () => owner.client.post(`${runPath}/send`).expect(200);
  const waitForEmails = () => expect.poll(getProgress).toMatchObject({ queuedEmailCount: 0 });

  return {
    ...payroll,
    colleagues,
    payslipId,
    payslipPath,
    runPath,
    getProgress,
    postSend,
    waitForEmails,
    async sendPayslips() {
      await postSend();
      await waitForEmails();
    },
    getFinalPayslip: () => getBody(payslipPath),
    getMonths: () => getBody(`/outlets/${owner.outletId}/payroll-months`),
    getRunPage: (query) => getBody(`${runPath}/payslips`, query),
    putPayment: (method) => owner.client.put(`${payslipPath}/payment`, { method }),
    postPaymentBatch: (method) =>
      owner.client.post(`${runPath}/payment-batches`, { method }).expect(200),
  };
}
