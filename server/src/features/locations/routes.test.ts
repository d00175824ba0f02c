import { describe, expect, it } from 'vitest';

import {
  createOutlet,
  createOwner,
  createStaff,
  getAttendanceDay,
  startTestServer,
  toIsoInstant,
} from '../../../test';
import { buildPing, createFieldWorkplace, syncPings, syncPingsAt } from './test/builders';

const server = await startTestServer();

function toMs(time) {
  return Date.parse(toIsoInstant(time));
}

async function listEntries(owner) {
  const response = await owner.client.get(`/outlets/${owner.outletId}/field-staff`).expect(200);
  return response.body.entries;
}

async function getTrail({ owner, staff }, date = '2026-09-22') {
  const response = await owner.client.get(`/staff/${staff.staffId}/trails/${date}`).expect(200);
  return response.body;
}

describe("an outlet's field staff", () => {
  it('have their latest ping, whatever order the pings arrived in', async () => {
    const { owner, staff } = await createFieldWorkplace(server);
    await syncPings(staff, [buildPing(staff, '09:20', { lat: 22.76 })]);
    await syncPingsAt(staff, ['09:10']);

    expect(await listEntries(owner)).toEqual([
      {
        staffId: staff.staffId,
        name: 'Ravi Kumar',
        date: '2026-09-22',
        isCheckedIn: true,
        trackingStatus: null,
        latestPing: {
          atMs: toMs('09:20'),
          lat: 22.76,
          lng: 75.8937,
          accuracyM: 10,
          source: 'tracker',
        },
      },
    ]);
  });

  it('exclude other staff, other outlets and deactivated people', async () => {
    const owner = await createOwner(server);
    await createStaff(server, owner);
    await createStaff(server, await createOutlet(server, owner), { isField: true });
    await createStaff(server, owner, { isField: true, status: 'inactive', endDate: '2026-09-01' });

    expect(await listEntries(owner)).toEqual([]);
  });

  it('have the status that their phone reported last', async () => {
    const { owner, staff } = await createFieldWorkplace(server);

    for (const status of ['enabled', 'permission_denied']) {
      await staff.client.put(`/staff/${staff.staffId}/tracking-status`, { status }).expect(204);
    }

    expect(await listEntries(owner)).toMatchObject([{ trackingStatus: 'permission_denied' }]);
  });

  it('have no services_off status after check-out', async () => {
    const { owner, staff } = await createFieldWorkplace(server, ['09:00', '18:00']);

    await staff.client
      .put(`/staff/${staff.staffId}/tracking-status`, { status: 'services_off' })
      .expect(204);

    expect(await listEntries(owner)).toMatchObject([{ trackingStatus: null }]);
  });
});

describe("a day's trail", () => {
  it('has its distance and gaps', async () => {
    const workplace = await createFieldWorkplace(server, ['09:00', '10:00']);
    await syncPings(workplace.staff, [buildPing(workplace.staff, '09:10', { lat: 22.7633 })]);

    expect(await getTrail(workplace)).toMatchObject({
      distanceM: 2224,
      pingCount: 3,
      gaps: [{ startMs: toMs('09:10'), endMs: toMs('10:00') }],
    });
  });

  it('holds a night shift under the date on which it started', async () => {
    const workplace = await createFieldWorkplace(server, ['2026-09-21 22:00', '06:00'], {
      schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
    });
    await syncPingsAt(workplace.staff, ['03:00']);

    expect(await getTrail(workplace, '2026-09-21')).toMatchObject({ pingCount: 3 });
  });

  it('is empty for a day with no ping', async () => {
    const workplace = await createFieldWorkplace(server);

    expect(await getTrail(workplace, '2026-09-21')).toEqual({
      date: '2026-09-21',
      points: [],
      gaps: [],
      distanceM: 0,
      pingCount: 0,
    });
  });

  it('leaves a day full that is one long gap', async () => {
    const { staff } = await createFieldWorkplace(server, ['09:00', '18:00']);

    expect(await getAttendanceDay(staff)).toMatchObject({ class: 'full', flags: [] });
  });
});

describe('access', () => {
  it.each([
    ['a manager of the outlet', 200, (owner) => createStaff(server, owner, { role: 'manager' })],
    ['a colleague', 403, (owner) => createStaff(server, owner, { isField: true })],
    [
      'a manager of another outlet',
      403,
      async (owner) => createStaff(server, await createOutlet(server, owner), { role: 'manager' }),
    ],
    ["another business's owner", 404, () => createOwner(server)],
  ])('answers the reads of %s with %i', async (_case, expectedStatus, createReader) => {
    const { owner, staff } = await createFieldWorkplace(server);
    const { client } = await createReader(owner);

    const listResponse = await client.get(`/outlets/${owner.outletId}/field-staff`);
    const trailResponse = await client.get(`/staff/${staff.staffId}/trails/2026-09-22`);

    expect([listResponse.status, trailResponse.status]).toEqual([expectedStatus, expectedStatus]);
  });

  it("refuses a status for another person's phone", async () => {
    const { owner, staff } = await createFieldWorkplace(server);

    const response = await owner.client.put(`/staff/${staff.staffId}/tracking-status`, {
      status: 'enabled',
    });

    expect(response.status).toBe(403);
  });
});
