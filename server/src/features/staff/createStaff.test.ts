import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOutlet,
  createOwner,
  createStaff,
  generatePhone,
  startTestServer,
} from '../../../test';
import { insertStaff } from './insertStaff';
import { addStaff, NEW_STAFF } from './test/builders';

const server = await startTestServer();

describe('POST /outlets/:outletId/staff', () => {
  it('creates an invited record from a name and pay', async () => {
    const owner = await createOwner(server);

    expect(await addStaff(owner)).toEqual({
      id: expect.any(String),
      businessId: owner.businessId,
      outletId: owner.outletId,
      outletName: 'Vijay Nagar',
      userId: null,
      name: 'Pooja Verma',
      phone: null,
      email: null,
      role: 'staff',
      isField: false,
      payType: 'monthly',
      ratePaise: 18_000_00,
      otRatePerHourPaise: 0,
      joinDate: '2026-09-22',
      endDate: null,
      status: 'invited',
      hasPayslips: false,
      inviteCode: expect.stringMatching(/^[2-9A-HJ-NP-Z]{6}$/),
      inviteExpiresAt: '2026-09-29T03:30:00.000Z',
    });
  });

  it("defaults joinDate to the date in the business's time zone", async () => {
    const owner = await createOwner(server);
    server.clock.setTime('2026-09-23T00:30:00+05:30');

    expect(await addStaff(owner)).toMatchObject({ joinDate: '2026-09-23' });
  });

  it('stores the optional fields', async () => {
    const owner = await createOwner(server);
    const fields = {
      phone: '+919876543210',
      email: 'pooja@example.com',
      isField: true,
      joinDate: '2026-10-01',
      otRatePerHourPaise: 50_00,
    };

    expect(await addStaff(owner, fields)).toMatchObject(fields);
  });

  it('ignores a role in the request', async () => {
    const owner = await createOwner(server);

    expect(await addStaff(owner, { role: 'manager' })).toMatchObject({ role: 'staff' });
  });

  it('returns the stored record for a repeated id', async () => {
    const owner = await createOwner(server);
    const fields = { id: randomUUID(), phone: generatePhone() };

    const first = await addStaff(owner, fields);

    expect(await addStaff(owner, fields)).toEqual(first);
  });

  it("refuses the id of another business's record", async () => {
    const owner = await createOwner(server);
    const { id } = await addStaff(await createOwner(server));

    const { body } = await owner.client
      .post(`/outlets/${owner.outletId}/staff`, { ...NEW_STAFF, id })
      .expect(400);

    expect(body.error.fieldErrors).toEqual({ id: 'already_used' });
  });

  it("refuses a colleague's phone number in another format", async () => {
    const owner = await createOwner(server);
    await addStaff(owner, { phone: '+91 98765-43210' });

    const { body } = await owner.client
      .post(`/outlets/${owner.outletId}/staff`, { ...NEW_STAFF, phone: '09876543210' })
      .expect(400);

    expect(body.error.fieldErrors).toEqual({ phone: 'already_used' });
  });

  it('lets a manager add staff to their outlet', async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

    expect(await addStaff(manager)).toMatchObject({ outletId: manager.outletId });
  });

  it('refuses a manager of another outlet', async () => {
    const owner = await createOwner(server);
    const manager = await createStaff(server, await createOutlet(server, owner), {
      role: 'manager',
    });

    await manager.client.post(`/outlets/${owner.outletId}/staff`, NEW_STAFF).expect(403);
  });

  it("publishes a staff change to the outlet's manager", async () => {
    const owner = await createOwner(server);
    const manager = await createStaff(server, owner, { role: 'manager' });
    const { changes } = await connectSocket(server, manager.token);

    await addStaff(owner);

    await expect.poll(() => changes.map(({ topic }) => topic)).toContain('staff');
  });
});

describe('insertStaff', () => {
  function buildBatch({ businessId, outletId }, phones) {
    const records = phones.map((phone) => ({
      ...NEW_STAFF,
      otRatePerHourPaise: 0,
      joinDate: '2026-09-01',
      outletId,
      phone,
    }));
    return { businessId, records, now: server.clock.now() };
  }

  it('inserts 5,000 records', async () => {
    const batch = buildBatch(
      await createOwner(server),
      Array.from({ length: 5000 }, generatePhone),
    );

    expect(await insertStaff(server.db, batch)).toHaveLength(5000);
  });

  it('inserts nothing if two records have one phone number', async () => {
    const owner = await createOwner(server);
    const batch = buildBatch(owner, ['+919876543211', '+919876543210', '+919876543210']);

    await expect(insertStaff(server.db, batch)).rejects.toThrow('Invalid input: phone');

    const { body } = await owner.client.get(`/businesses/${owner.businessId}/staff`);
    expect(body.staff).toEqual([]);
  });
});
