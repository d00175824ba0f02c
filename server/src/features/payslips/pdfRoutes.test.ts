import { expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import { readPdfPages } from '../../../test/readPdf';
import { createPayslipFixture } from './test/createPayslipFixture';

const server = await startTestServer();

it('prints a run with one page per person, in name order', async () => {
  const { owner, runPath } = await createPayslipFixture(server, {
    colleagueOptions: [{ name: 'Arif Sheikh' }],
  });

  const { body } = await owner.client
    .get(`${runPath}/pdf`)
    .expect('Content-Type', 'application/pdf');

  expect(await readPdfPages(body)).toEqual([
    expect.stringContaining('Arif Sheikh'),
    expect.stringContaining('Ravi Kumar'),
  ]);
});

it('answers 404 for a part past the end of the run', async () => {
  const { owner, runPath } = await createPayslipFixture(server);

  await owner.client.get(`${runPath}/pdf`, { part: 2 }).expect(404);
});

it('prints the name that the person had at Finalise', async () => {
  const { owner, staffPath, payslipPath } = await createPayslipFixture(server);
  await owner.client.patch(staffPath, { name: 'Ravi Verma' }).expect(200);

  const { body } = await owner.client.get(`${payslipPath}/pdf`);

  expect(await readPdfPages(body)).toEqual([expect.stringContaining('Ravi Kumar')]);
});

it("refuses a user's 61st payslip PDF in a minute", async () => {
  const { owner, payslipPath } = await createPayslipFixture(server);
  await owner.client.get(`${payslipPath}/pdf`).expect(200);
  await server.db.updateTable('rateLimits').set({ points: 60 }).execute();

  await owner.client.get(`${payslipPath}/pdf`).expect(429);
});
