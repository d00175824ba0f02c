import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createCheckpoint,
  createOwner,
  createStaff,
  createUser,
  insertRow,
  OUTLET_POSITION,
  signInUser,
  startTestServer,
} from '../../../test';

const server = await startTestServer();
const NEW_BUSINESS = { name: 'Sharma Sweets', ownerName: 'Kavita Sharma' };

describe('POST /businesses', () => {
  it('applies the defaults', async () => {
    const user = await createUser(server);

    const response = await user.client.post('/businesses', NEW_BUSINESS).expect(201);

    expect(response.body).toMatchObject({
      ownerId: user.userId,
      name: 'Sharma Sweets',
      currency: 'INR',
      payCycleDay: 1,
      timeZone: 'Asia/Kolkata',
      createdAt: '2026-09-22T03:30:00.000Z',
    });
  });

  it('gives the user an owner membership', async () => {
    const user = await createUser(server);

    await user.client.post('/businesses', NEW_BUSINESS);

    expect((await user.client.get('/me')).body).toMatchObject({
      user: { name: 'Kavita Sharma' },
      memberships: [{ role: 'owner', staffName: 'Kavita Sharma', outletId: null }],
    });
  });

  it('adds the six default leave types', async () => {
    const user = await createUser(server);

    const { body: business } = await user.client.post('/businesses', NEW_BUSINESS);

    const leaveTypes = await server.db
      .selectFrom('leaveTypes')
      .select(['name', 'paid', 'yearlyQuota'])
      .where('businessId', '=', business.id)
      .orderBy('name')
      .orderBy('paid')
      .execute();
    expect(leaveTypes).toEqual([
      { name: 'casual', paid: false, yearlyQuota: null },
      { name: 'casual', paid: true, yearlyQuota: 6 },
      { name: 'privilege', paid: false, yearlyQuota: null },
      { name: 'privilege', paid: true, yearlyQuota: 12 },
      { name: 'sick', paid: false, yearlyQuota: null },
      { name: 'sick', paid: true, yearlyQuota: 6 },
    ]);
  });

  it.each([
    ['name', '  ', 'required'],
    ['payCycleDay', 29, 'pay_cycle_day_out_of_range'],
    ['timeZone', 'Asia/Indore', 'invalid'],
  ])('refuses %s=%j', async (field, value, expectedCode) => {
    const user = await createUser(server);

    const response = await user.client
      .post('/businesses', { ...NEW_BUSINESS, [field]: value })
      .expect(400);

    expect(response.body.error.fieldErrors).toEqual({ [field]: expectedCode });
  });

  it('refuses a session from a shared code', async () => {
    const staff = await createStaff(server, await createOwner(server));
    const { client } = await signInUser(server, staff.userId, staff.staffId);

    const response = await client.post('/businesses', NEW_BUSINESS).expect(403);

    expect(response.body.error.code).toBe('full_session_required');
  });
});

describe('PATCH /businesses/:businessId', () => {
  it('changes only the fields that it carries', async () => {
    const owner = await createOwner(server);

    await owner.client.patch(`/businesses/${owner.businessId}`, { payCycleDay: 7 }).expect(200);

    const response = await owner.client.get(`/businesses/${owner.businessId}`);
    expect(response.body).toMatchObject({ name: 'Agrawal Namkeen', payCycleDay: 7 });
  });

  it('keeps the time zone', async () => {
    const owner = await createOwner(server);

    const response = await owner.client.patch(`/businesses/${owner.businessId}`, {
      timeZone: 'UTC',
    });

    expect(response.body.timeZone).toBe('Asia/Kolkata');
  });

  it('refuses a manager', async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

    await manager.client.patch(`/businesses/${manager.businessId}`, { name: 'Mine' }).expect(403);
  });
});

describe('DELETE /businesses/:businessId', () => {
  function deleteBusiness({ client, businessId }, confirmationName = 'Agrawal Namkeen') {
    return client.delete(`/businesses/${businessId}`, { confirmationName });
  }

  it("deletes the business's records", async () => {
    const owner = await createOwner(server);
    const { staffId } = await createStaff(server, owner);
    const { checkpointId } = await createCheckpoint(server, owner);
    const at = server.clock.now();
    await insertRow(server, 'punches', {
      id: randomUUID(),
      staffId,
      checkpointId,
      at,
      syncedAt: at,
      ...OUTLET_POSITION,
      accuracyM: 10,
      status: 'valid',
    });

    await deleteBusiness(owner).expect(204);

    const punches = server.db.selectFrom('punches').selectAll().where('staffId', '=', staffId);
    expect(await punches.execute()).toEqual([]);
  });

  it("keeps a staff member's membership of another business", async () => {
    const owner = await createOwner(server);
    const otherOwner = await createOwner(server, { business: { name: 'Verma Stores' } });
    await createStaff(server, owner, { user: otherOwner });

    await deleteBusiness(owner);

    const response = await otherOwner.client.get('/me');
    expect(response.body.memberships).toMatchObject([{ businessName: 'Verma Stores' }]);
  });

  it('ignores letter case and spacing in the confirmation', async () => {
    await deleteBusiness(await createOwner(server), 'agrawal  NAMKEEN ').expect(204);
  });

  it('refuses another name', async () => {
    const response = await deleteBusiness(await createOwner(server), 'Agrawal').expect(400);

    expect(response.body.error.code).toBe('business_name_mismatch');
  });

  it('refuses a manager', async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

    await deleteBusiness(manager).expect(403);
  });
});
