import { expect, it } from 'vitest';

import {
  createOutlet,
  createWorkplace,
  getAttendanceDay,
  insertRow,
  listAttendanceDays,
  scanCheckpoint,
  startTestServer,
  toIsoInstant,
} from '../../../test';

const server = await startTestServer();

async function listDates(staff) {
  const days = await listAttendanceDays(staff, '2026-09-18', '2026-09-30');
  return days.map(({ date }) => date);
}

it('returns the days from the join date to today', async () => {
  const { staff } = await createWorkplace(server, { staff: { joinDate: '2026-09-20' } });

  expect(await listDates(staff)).toEqual(['2026-09-20', '2026-09-21', '2026-09-22']);
});

it('leaves out the days after the end date', async () => {
  const { staff } = await createWorkplace(server, { staff: { endDate: '2026-09-19' } });

  expect(await listDates(staff)).toEqual(['2026-09-18', '2026-09-19']);
});

it("returns no days for the owner's own record", async () => {
  const { owner } = await createWorkplace(server);

  expect(await listDates(owner)).toEqual([]);
});

it('turns an open in into a flagged half day at midnight, with no job', async () => {
  const workplace = await createWorkplace(server);
  await scanCheckpoint(server, workplace, '09:00');

  server.clock.setTime(toIsoInstant('2026-09-23 00:00'));

  expect(await getAttendanceDay(workplace.staff)).toMatchObject({
    class: 'half',
    flags: ['missing_check_out'],
  });
});

it("lists a day's valid and rejected punches in time order", async () => {
  const workplace = await createWorkplace(server);

  await scanCheckpoint(server, workplace, '09:00');
  await scanCheckpoint(server, workplace, '17:58', { isMocked: true });
  await scanCheckpoint(server, workplace, '18:00');

  expect((await getAttendanceDay(workplace.staff)).punches).toMatchObject([
    { kind: 'in' },
    { reason: 'mock_location' },
    { kind: 'out' },
  ]);
});

it("applies the holidays of the business and of the person's own outlet", async () => {
  const { owner, staff } = await createWorkplace(server);
  const otherOutlet = await createOutlet(server, owner);
  const holiday = { businessId: owner.businessId, name: 'Festival' };
  await insertRow(server, 'holidays', { ...holiday, date: '2026-09-14', outletId: null });
  await insertRow(server, 'holidays', { ...holiday, date: '2026-09-15', outletId: owner.outletId });
  await insertRow(server, 'holidays', { ...holiday, date: '2026-09-16', ...otherOutlet });

  const days = await listAttendanceDays(staff, '2026-09-14', '2026-09-16');

  expect(days.map((day) => day.class)).toEqual(['off', 'off', 'absent']);
});

it('names the field of a reversed range', async () => {
  const { staff } = await createWorkplace(server);
  const range = { from: '2026-09-22', to: '2026-09-01' };

  const response = await staff.client.get(`/staff/${staff.staffId}/attendance`, range).expect(400);

  expect(response.body.error.fieldErrors).toEqual({ to: 'date_before_start' });
});
