import { expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import {
  createPayrollFixture,
  DECEMBER_FIRST,
  insertUnpaidLeave,
  insertWorkedDays,
  MID_SEPTEMBER,
} from './test/createPayrollFixture';

const server = await startTestServer();

it('pays a period with a raise, a gap in employment and a change to daily pay', async () => {
  const { owner, staff, staffPath, ...payroll } = await createPayrollFixture(server, {
    business: { payCycleDay: 7 },
    absentDates: ['2026-09-08', '2026-10-01'],
  });
  const putPayTerms = (effectiveFrom, payType, ratePaise) =>
    owner.client.put(`${staffPath}/pay-terms`, { effectiveFrom, payType, ratePaise }).expect(200);
  await putPayTerms('2026-09-07', 'monthly', 17_777_00);
  await putPayTerms('2026-09-16', 'monthly', 36_000_00);
  await putPayTerms('2026-10-03', 'daily', 700_00);
  await owner.client.post(`${staffPath}/deactivate`, { endDate: '2026-09-18' }).expect(200);
  await owner.client.post(`${staffPath}/reactivate`, { rejoinDate: '2026-09-28' }).expect(200);
  await payroll.correctDay('2026-09-09', 'half');
  await insertUnpaidLeave(server, staff, { fromDate: '2026-10-01', toDate: '2026-10-01' });
  await payroll.postAdvance().expect(201);

  const { payslips } = await payroll.finaliseRun('2026-09');

  // 7.5 days at ₹17,777 ÷ 30, 8 days at ₹36,000 ÷ 30 and 3 days at ₹700.
  expect(payslips).toMatchObject([
    { grossPaise: 16_144_25, unpaidLeaveDeductionPaise: 1_200_00, netPaise: 12_944_25 },
  ]);
});

it('recovers the days that an early Finalise overpaid a leaver once they rejoin', async () => {
  const { owner, staff, staffPath, ...payroll } = await createPayrollFixture(server, MID_SEPTEMBER);
  await payroll.finaliseRun('2026-09', { includeRemainingDays: true });
  await owner.client.post(`${staffPath}/deactivate`, { endDate: '2026-09-21' }).expect(200);
  server.clock.setTime(DECEMBER_FIRST);
  await payroll.finaliseRun('2026-10');

  await owner.client.post(`${staffPath}/reactivate`, { rejoinDate: '2026-11-16' }).expect(200);
  await insertWorkedDays(server, staff, { from: '2026-11-16', to: '2026-11-30' });

  expect(await payroll.getPayslip('2026-11')).toMatchObject({
    grossPaise: 15_000_00,
    adjustmentsPaise: -9_000_00,
    netPaise: 6_000_00,
  });
});
