import { describe, expect, it } from 'vitest';

import { createOutlet, insertRow, startTestServer } from '../../../test';
import { getAttendanceDay, listAttendanceDays } from '../../../test/punches';
import {
  cancelLeave,
  createApprovedLeave,
  createLeaveWorkplace,
  createPendingLeave,
  decideLeave,
  getRemainingDays,
  sendLeave,
  setQuota,
} from './test/builders';

const server = await startTestServer();

function insertHoliday({ businessId, outletId }, date) {
  return insertRow(server, 'holidays', { businessId, outletId, date, name: 'Dussehra' });
}

it('refuses 2 paid days when 1 is left', async () => {
  const workplace = await createLeaveWorkplace(server);
  await createApprovedLeave(workplace, { from: '2026-08-03', to: '2026-08-07' });

  const { body } = await sendLeave(workplace, { to: '2026-09-29' }).expect(409);

  expect(body.error.code).toBe('leave_quota_exceeded');
});

it('uses no quota for unpaid leave', async () => {
  const workplace = await createLeaveWorkplace(server);

  await createPendingLeave(workplace, { leaveTypeId: workplace.unpaidType.id, to: '2026-10-28' });

  expect(await getRemainingDays(workplace)).toBe(6);
});

it('uses half a day of quota for a half day', async () => {
  const workplace = await createLeaveWorkplace(server);

  await createPendingLeave(workplace, { halfDay: true });

  expect(await getRemainingDays(workplace)).toBe(5.5);
});

it('uses 2 days for Saturday to Monday with Sunday off', async () => {
  const workplace = await createLeaveWorkplace(server);

  await createPendingLeave(workplace, { from: '2026-09-26', to: '2026-09-28' });

  expect(await getRemainingDays(workplace)).toBe(4);
});

it('returns the day of a holiday that is added after approval', async () => {
  const workplace = await createLeaveWorkplace(server);
  await createApprovedLeave(workplace, { to: '2026-09-30' });

  await insertHoliday(workplace.owner, '2026-09-29');

  expect(await getRemainingDays(workplace)).toBe(4);
});

it('returns the days that a later change to daily pay makes unpaid', async () => {
  const workplace = await createLeaveWorkplace(server);
  const { owner, staff } = workplace;
  const payTerms = { payType: 'daily', ratePaise: 600_00, effectiveFrom: '2026-09-29' };
  await createApprovedLeave(workplace, { to: '2026-09-30' });

  await owner.client.put(`/staff/${staff.staffId}/pay-terms`, payTerms).expect(200);

  expect(await getRemainingDays(workplace)).toBe(5);
});

it('counts the same days as attendance does', async () => {
  const workplace = await createLeaveWorkplace(server, { staff: { schedule: { weeklyOff: [2] } } });
  const { owner, staff } = workplace;
  await insertHoliday({ ...owner, outletId: null }, '2026-09-09');
  await insertHoliday(await createOutlet(server, owner), '2026-09-10');
  await insertRow(server, 'attendanceCorrections', {
    staffId: staff.staffId,
    date: '2026-09-11',
    class: 'off',
    reason: 'Shop closed',
    correctedByName: 'Anil Agrawal',
    correctedAt: server.clock.now(),
  });

  const { dayCount } = await createApprovedLeave(workplace, {
    from: '2026-09-07',
    to: '2026-09-13',
  });

  const days = await listAttendanceDays(staff, '2026-09-07', '2026-09-13');
  expect([dayCount, days.filter((day) => day.class === 'leave').length]).toEqual([4, 4]);
});

describe('a request across New Year', () => {
  const range = { from: '2026-12-31', to: '2027-01-02' };

  it('draws on each year for its own days', async () => {
    const workplace = await createLeaveWorkplace(server, { yearlyQuota: 2 });

    await createPendingLeave(workplace, range);

    expect(await getRemainingDays(workplace, 2026)).toBe(1);
    expect(await getRemainingDays(workplace, 2027)).toBe(0);
  });

  it("cannot use one year's balance for the other", async () => {
    const workplace = await createLeaveWorkplace(server);
    await createPendingLeave(workplace, { from: '2027-03-01', to: '2027-03-05' });

    const { body } = await sendLeave(workplace, range).expect(409);

    expect(body.error.code).toBe('leave_quota_exceeded');
  });
});

describe('a pending request', () => {
  it('reserves quota', async () => {
    const workplace = await createLeaveWorkplace(server, { yearlyQuota: 1 });
    await createPendingLeave(workplace);

    const { body } = await sendLeave(workplace, { from: '2026-10-05' }).expect(409);

    expect(body.error.code).toBe('leave_quota_exceeded');
  });

  it('releases its quota when cancelled', async () => {
    const workplace = await createLeaveWorkplace(server);

    await cancelLeave(workplace.staff, await createPendingLeave(workplace)).expect(200);

    expect(await getRemainingDays(workplace)).toBe(6);
  });
});

it('does not let concurrent requests overdraw a quota', async () => {
  const workplace = await createLeaveWorkplace(server, { yearlyQuota: 1 });
  const dates = ['2026-10-05', '2026-10-06', '2026-10-07', '2026-10-08'];

  const responses = await Promise.all(dates.map((from) => sendLeave(workplace, { from })));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

describe('editing a quota', () => {
  it('changes the balance', async () => {
    const workplace = await createLeaveWorkplace(server);
    await createApprovedLeave(workplace);

    await setQuota(workplace.owner, workplace.paidType, 10).expect(200);

    expect(await getRemainingDays(workplace)).toBe(9);
  });

  it('gives a balance of 0 below the days already taken', async () => {
    const workplace = await createLeaveWorkplace(server);
    await createApprovedLeave(workplace, { to: '2026-09-30' });

    await setQuota(workplace.owner, workplace.paidType, 1).expect(200);

    expect(await getRemainingDays(workplace)).toBe(0);
  });

  it('to 0 refuses new paid requests', async () => {
    const workplace = await createLeaveWorkplace(server);
    await setQuota(workplace.owner, workplace.paidType, 0).expect(200);

    const { body } = await sendLeave(workplace, { halfDay: true }).expect(409);

    expect(body.error.code).toBe('leave_quota_exceeded');
  });

  it('to 0 keeps leave already taken paid', async () => {
    const workplace = await createLeaveWorkplace(server);
    await createApprovedLeave(workplace, { from: '2026-09-18' });

    await setQuota(workplace.owner, workplace.paidType, 0).expect(200);

    const day = await getAttendanceDay(workplace.staff, '2026-09-18');
    expect(day).toMatchObject({ class: 'leave', leave: { paid: true } });
  });

  it('limits the approval of requests that are already pending', async () => {
    const workplace = await createLeaveWorkplace(server);
    const firstRequest = await createPendingLeave(workplace);
    const secondRequest = await createPendingLeave(workplace, { from: '2026-10-05' });
    await setQuota(workplace.owner, workplace.paidType, 1).expect(200);

    await decideLeave(workplace.owner, firstRequest, 'approved').expect(200);
    const { body } = await decideLeave(workplace.owner, secondRequest, 'approved').expect(409);

    expect(body.error.code).toBe('leave_quota_exceeded');
  });

  it.each([
    [-1, 'too_small'],
    [366, 'too_large'],
  ])('refuses %d as %s', async (yearlyQuota, expectedCode) => {
    const { owner, paidType } = await createLeaveWorkplace(server);

    const { body } = await setQuota(owner, paidType, yearlyQuota).expect(400);

    expect(body.error.fieldErrors).toEqual({ yearlyQuota: expectedCode });
  });

  it('is refused for an unpaid type', async () => {
    const { owner, unpaidType } = await createLeaveWorkplace(server);

    await setQuota(owner, unpaidType, 5).expect(400);
  });
});
