import { sql } from 'kysely';

import {
  createCheckpoint,
  createOwner,
  createStaff,
  scanCheckpoint,
  type TestServer,
} from '../../../../test';
import { createPayrollFixture, insertUnpaidLeave } from '../../payroll/test/createPayrollFixture';

export const OCTOBER_FIRST = '2026-10-01T10:00:00+05:30';
export const SEPTEMBER = { month: '2026-09' };

const RAVI_SCANS = {
  '2026-09-02': ['09:24', '18:24'], // Full, 24 minutes late.
  '2026-09-03': ['09:15', '19:00'], // Full, on time, 45 minutes of overtime.
  '2026-09-04': ['09:00', '13:45'], // Half.
  '2026-09-07': [], // Absent.
  '2026-09-08': ['09:40', '11:55'], // Part, a quarter of the shift, 40 minutes late.
  '2026-09-09': [], // Unpaid leave.
  '2026-09-10': ['09:00'], // Half, with no check-out.
};

const MEENA_SCANS = {
  '2026-09-28': ['09:16', '18:30'], // Full, 16 minutes late, 14 minutes past the shift length.
  '2026-09-29': ['09:00', '19:10'], // Full, 70 minutes of overtime.
};

export function requestReport({ client, businessId }, kind, query) {
  return client.get(`/businesses/${businessId}/reports/${kind}`, query);
}

export async function getReport(user, kind, query) {
  return (await requestReport(user, kind, query).expect(200)).body;
}

export function listNames(report) {
  return report.rows.map((row) => row.name);
}

export async function scanDays(server: TestServer, workplace, timesByDate) {
  for (const [date, times] of Object.entries(timesByDate)) {
    for (const time of times) {
      await scanCheckpoint(server, workplace, `${date} ${time}`);
    }
  }
}

/**
 * Creates September 2026 for two people. Ravi, on ₹30,000 a month and ₹120 an hour of overtime,
 * works 09:00–18:00 except in `RAVI_SCANS`. Meena, on ₹600 a day, joins on the 28th.
 */
export async function createReportFixture(server: TestServer, { business } = {}) {
  const payroll = await createPayrollFixture(server, {
    business,
    lastWorkedDate: '2026-09-30',
    absentDates: Object.keys(RAVI_SCANS),
    pay: { otRatePerHourPaise: 120_00 },
  });
  const { owner, staff: ravi } = payroll;
  const checkpoint = await createCheckpoint(server, owner);
  const meena = await createStaff(server, owner, {
    name: 'Meena Joshi',
    joinDate: '2026-09-28',
    pay: { payType: 'daily', ratePaise: 600_00 },
  });

  await insertUnpaidLeave(server, ravi, { fromDate: '2026-09-09', toDate: '2026-09-09' });
  await scanDays(server, { staff: ravi, checkpoint }, RAVI_SCANS);
  await scanDays(server, { staff: meena, checkpoint }, MEENA_SCANS);
  server.clock.setTime(OCTOBER_FIRST);

  return { ...payroll, ravi, meena, checkpoint };
}

/** Creates an owner whose outlet has `staffCount` people, named from `Worker 1001` upwards. */
export async function createLargeBusiness(server: TestServer, staffCount: number) {
  const owner = await createOwner(server);

  await sql`
    with worker as (
      insert into staff (business_id, name, role, status, join_date, created_at)
      select ${owner.businessId}, 'Worker ' || 1000 + number, 'staff', 'invited', '2025-01-01', '2025-01-01'
      from generate_series(1, ${staffCount}::integer) as number
      returning id, join_date
    )
    insert into outlet_assignments (staff_id, effective_from, outlet_id)
    select id, join_date, ${owner.outletId} from worker
  `.execute(server.db);

  return owner;
}
