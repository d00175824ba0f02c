import { randomUUID } from 'node:crypto';

import { formatTimeOfDay } from '@dinbahi/domain/time';

import { createWorkplace, OUTLET_POSITION, scanCheckpoint, toIsoInstant } from '../../../../test';

/** Creates a field staff member who has scanned at `scanTimes`, and moves the clock to 23:00. */
export async function createFieldWorkplace(server, scanTimes = ['09:00'], options = {}) {
  const workplace = await createWorkplace(server, { staff: { isField: true }, ...options });
  for (const time of scanTimes) {
    await scanCheckpoint(server, workplace, time);
  }

  server.clock.setTime(toIsoInstant('23:00'));
  return workplace;
}

export function buildPing({ staffId }, time, overrides = {}) {
  const at = toIsoInstant(time);
  return { id: randomUUID(), staffId, at, ...OUTLET_POSITION, accuracyM: 10, ...overrides };
}

export async function syncPings(staff, pings) {
  const response = await staff.client.post('/location-pings/sync', { pings }).expect(200);
  return response.body;
}

export function syncPingsAt(staff, times) {
  return syncPings(
    staff,
    times.map((time) => buildPing(staff, time)),
  );
}

/** Reads the table itself, because a trail would hide a ping that is stored outside working time. */
export async function listStoredTimes(server, { staffId }, source = 'tracker') {
  const rows = await server.db
    .selectFrom('locationPings')
    .select('at')
    .where('staffId', '=', staffId)
    .where('source', '=', source)
    .orderBy('at')
    .execute();

  return rows.map(({ at }) => formatTimeOfDay(at.getTime(), 'Asia/Kolkata'));
}
