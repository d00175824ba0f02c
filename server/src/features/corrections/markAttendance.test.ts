import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createStaff,
  createWorkplace,
  getAttendanceDay,
  insertRow,
  listAttendanceDays,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

const MONDAY = '2026-09-21';

function markDay(supervisor, marks) {
  return supervisor.client.post(`/outlets/${supervisor.outletId}/attendance-marks`, {
    date: MONDAY,
    marks,
  });
}

function markRange({ owner, staff }, from, to) {
  return owner.client.post(`/staff/${staff.staffId}/attendance-marks`, { from, to, class: 'full' });
}

describe('many people for one day', () => {
  it('sets each class, also for someone who has never signed in', async () => {
    const { owner, staff } = await createWorkplace(server);
    const cook = await createStaff(server, owner, {
      name: 'Kamla Bai',
      phone: null,
      status: 'invited',
    });

    await markDay(owner, [
      { staffId: staff.staffId, class: 'half' },
      { staffId: cook.staffId, class: 'full' },
    ]).expect(204);

    const response = await owner.client.get(`/outlets/${owner.outletId}/attendance/${MONDAY}`);
    expect(response.body.entries).toMatchObject([
      { name: 'Kamla Bai', class: 'full' },
      { name: 'Ravi Kumar', class: 'half' },
    ]);
  });

  it('offers a day off in place of an absence on a weekly off', async () => {
    const { owner } = await createWorkplace(server);

    const response = await owner.client.get(`/outlets/${owner.outletId}/attendance/2026-09-20`);

    expect(response.body.entries).toMatchObject([{ unworkedClass: 'off' }]);
  });

  it("stores nothing if one mark is for another business's staff", async () => {
    const { owner, staff } = await createWorkplace(server);
    const otherWorkplace = await createWorkplace(server);

    await markDay(owner, [
      { staffId: staff.staffId, class: 'full' },
      { staffId: otherWorkplace.staff.staffId, class: 'full' },
    ]).expect(403);

    expect((await getAttendanceDay(staff, MONDAY)).class).toBe('absent');
  });

  it('does not let a manager mark themselves', async () => {
    const { staff: manager } = await createWorkplace(server, { staff: { role: 'manager' } });

    const response = await markDay(manager, [{ staffId: manager.staffId, class: 'full' }]);

    expect(response.status).toBe(403);
  });

  it('refuses two marks for one person', async () => {
    const { owner, staff } = await createWorkplace(server);
    const mark = { staffId: staff.staffId, class: 'full' };

    const response = await markDay(owner, [mark, mark]).expect(400);

    expect(response.body.error.fieldErrors).toEqual({ marks: 'invalid' });
  });
});

describe('one person for a date range', () => {
  it('skips weekly offs, holidays and approved leave', async () => {
    const workplace = await createWorkplace(server);
    const { businessId, staffId } = workplace.staff;
    await insertRow(server, 'holidays', { businessId, date: '2026-09-17', name: 'Festival' });
    const leaveType = await insertRow(server, 'leaveTypes', {
      businessId,
      name: 'casual',
      paid: false,
    });
    await workplace.owner.client.post('/leave-requests', {
      id: randomUUID(),
      staffId,
      leaveTypeId: leaveType.id,
      from: '2026-09-18',
      to: '2026-09-18',
    });

    await markRange(workplace, '2026-09-16', MONDAY).expect(200, { dayCount: 3 });

    const days = await listAttendanceDays(workplace.staff, '2026-09-16', MONDAY);
    expect(days.map((day) => day.class)).toEqual(['full', 'off', 'leave', 'full', 'off', 'full']);
  });

  it('refuses a range that ends in the future', async () => {
    const response = await markRange(await createWorkplace(server), MONDAY, '2026-09-23');

    expect(response.body.error.fieldErrors).toEqual({ to: 'date_in_future' });
  });
});
