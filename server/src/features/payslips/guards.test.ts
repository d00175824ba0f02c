import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createOwner, createStaff, startTestServer } from '../../../test';
import { createPayslipFixture } from './test/createPayslipFixture';

const server = await startTestServer();

describe.each(['', '/pdf'])('GET /payslips/:payslipId%s', (suffix) => {
  it('answers 404 to the person until it is sent', async () => {
    const { staff, payslipPath } = await createPayslipFixture(server);

    await staff.client.get(payslipPath + suffix).expect(404);
  });

  it.each(['staff', 'manager'])('gives role=%s their own sent payslip', async (role) => {
    const { staff, payslipPath, postSend } = await createPayslipFixture(server, { role });
    await postSend();

    await staff.client.get(payslipPath + suffix).expect(200);
  });

  it.each(['staff', 'manager'])('answers 403 to a colleague with role=%s', async (role) => {
    const { owner, payslipPath, postSend } = await createPayslipFixture(server);
    const colleague = await createStaff(server, owner, { role });
    await postSend();

    await colleague.client.get(payslipPath + suffix).expect(403);
  });

  it("answers 404 to another business's owner", async () => {
    const { payslipPath } = await createPayslipFixture(server);
    const otherOwner = await createOwner(server);

    await otherOwner.client.get(payslipPath + suffix).expect(404);
  });
});

it("leaves an unsent payslip out of the person's list", async () => {
  const { staff, staffPath } = await createPayslipFixture(server);

  const { body } = await staff.client.get(`${staffPath}/payslips`);

  expect(body.payslips).toEqual([]);
});

it("refuses a manager another person's list", async () => {
  const { owner, staffPath } = await createPayslipFixture(server);
  const manager = await createStaff(server, owner, { role: 'manager' });

  await manager.client.get(`${staffPath}/payslips`).expect(403);
});

it("does not let the owner mark a person's payslip read", async () => {
  const { owner, payslipPath } = await createPayslipFixture(server);

  await owner.client.post(`${payslipPath}/read`).expect(403);
});

it.each(['put', 'delete'])('refuses a person to %s their own payment', async (method) => {
  const { staff, payslipPath, postSend } = await createPayslipFixture(server);
  await postSend();

  await staff.client[method](`${payslipPath}/payment`, { method: 'cash' }).expect(403);
});

it.each([
  ['get', '/progress'],
  ['get', '/payslips'],
  ['get', '/pdf'],
  ['post', '/send'],
  ['post', '/payment-batches'],
  ['delete', '/payment-batches/:batchId'],
])("refuses a manager to %s a run's %s", async (method, suffix) => {
  const { staff, runPath } = await createPayslipFixture(server, { role: 'manager' });

  await staff.client[method](runPath + suffix.replace(':batchId', randomUUID())).expect(403);
});
