import { randomUUID } from 'node:crypto';

import { createCheckpoint, createOwner, createStaff, OUTLET_POSITION } from './builders';

/** Converts `YYYY-MM-DD HH:mm[:ss]` in Indian Standard Time, or a time on 2026-09-22, to ISO. */
export function toIsoInstant(time) {
  const dateTime = time.includes(' ') ? time : `2026-09-22 ${time}`;
  return new Date(`${dateTime.replace(' ', 'T')}+05:30`).toISOString();
}

/** Creates an owner whose outlet has one checkpoint and one staff member. */
export async function createWorkplace(server, { schedule, staff: staffOptions } = {}) {
  const owner = await createOwner(server, { outlet: { schedule } });
  const staff = await createStaff(server, owner, staffOptions);
  const checkpoint = await createCheckpoint(server, owner);
  return { owner, staff, checkpoint };
}

export function buildPunch({ staff, checkpoint }, time, overrides = {}) {
  return {
    id: randomUUID(),
    staffId: staff.staffId,
    ...checkpoint,
    at: toIsoInstant(time),
    ...OUTLET_POSITION,
    accuracyM: 10,
    ...overrides,
  };
}

/** Sends `punches` at the server's current time and returns the results. */
export async function syncPunches(server, staff, punches) {
  const body = { sentAt: server.clock.now().toISOString(), punches };
  const response = await staff.client.post('/punches/sync', body).expect(200);
  return response.body.results;
}

/** Moves the clock to `time`, scans online and returns the result. */
export async function scanCheckpoint(server, workplace, time, overrides = {}) {
  server.clock.setTime(toIsoInstant(time));
  const [result] = await syncPunches(server, workplace.staff, [
    buildPunch(workplace, time, overrides),
  ]);
  return result;
}

export async function listAttendanceDays(staff, from, to) {
  const path = `/staff/${staff.staffId}/attendance`;
  const response = await staff.client.get(path, { from, to }).expect(200);
  return response.body.days;
}

export async function getAttendanceDay(staff, date = '2026-09-22') {
  const [day] = await listAttendanceDays(staff, date, date);
  return day;
}
