import { describe, expect, it } from 'vitest';

import { createOwner, createStaff, insertRow, startTestServer } from '../../../test';
import {
  buildPunchRow,
  createPayrollFixture,
  insertUnpaidLeave,
  insertWorkedDays,
  MID_SEPTEMBER,
} from './test/createPayrollFixture';

const server = await startTestServer();

describe('a draft', () => {
  it('nets ₹26,000 after two unpaid days and an instalment, and leaves ₹3,000', async () => {
    const payroll = await createPayrollFixture(server, {
      absentDates: ['2026-09-08', '2026-09-09'],
    });
    await insertUnpaidLeave(server, payroll.staff, {
      fromDate: '2026-09-08',
      toDate: '2026-09-09',
    });
    await payroll.postAdvance().expect(201);

    expect(await payroll.getRun('2026-09')).toMatchObject({
      status: 'draft',
      totalNetPaise: 26_000_00,
      payslips: [
        {
          staffId: payroll.staff.staffId,
          grossPaise: 30_000_00,
          otPayPaise: 0,
          unpaidLeaveDeductionPaise: 2_000_00,
          advanceDeductionPaise: 2_000_00,
          adjustmentsPaise: 0,
          netPaise: 26_000_00,
          advanceBalancePaise: 3_000_00,
        },
      ],
    });
  });

  it('does not change an advance balance', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance().expect(201);

    await payroll.getRun('2026-09');

    expect(await payroll.getLedger()).toMatchObject({ balancePaise: 5_000_00 });
  });

  it('does not recover an advance dated after the period', async () => {
    const payroll = await createPayrollFixture(server);
    await payroll.postAdvance({ date: '2026-10-01' }).expect(201);

    expect(await payroll.getRun('2026-09')).toMatchObject({ totalNetPaise: 30_000_00 });
  });

  it('follows payCycleDay', async () => {
    const payroll = await createPayrollFixture(server, {
      business: { payCycleDay: 7 },
      absentDates: ['2026-09-05', '2026-10-06'],
    });

    expect(await payroll.getRun('2026-09')).toMatchObject({
      period: { from: '2026-09-07', to: '2026-10-06' },
      totalNetPaise: 29_000_00,
    });
  });

  it('lists everyone employed in the period, and not the owner', async () => {
    const { owner, getRun } = await createPayrollFixture(server, { name: 'Active' });
    await createStaff(server, owner, { name: 'Invited', status: 'invited' });
    await createStaff(server, owner, {
      name: 'Left during',
      status: 'inactive',
      endDate: '2026-09-01',
    });
    await createStaff(server, owner, {
      name: 'Left before',
      status: 'inactive',
      endDate: '2026-08-31',
    });
    await createStaff(server, owner, { name: 'Joined after', joinDate: '2026-10-01' });

    const { payslips } = await getRun('2026-09');

    expect(payslips.map((payslip) => payslip.staffName)).toEqual([
      'Active',
      'Invited',
      'Left during',
    ]);
  });

  it('pays a leaver up to the end date', async () => {
    const payroll = await createPayrollFixture(server, {
      status: 'inactive',
      endDate: '2026-09-10',
    });

    expect(await payroll.getRun('2026-09')).toMatchObject({ totalNetPaise: 10_000_00 });
  });

  it('applies a raise to ₹36,000 from its date', async () => {
    const { putRaise, getRun } = await createPayrollFixture(server);

    await putRaise('2026-09-16').expect(200);

    expect(await getRun('2026-09')).toMatchObject({ totalNetPaise: 33_000_00 });
  });

  it('totals monthly, daily and hourly staff', async () => {
    const { owner, getRun } = await createPayrollFixture(server);
    for (const pay of [
      { payType: 'daily', ratePaise: 600_00 },
      { payType: 'hourly', ratePaise: 100_00 },
    ]) {
      const staff = await createStaff(server, owner, { pay });
      await insertWorkedDays(server, staff, { from: '2026-09-01', to: '2026-09-02' });
    }

    expect(await getRun('2026-09')).toMatchObject({ totalNetPaise: 33_000_00 });
  });

  it.each([
    [false, 21_000_00],
    [true, 30_000_00],
  ])(
    'totals a running period with includeRemainingDays=%s as %i paise',
    async (includeRemainingDays, totalNetPaise) => {
      const payroll = await createPayrollFixture(server, MID_SEPTEMBER);

      const run = await payroll.getRun('2026-09', { includeRemainingDays });

      expect(run).toMatchObject({ totalNetPaise, hasRemainingDays: true });
    },
  );

  it("gives each day's class and amount for one person", async () => {
    const payroll = await createPayrollFixture(server, { absentDates: ['2026-09-05'] });

    const { days } = await payroll.getPayslip('2026-09');

    expect(days.slice(3, 6)).toMatchObject([
      { date: '2026-09-04', class: 'full', grossPaise: 1_000_00 },
      { date: '2026-09-05', class: 'absent', grossPaise: 0 },
      { date: '2026-09-06', class: 'off', grossPaise: 1_000_00 },
    ]);
  });

  it('refuses month 13 with a field error', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.client
      .get(`/outlets/${owner.outletId}/payroll-runs/2026-13`)
      .expect(400);

    expect(body.error.fieldErrors).toEqual({ month: 'invalid_date' });
  });
});

describe('warnings', () => {
  it('has none for a clean month', async () => {
    const payroll = await createPayrollFixture(server);

    expect(await payroll.getRun('2026-09')).toMatchObject({ warnings: [] });
  });

  it('counts a missing check-out and a rejected scan as open reviews', async () => {
    const { staff, getRun } = await createPayrollFixture(server, { lastWorkedDate: '2026-09-28' });
    const checkInAt = new Date('2026-09-29T09:00:00+05:30');
    const rejectedAt = new Date('2026-09-30T09:00:00+05:30');
    await insertRow(server, 'attendanceDays', {
      staffId: staff.staffId,
      date: '2026-09-29',
      firstIn: checkInAt,
      openIn: checkInAt,
      workedMin: 0,
      gapMin: 0,
    });
    await insertRow(
      server,
      'punches',
      buildPunchRow({
        staffId: staff.staffId,
        at: rejectedAt,
        status: 'rejected',
        reason: 'moved',
      }),
    );

    const { warnings } = await getRun('2026-09');

    expect(warnings).toEqual([
      { kind: 'open_reviews', itemCount: 2, staffCount: 1, staffNames: ['Ravi Kumar'] },
    ]);
  });

  it('counts pending leave that overlaps the period', async () => {
    const { staff, getRun } = await createPayrollFixture(server);
    await insertUnpaidLeave(server, staff, {
      fromDate: '2026-09-30',
      toDate: '2026-10-02',
      status: 'pending',
    });

    expect(await getRun('2026-09')).toMatchObject({
      warnings: [{ kind: 'pending_leave', itemCount: 1 }],
    });
  });

  it('counts the scheduled days before a person was added', async () => {
    const { owner, getRun } = await createPayrollFixture(server);
    await createStaff(server, owner, { createdAt: new Date('2026-09-08T01:00:00+05:30') });

    expect(await getRun('2026-09')).toMatchObject({
      warnings: [{ kind: 'days_before_added', itemCount: 6 }],
    });
  });
});

describe('earnings', () => {
  it('shows a person what the current period has earned so far, before advances', async () => {
    const { staff, staffPath, postAdvance } = await createPayrollFixture(server, MID_SEPTEMBER);
    await postAdvance().expect(201);

    const { body } = await staff.client.get(`${staffPath}/earnings`).expect(200);

    expect(body).toMatchObject({ month: '2026-09', earnedPaise: 21_000_00 });
  });
});

describe('access', () => {
  const ROUTES = [
    ['get', '/outlets/:outletId/payroll-months'],
    ['get', '/outlets/:outletId/payroll-runs/2026-09'],
    ['post', '/outlets/:outletId/payroll-runs/2026-09/finalise'],
    ['get', '/staff/:staffId/earnings'],
    ['get', '/staff/:staffId/payroll/2026-09'],
    ['post', '/staff/:staffId/payroll/2026-09/adjustments'],
    ['delete', `/staff/:staffId/payroll/2026-09/adjustments/00000000-0000-4000-8000-000000000000`],
    ['put', '/staff/:staffId/payroll/2026-09/advance-recovery'],
    ['put', '/staff/:staffId/payroll/2026-09/dismissed-difference'],
  ];

  function buildPath(route, { outletId, staffId }) {
    return route.replace(':outletId', outletId).replace(':staffId', staffId);
  }

  it.each(ROUTES)("answers %s %s with 403 for the outlet's manager", async (method, route) => {
    const staff = await createStaff(server, await createOwner(server));
    const manager = await createStaff(server, staff, { role: 'manager' });

    await manager.client[method](buildPath(route, staff)).expect(403);
  });

  it.each(ROUTES)('answers %s %s with 404 for another owner', async (method, route) => {
    const staff = await createStaff(server, await createOwner(server));
    const otherOwner = await createOwner(server);

    await otherOwner.client[method](buildPath(route, staff)).expect(404);
  });
});
