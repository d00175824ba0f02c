import { randomUUID } from 'node:crypto';

import { getWeekday, listDates } from '@dinbahi/domain/time';

import {
  createOwner,
  createStaff,
  insertRow,
  listAuditEvents,
  OUTLET_POSITION,
  type TestServer,
} from '../../../../test';

/** September, October and November 2026 have ended by this time. */
export const DECEMBER_FIRST = '2026-12-01T09:00:00+05:30';

/** Fixture options for a period that has not ended. */
export const MID_SEPTEMBER = { now: '2026-09-22T09:00:00+05:30', lastWorkedDate: '2026-09-21' };

export function buildPunchRow(columns) {
  return {
    id: randomUUID(),
    ...OUTLET_POSITION,
    accuracyM: 10,
    status: 'valid',
    syncedAt: columns.at,
    ...columns,
  };
}

/** Stores a full 09:00–18:00 day for each date of `range` except Sundays and `absentDates`. */
export async function insertWorkedDays(server: TestServer, { staffId }, range, absentDates = []) {
  const rows = listDates(range)
    .filter((date) => getWeekday(date) !== 0 && !absentDates.includes(date))
    .map((date) => ({
      staffId,
      date,
      firstIn: new Date(`${date}T09:00:00+05:30`),
      lastOut: new Date(`${date}T18:00:00+05:30`),
      workedMin: 540,
      gapMin: 0,
    }));
  const punches = rows
    .flatMap((row) => [row.firstIn, row.lastOut])
    .map((at) => buildPunchRow({ staffId, at }));

  await server.db.insertInto('punches').values(punches).execute();
  await server.db.insertInto('attendanceDays').values(rows).execute();
}

export async function insertUnpaidLeave(server: TestServer, { staffId, businessId }, columns) {
  const leaveType = await insertRow(server, 'leaveTypes', {
    businessId,
    name: 'casual',
    paid: false,
  });

  await insertRow(server, 'leaveRequests', {
    id: randomUUID(),
    staffId,
    leaveTypeId: leaveType.id,
    halfDay: false,
    reason: '',
    status: 'approved',
    createdAt: server.clock.now(),
    ...columns,
  });
}

/**
 * Creates an owner and one person on ₹30,000 a month who worked each scheduled day from
 * 1 September 2026 to `lastWorkedDate`. The requests that it returns are the owner's.
 */
export async function createPayrollFixture(
  server: TestServer,
  {
    now = DECEMBER_FIRST,
    lastWorkedDate = '2026-11-30',
    absentDates,
    business,
    ...staffOptions
  } = {},
) {
  server.clock.setTime(now);
  const owner = await createOwner(server, { business });
  const staff = await createStaff(server, owner, staffOptions);
  await insertWorkedDays(server, staff, { from: '2026-09-01', to: lastWorkedDate }, absentDates);

  const { client } = owner;
  const staffPath = `/staff/${staff.staffId}`;
  const getBody = async (path, query) => (await client.get(path, query).expect(200)).body;

  const getRun = (month, { outletId = owner.outletId, includeRemainingDays } = {}) =>
    getBody(`/outlets/${outletId}/payroll-runs/${month}`, { includeRemainingDays });

  const postFinalise = (month, { outletId = owner.outletId, ...body }) =>
    client.post(`/outlets/${outletId}/payroll-runs/${month}/finalise`, body);

  async function finaliseRun(month, options = {}) {
    const { totalNetPaise } = await getRun(month, options);
    const body = { ...options, expectedTotalNetPaise: totalNetPaise };

    return (await postFinalise(month, body).expect(200)).body;
  }

  return {
    owner,
    staff,
    staffPath,
    getRun,
    postFinalise,
    finaliseRun,
    listAuditEvents: () => listAuditEvents(server, { businessId: owner.businessId }),
    getPayslip: (month) => getBody(`${staffPath}/payroll/${month}`),
    getLedger: () => getBody(`${staffPath}/advances`),
    correctDay: (date, dayClass) =>
      insertRow(server, 'attendanceCorrections', {
        staffId: staff.staffId,
        date,
        class: dayClass,
        reason: 'Checked the register',
        correctedByName: 'Anil Agrawal',
        correctedAt: server.clock.now(),
      }),
    putRaise: (effectiveFrom) =>
      client.put(`${staffPath}/pay-terms`, {
        payType: 'monthly',
        ratePaise: 36_000_00,
        effectiveFrom,
      }),
    postAdjustment: (month, body) =>
      client.post(`${staffPath}/payroll/${month}/adjustments`, {
        id: randomUUID(),
        label: 'Bonus',
        amountPaise: 500_00,
        ...body,
      }),
    putRecovery: (month, amountPaise) =>
      client.put(`${staffPath}/payroll/${month}/advance-recovery`, { amountPaise }),
    postAdvance: (body) => client.post(`${staffPath}/advances`, buildAdvanceBody(body)),
    postRepayment: (advanceId, body) =>
      client.post(`/advances/${advanceId}/repayments`, {
        id: randomUUID(),
        amountPaise: 500_00,
        date: '2026-09-15',
        ...body,
      }),
  };
}

export function buildAdvanceBody(overrides = {}) {
  return {
    id: randomUUID(),
    amountPaise: 5_000_00,
    date: '2026-09-05',
    recoverPerMonthPaise: 2_000_00,
    ...overrides,
  };
}
