import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';
import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOwner,
  createStaff,
  createUser,
  createWorkplace,
  signInUser,
  signInWithSharedCode,
  startTestServer,
} from '../../../test';
import { createPayrollFixture } from '../payroll/test/createPayrollFixture';

const server = await startTestServer();
const { anonymousClient } = server;

async function hasRow(table, id) {
  return (await server.db.selectFrom(table).select('id').where('id', '=', id).execute()).length > 0;
}

async function getStaffRecord({ owner, staff }) {
  return (await owner.client.get(`/staff/${staff.staffId}`).expect(200)).body;
}

it('deletes a user who has no business', async () => {
  const { client, userId } = await createUser(server);

  await client.delete('/me').expect(204);

  expect(await hasRow('users', userId)).toBe(false);
});

it('ends the sessions of other phones', async () => {
  const { client, userId } = await createUser(server);
  const otherSession = await signInUser(server, userId);

  await client.delete('/me');

  expect((await otherSession.client.get('/me')).status).toBe(401);
});

it('closes the live connections of other phones', async () => {
  const { client, userId } = await createUser(server);
  const { socket } = await connectSocket(server, (await signInUser(server, userId)).token);

  await client.delete('/me');

  await expect.poll(() => socket.connected).toBe(false);
});

describe('an employee', () => {
  it('leaves final and draft wages with the employer', async () => {
    const { staff, finaliseRun, getRun } = await createPayrollFixture(server);
    await finaliseRun('2026-09');

    await staff.client.delete('/me').expect(204);

    expect(await getRun('2026-09')).toMatchObject({ status: 'final', totalNetPaise: 30_000_00 });
    expect(await getRun('2026-10')).toMatchObject({ status: 'draft', totalNetPaise: 30_000_00 });
  });

  it.each([
    ['active', 'invited'],
    ['inactive', 'inactive'],
  ])("turns a manager's %s record into an %s staff record", async (status, expectedStatus) => {
    const workplace = await createWorkplace(server, { staff: { role: 'manager', status } });

    await workplace.staff.client.delete('/me').expect(204);

    expect(await getStaffRecord(workplace)).toMatchObject({
      role: 'staff',
      status: expectedStatus,
    });
  });

  it('can join the same record with a new account', async () => {
    const workplace = await createWorkplace(server);
    await workplace.staff.client.delete('/me');
    const { inviteCode } = await getStaffRecord(workplace);
    const newUser = await createUser(server, { email: workplace.staff.email });

    const response = await newUser.client.post('/invites/accept', { inviteCode });

    expect(response.body).toMatchObject({ id: workplace.staff.staffId, status: 'active' });
  });
});

describe('an owner', () => {
  it('deletes a business whose name is typed, with its final payroll', async () => {
    const { owner, finaliseRun } = await createPayrollFixture(server);
    await finaliseRun('2026-09');

    const confirmationNames = { [owner.businessId]: 'agrawal namkeen' };
    await owner.client.delete('/me', { confirmationNames }).expect(204);

    expect(await hasRow('businesses', owner.businessId)).toBe(false);
  });

  it('deletes nothing unless every business is confirmed', async () => {
    const owner = await createOwner(server);
    const dairy = await owner.client.post('/businesses', { name: 'Dairy', ownerName: 'Anil' });

    const confirmationNames = { [owner.businessId]: 'Agrawal Namkeen' };
    const response = await owner.client.delete('/me', { confirmationNames });

    expect(response.body.error.fieldErrors).toEqual({
      [`confirmationNames.${dairy.body.id}`]: 'invalid',
    });
    expect((await owner.client.get('/me')).body.memberships).toHaveLength(2);
  });

  it("does not delete an employer's business by naming it", async () => {
    const { owner, staff } = await createWorkplace(server);

    await staff.client.delete('/me', {
      confirmationNames: { [owner.businessId]: 'Agrawal Namkeen' },
    });

    expect(await hasRow('businesses', owner.businessId)).toBe(true);
  });
});

describe('a session from a shared code', () => {
  it('deletes a phone-only account', async () => {
    const { owner, staff } = await createWorkplace(server, { staff: { status: 'invited' } });
    const { client, account } = await signInWithSharedCode(server, owner, staff.staffId);

    await client.delete('/me').expect(204);

    expect(await hasRow('users', account.user.id)).toBe(false);
  });

  it('cannot delete an account that signs in by e-mail', async () => {
    const { owner, staff } = await createWorkplace(server);
    const { client } = await signInWithSharedCode(server, owner, staff.staffId);

    expect((await client.delete('/me')).body.error.code).toBe('full_session_required');
  });

  it('has its user deleted with the e-mail account that took over the record', async () => {
    const invite = { inviteCode: 'ABC234', inviteExpiresAt: new Date('2026-12-01') };
    const workplace = await createWorkplace(server, { staff: { status: 'invited', ...invite } });
    const { account } = await signInWithSharedCode(
      server,
      workplace.owner,
      workplace.staff.staffId,
    );
    await workplace.staff.client.post('/invites/accept', invite).expect(200);

    await workplace.staff.client.delete('/me');

    expect(await hasRow('users', account.user.id)).toBe(false);
  });
});

describe('with a code from e-mail', () => {
  async function requestCode({ email }) {
    await anonymousClient.post('/auth/request', { email });
    return { email, code: findSignInCode(server.emails, email) };
  }

  it('deletes a deactivated user whose sign-in was refused', async () => {
    const staff = await createStaff(server, await createOwner(server), { status: 'inactive' });
    const credentials = await requestCode(staff);
    await anonymousClient.post('/auth/verify', credentials).expect(403);

    await anonymousClient.post('/auth/delete-account', credentials).expect(204);

    expect(await hasRow('users', staff.userId)).toBe(false);
  });

  it('refuses an owner who names no business', async () => {
    const credentials = await requestCode(await createOwner(server));

    const response = await anonymousClient.post('/auth/delete-account', credentials);

    expect(response.body.error.code).toBe('business_name_mismatch');
  });

  it('locks after five wrong codes', async () => {
    const { email, code } = await requestCode(await createUser(server));
    const wrongCode = code === '000000' ? '111111' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await anonymousClient.post('/auth/delete-account', { email, code: wrongCode }).expect(400);
    }

    expect((await anonymousClient.post('/auth/delete-account', { email, code })).status).toBe(429);
  });
});
