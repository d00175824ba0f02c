import { describe, expect, it } from 'vitest';

import {
  createOwner,
  createStaff,
  createUser,
  generatePhone,
  signInWithSharedCode,
  startTestServer,
} from '../../../test';
import { addStaff } from '../staff/test/builders';

const server = await startTestServer();

async function createInvite() {
  const owner = await createOwner(server);
  const staff = await addStaff(owner, { phone: generatePhone() });
  return { owner, staff, user: await createUser(server) };
}

function acceptInvite({ client }, inviteCode) {
  return client.post('/invites/accept', { inviteCode });
}

describe('POST /invites/accept', () => {
  it('activates the record for a code in lower case', async () => {
    const { staff, user } = await createInvite();

    const { body } = await acceptInvite(user, staff.inviteCode.toLowerCase()).expect(200);

    expect(body).toMatchObject({
      id: staff.id,
      userId: user.userId,
      role: 'staff',
      status: 'active',
      inviteCode: null,
    });
  });

  it("gives a user with no name the record's name", async () => {
    const { staff, user } = await createInvite();

    await acceptInvite(user, staff.inviteCode);

    expect((await user.client.get('/me')).body.user.name).toBe('Pooja Verma');
  });

  it('accepts a code for only one of two concurrent users', async () => {
    const { staff, user } = await createInvite();
    const users = [user, await createUser(server)];

    const responses = await Promise.all(users.map((each) => acceptInvite(each, staff.inviteCode)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it.each([
    ['2026-09-29T08:59:59+05:30', 200],
    ['2026-09-29T09:00:00+05:30', 410],
  ])('answers a code from 22 September 09:00 at %s with %i', async (time, expectedStatus) => {
    const { staff, user } = await createInvite();
    server.clock.setTime(time);

    await acceptInvite(user, staff.inviteCode).expect(expectedStatus);
  });

  it('keeps the invite open when an existing member enters it', async () => {
    const { owner, staff, user } = await createInvite();

    const { body } = await acceptInvite(owner, staff.inviteCode).expect(409);

    expect(body.error.code).toBe('already_member');
    await acceptInvite(user, staff.inviteCode).expect(200);
  });

  it('answers 429 after ten attempts, also for a valid code', async () => {
    const { staff, user } = await createInvite();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await acceptInvite(user, 'AAAAAA').expect(404);
    }

    await acceptInvite(user, staff.inviteCode).expect(429);
  });

  it("refuses a deactivated record's code", async () => {
    const { owner, staff, user } = await createInvite();
    await owner.client.post(`/staff/${staff.id}/deactivate`).expect(200);

    await acceptInvite(user, staff.inviteCode).expect(404);
  });
});

describe('an invite after sign-in with a shared code', () => {
  it("is accepted by its own record's session", async () => {
    const { owner, staff } = await createInvite();
    const session = await signInWithSharedCode(server, owner, staff.id);

    await acceptInvite(session, staff.inviteCode).expect(200);
  });

  it("is refused to another record's session", async () => {
    const { owner, staff } = await createInvite();
    const session = await signInWithSharedCode(server, owner, staff.id);
    const otherInvite = await createInvite();

    const { body } = await acceptInvite(session, otherInvite.staff.inviteCode).expect(403);

    expect(body.error.code).toBe('full_session_required');
  });

  it('moves the record to the e-mail account that accepts it', async () => {
    const { owner, staff, user } = await createInvite();
    const session = await signInWithSharedCode(server, owner, staff.id);

    await acceptInvite(user, staff.inviteCode).expect(200);

    await session.client.get('/me').expect(401);
  });

  it('is omitted from the record', async () => {
    const { owner, staff } = await createInvite();
    await signInWithSharedCode(server, owner, staff.id);

    const { body } = await owner.client.get(`/staff/${staff.id}`);

    expect(body).toMatchObject({ status: 'active', inviteCode: null });
  });

  it('stops working when the person becomes a manager', async () => {
    const { owner, staff, user } = await createInvite();
    await signInWithSharedCode(server, owner, staff.id);
    await owner.client.put(`/staff/${staff.id}/role`, { role: 'manager' }).expect(200);

    await acceptInvite(user, staff.inviteCode).expect(404);
  });
});

describe('POST /staff/:staffId/invite', () => {
  it('replaces an expired code with one that works', async () => {
    const { owner, staff, user } = await createInvite();
    server.clock.setTime('2026-10-05T09:00:00+05:30');

    const { body } = await owner.client.post(`/staff/${staff.id}/invite`).expect(200);

    await acceptInvite(user, body.inviteCode).expect(200);
  });

  it('revokes the previous code', async () => {
    const { owner, staff, user } = await createInvite();

    await owner.client.post(`/staff/${staff.id}/invite`).expect(200);

    await acceptInvite(user, staff.inviteCode).expect(404);
  });

  it.each([
    ['active', 'invite_already_accepted'],
    ['inactive', 'staff_not_active'],
  ])('refuses an %s record with %s', async (status, expectedCode) => {
    const owner = await createOwner(server);
    const { staffId } = await createStaff(server, owner, { status });

    const { body } = await owner.client.post(`/staff/${staffId}/invite`).expect(409);

    expect(body.error.code).toBe(expectedCode);
  });
});
