import { expect, it } from 'vitest';

import { createOwner, createStaff, signInUser, startTestServer } from '../../../test';

const server = await startTestServer();

it('returns a membership with its business and outlet', async () => {
  const owner = await createOwner(server);
  const staff = await createStaff(server, owner);

  const response = await staff.client.get('/me');

  expect(response.body.memberships).toEqual([
    {
      staffId: staff.staffId,
      staffName: 'Ravi Kumar',
      role: 'staff',
      isField: false,
      businessId: owner.businessId,
      businessName: 'Agrawal Namkeen',
      timeZone: 'Asia/Kolkata',
      payCycleDay: 1,
      outletId: owner.outletId,
      outletName: 'Vijay Nagar',
    },
  ]);
});

it("renames the user's owner record but not their record as an employee", async () => {
  const user = await createOwner(server);
  await createStaff(server, await createOwner(server), { user, createdAt: server.clock.now() });

  await user.client.patch('/me', { name: 'Sunil Agrawal' });

  expect((await user.client.get('/me')).body).toMatchObject({
    user: { name: 'Sunil Agrawal' },
    memberships: [{ staffName: 'Sunil Agrawal' }, { staffName: 'Ravi Kumar' }],
  });
});

it('revokes only the session that signs out', async () => {
  const owner = await createOwner(server);
  const otherSession = await signInUser(server, owner.userId);

  await owner.client.post('/auth/sign-out');

  expect((await owner.client.get('/me')).status).toBe(401);
  expect((await otherSession.client.get('/me')).status).toBe(200);
});
