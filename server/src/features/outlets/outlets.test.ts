import { describe, expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, insertRow, startTestServer } from '../../../test';

const server = await startTestServer();
const NEW_OUTLET = {
  name: 'Palasia',
  lat: 22.72,
  lng: 75.88,
  shiftStart: '10:00',
  shiftEnd: '19:00',
};

async function listOutletNames({ client, businessId }) {
  const response = await client.get(`/businesses/${businessId}/outlets`).expect(200);
  return response.body.outlets.map((outlet) => outlet.name);
}

describe('POST /businesses/:businessId/outlets', () => {
  function postOutlet({ client, businessId }, fields = {}) {
    return client.post(`/businesses/${businessId}/outlets`, { ...NEW_OUTLET, ...fields });
  }

  it('applies the defaults', async () => {
    const response = await postOutlet(await createOwner(server)).expect(201);

    expect(response.body).toMatchObject({
      ...NEW_OUTLET,
      address: '',
      radiusM: 150,
      graceMin: 15,
      breakMin: 0,
      weeklyOff: [],
      nextSchedule: null,
      checkpointCount: 0,
    });
  });

  it.each([
    ['radiusM', 49, 'radius_out_of_range'],
    ['radiusM', 1001, 'radius_out_of_range'],
    ['lat', 91, 'too_large'],
    ['shiftStart', '9am', 'invalid_time'],
    ['shiftEnd', '10:00', 'shift_has_no_length'],
  ])('refuses %s=%j', async (field, value, expectedCode) => {
    const response = await postOutlet(await createOwner(server), { [field]: value }).expect(400);

    expect(response.body.error.fieldErrors).toEqual({ [field]: expectedCode });
  });

  it('refuses a manager', async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

    await postOutlet(manager).expect(403);
  });
});

describe('GET /businesses/:businessId/outlets', () => {
  it('lists every outlet for the owner', async () => {
    const owner = await createOwner(server);
    await createOutlet(server, owner, { name: 'Palasia', createdAt: server.clock.now() });

    expect(await listOutletNames(owner)).toEqual(['Vijay Nagar', 'Palasia']);
  });

  it('lists only their own outlet for a manager', async () => {
    const outlet = await createOutlet(server, await createOwner(server), { name: 'Palasia' });
    const manager = await createStaff(server, outlet, { role: 'manager' });

    expect(await listOutletNames(manager)).toEqual(['Palasia']);
  });
});

describe('PATCH /outlets/:outletId', () => {
  it('keeps the fields that it omits', async () => {
    const owner = await createOwner(server, {
      outlet: { radiusM: 300, schedule: { breakMin: 60 } },
    });

    const response = await owner.client.patch(`/outlets/${owner.outletId}`, { name: 'Rajwada' });

    expect(response.body).toMatchObject({
      name: 'Rajwada',
      radiusM: 300,
      breakMin: 60,
      weeklyOff: [0],
    });
  });

  it("allows the outlet's manager", async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

    await manager.client.patch(`/outlets/${manager.outletId}`, { radiusM: 200 }).expect(200);
  });

  it("refuses another outlet's manager", async () => {
    const owner = await createOwner(server);
    const manager = await createStaff(server, await createOutlet(server, owner), {
      role: 'manager',
    });

    await manager.client.patch(`/outlets/${owner.outletId}`, { radiusM: 200 }).expect(403);
  });
});

describe('DELETE /outlets/:outletId', () => {
  function assignStaff({ staffId }, { outletId }, effectiveFrom) {
    return insertRow(server, 'outletAssignments', { staffId, outletId, effectiveFrom });
  }

  it('removes an outlet that has no staff', async () => {
    const owner = await createOwner(server);

    await owner.client.delete(`/outlets/${owner.outletId}`).expect(204);

    expect(await listOutletNames(owner)).toEqual([]);
  });

  it.each(['invited', 'active', 'inactive'])('keeps an outlet with %s staff', async (status) => {
    const owner = await createOwner(server);
    await createStaff(server, owner, { status });

    const response = await owner.client.delete(`/outlets/${owner.outletId}`).expect(409);

    expect(response.body.error.code).toBe('outlet_has_staff');
    expect(await listOutletNames(owner)).toEqual(['Vijay Nagar']);
  });

  it('removes an outlet whose staff have transferred out', async () => {
    const owner = await createOwner(server);
    const staff = await createStaff(server, owner);
    await assignStaff(staff, await createOutlet(server, owner), '2026-09-22');

    await owner.client.delete(`/outlets/${owner.outletId}`).expect(204);
  });

  it('keeps the destination of a future transfer', async () => {
    const owner = await createOwner(server);
    const destination = await createOutlet(server, owner);
    await assignStaff(await createStaff(server, owner), destination, '2026-10-01');

    await owner.client.delete(`/outlets/${destination.outletId}`).expect(409);
  });
});
