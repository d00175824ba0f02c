import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildPunch,
  createStaff,
  createWorkplace,
  insertRow,
  scanCheckpoint,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';

const server = await startTestServer();

const MONDAY = '2026-09-21';

async function listReviews(supervisor, query = '') {
  const response = await supervisor.client
    .get(`/outlets/${supervisor.outletId}/reviews${query}`)
    .expect(200);
  return response.body.reviews;
}

async function createMissingCheckOut(staffOptions) {
  const workplace = await createWorkplace(server, { staff: staffOptions });
  await scanCheckpoint(server, workplace, `${MONDAY} 09:05`);
  server.clock.setTime(toIsoInstant('09:00'));
  return { ...workplace, dayPath: `/staff/${workplace.staff.staffId}/attendance/${MONDAY}` };
}

function getTodayPath({ staff }) {
  return `/staff/${staff.staffId}/attendance/2026-09-22`;
}

function correctToday(workplace, change) {
  return workplace.owner.client
    .put(`${getTodayPath(workplace)}/correction`, { ...change, reason: 'Checked' })
    .expect(200);
}

/** Scans at the server's 09:00 with a phone whose clock shows `phoneTime`. */
async function scanWithWrongClock(workplace, phoneTime) {
  const punch = buildPunch(workplace, phoneTime);
  await workplace.staff.client.post('/punches/sync', { sentAt: punch.at, punches: [punch] });
}

describe('the review list', () => {
  it("proposes the shift's end for a missing check-out", async () => {
    const { owner } = await createMissingCheckOut();

    expect(await listReviews(owner)).toMatchObject([
      {
        staffName: 'Ravi Kumar',
        date: MONDAY,
        class: 'half',
        flags: ['missing_check_out'],
        suggestedTimes: { inTime: '09:05', outTime: '18:00' },
      },
    ]);
  });

  it('leaves out a night worker who is still checked in after midnight', async () => {
    const workplace = await createWorkplace(server, {
      schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
    });
    await scanCheckpoint(server, workplace, `${MONDAY} 22:00`);
    server.clock.setTime(toIsoInstant('03:00'));

    expect(await listReviews(workplace.owner)).toEqual([]);
  });

  it("proposes a rejected scan's time", async () => {
    const workplace = await createWorkplace(server);
    await scanCheckpoint(server, workplace, '09:00');

    await scanCheckpoint(server, workplace, '18:30', { lat: 23 });

    expect(await listReviews(workplace.owner)).toMatchObject([
      { rejectionReasons: ['moved'], suggestedTimes: { inTime: '09:00', outTime: '18:30' } },
    ]);
  });

  it('offers the corrected time of a scan from a slow clock', async () => {
    const workplace = await createWorkplace(server);

    await scanWithWrongClock(workplace, '08:20');

    expect(await listReviews(workplace.owner)).toMatchObject([
      {
        flags: ['clock_skew'],
        clockErrors: [{ phoneTime: '08:20', actualTime: '09:00' }],
        suggestedFix: { inTime: '09:00', outTime: '18:00' },
      },
    ]);
  });

  it('lists a scan from a clock that is years behind on the day that it was taken', async () => {
    const workplace = await createWorkplace(server);

    await scanWithWrongClock(workplace, '2020-01-01 00:10');

    expect(await listReviews(workplace.owner)).toMatchObject([
      {
        date: '2026-09-22',
        rejectionReasons: ['timestamp_expired'],
        suggestedTimes: { inTime: '09:00' },
      },
    ]);
  });

  it('lists both days when a wrong clock puts a scan on the day before', async () => {
    const workplace = await createWorkplace(server);

    await scanWithWrongClock(workplace, `${MONDAY} 21:00`);

    expect(await listReviews(workplace.owner)).toMatchObject([
      { date: '2026-09-22', suggestedFix: { inTime: '09:00', outTime: '18:00' } },
      { date: MONDAY, suggestedFix: { class: 'absent' } },
    ]);
  });

  it('names the colleague when one phone scans for two people', async () => {
    const workplace = await createWorkplace(server);
    const colleague = await createStaff(server, workplace.owner, { name: 'Arif Sheikh' });
    const phone = { installationId: randomUUID() };

    await scanCheckpoint(server, workplace, '09:00', phone);
    await scanCheckpoint(server, { ...workplace, staff: colleague }, '09:03', phone);

    expect(await listReviews(workplace.owner)).toMatchObject([
      { staffName: 'Arif Sheikh', flags: ['shared_device'], sharedDeviceNames: ['Ravi Kumar'] },
    ]);
  });

  it('does not flag a phone that scans in two businesses', async () => {
    const workplace = await createWorkplace(server);
    const phone = { installationId: randomUUID() };

    await scanCheckpoint(server, await createWorkplace(server), '09:00', phone);
    await scanCheckpoint(server, workplace, '09:30', phone);

    expect(await listReviews(workplace.owner)).toEqual([]);
  });

  it('lists work during leave', async () => {
    const workplace = await createWorkplace(server);
    const { businessId, staffId } = workplace.staff;
    const leaveType = await insertRow(server, 'leaveTypes', {
      businessId,
      name: 'casual',
      paid: false,
    });
    await workplace.owner.client.post('/leave-requests', {
      id: randomUUID(),
      staffId,
      leaveTypeId: leaveType.id,
      from: '2026-09-22',
      to: '2026-09-22',
    });

    await scanCheckpoint(server, workplace, '09:00');
    await scanCheckpoint(server, workplace, '12:00');

    expect(await listReviews(workplace.owner)).toMatchObject([{ flags: ['worked_on_leave'] }]);
  });

  it('lists the days of an old pay period when its month is given', async () => {
    const { owner } = await createMissingCheckOut();
    server.clock.setTime(toIsoInstant('2026-12-01 09:00'));

    expect(await listReviews(owner, '?month=2026-09')).toMatchObject([{ date: MONDAY }]);
  });

  it("leaves a manager's own days to the owner", async () => {
    const { staff: manager } = await createMissingCheckOut({ role: 'manager' });

    expect(await listReviews(manager)).toEqual([]);
  });
});

describe('deciding a review', () => {
  it('closes it with a correction', async () => {
    const { owner, dayPath } = await createMissingCheckOut();

    await owner.client.put(`${dayPath}/correction`, { class: 'full', reason: 'Was here' });

    expect(await listReviews(owner)).toEqual([]);
  });

  it('closes it with a dismissal', async () => {
    const { owner, dayPath } = await createMissingCheckOut();

    await owner.client.post(`${dayPath}/dismiss-review`).expect(204);

    expect(await listReviews(owner)).toEqual([]);
  });

  it('opens a dismissed day again for a new cause', async () => {
    const workplace = await createMissingCheckOut();
    await workplace.owner.client.post(`${workplace.dayPath}/dismiss-review`);

    await syncPunches(server, workplace.staff, [
      buildPunch(workplace, `${MONDAY} 18:00`, { lat: 23 }),
    ]);

    expect(await listReviews(workplace.owner)).toMatchObject([
      { flags: [], rejectionReasons: ['moved'] },
    ]);
  });

  it('opens a dismissed day again for another scan rejected for the same reason', async () => {
    const workplace = await createWorkplace(server);
    await scanCheckpoint(server, workplace, '09:00', { lat: 23 });
    await workplace.owner.client.post(`${getTodayPath(workplace)}/dismiss-review`).expect(204);

    await scanCheckpoint(server, workplace, '18:10', { lat: 23 });

    expect(await listReviews(workplace.owner)).toMatchObject([
      { suggestedFix: { inTime: '09:00', outTime: '18:10' } },
    ]);
  });

  it("removes it from the payroll draft's warnings", async () => {
    const { owner, dayPath } = await createMissingCheckOut();

    await owner.client.post(`${dayPath}/dismiss-review`);

    const response = await owner.client.get(`/outlets/${owner.outletId}/payroll-runs/2026-09`);
    expect(response.body.warnings).toEqual([]);
  });
});

describe('a scan after a correction', () => {
  const SHIFT_TIMES = { inTime: '09:00', outTime: '18:00' };

  it.each([
    [{ class: 'absent' }, '10:30', [{ inTime: '10:30', outTime: '18:00' }]],
    [SHIFT_TIMES, '20:00', [{ inTime: '09:00', outTime: '20:00' }]],
    [SHIFT_TIMES, '18:05', []],
    [{ class: 'full' }, '18:05', []],
  ])('to %j at %s offers the fixes %j', async (change, scanTime, expectedFixes) => {
    const workplace = await createWorkplace(server);
    await correctToday(workplace, change);

    await scanCheckpoint(server, workplace, scanTime);

    const reviews = await listReviews(workplace.owner);
    expect(reviews.map((review) => review.suggestedFix)).toMatchObject(expectedFixes);
  });

  it.each([
    ['absent', '18:00', '22:00'],
    ['full', '20:00', '22:00'],
    ['absent', '18:00', '2026-09-25 09:00'],
  ])(
    'to %s lists offline scans of 09:00–%s that sync at %s',
    async (dayClass, outTime, syncTime) => {
      const workplace = await createWorkplace(server);
      const punches = ['09:00', outTime].map((time) => buildPunch(workplace, time));
      server.clock.setTime(toIsoInstant('21:00'));
      await correctToday(workplace, { class: dayClass });

      server.clock.setTime(toIsoInstant(syncTime));
      await syncPunches(server, workplace.staff, punches);

      expect(await listReviews(workplace.owner)).toMatchObject([
        { date: '2026-09-22', suggestedFix: { inTime: '09:00', outTime } },
      ]);
    },
  );

  it('leaves the list with the next correction', async () => {
    const workplace = await createWorkplace(server);
    await correctToday(workplace, { class: 'absent' });
    await scanCheckpoint(server, workplace, '10:30');

    await correctToday(workplace, { class: 'half' });

    expect(await listReviews(workplace.owner)).toEqual([]);
  });
});

it("counts each day with a pending request once in the payroll draft's warning", async () => {
  const { owner, staff } = await createMissingCheckOut();
  const request = { staffId: staff.staffId, inTime: '09:00', outTime: '18:00' };

  await staff.client.post('/correction-requests', { ...request, id: randomUUID(), date: MONDAY });
  await staff.client.post('/correction-requests', {
    ...request,
    id: randomUUID(),
    date: '2026-09-18',
  });

  const response = await owner.client.get(`/outlets/${owner.outletId}/payroll-runs/2026-09`);
  expect(response.body.warnings).toMatchObject([{ kind: 'open_reviews', itemCount: 2 }]);
});
