import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOwner,
  createStaff,
  createUser,
  generatePhone,
  shareSignInCode,
  signInWithSharedCode,
  startTestServer,
} from '../../../test';
import { addStaff } from './test/builders';

const server = await startTestServer();

async function createRecord() {
  const owner = await createOwner(server);
  const staff = await addStaff(owner, { phone: generatePhone(), email: 'pooja@example.com' });
  return {
    owner,
    staff,
    updateRecord: (fields) => owner.client.patch(`/staff/${staff.id}`, fields),
  };
}

describe('PATCH /staff/:staffId', () => {
  it('changes only the fields in the request', async () => {
    const { staff, updateRecord } = await createRecord();

    const { body } = await updateRecord({ name: 'Pooja Sharma', isField: true }).expect(200);

    expect(body).toMatchObject({ ...staff, name: 'Pooja Sharma', isField: true });
  });

  it('removes a blank phone number', async () => {
    const { updateRecord } = await createRecord();

    expect((await updateRecord({ phone: '' })).body.phone).toBeNull();
  });

  it("refuses a colleague's phone number", async () => {
    const { owner, updateRecord } = await createRecord();
    const { phone } = await createStaff(server, owner);

    const { body } = await updateRecord({ phone }).expect(400);

    expect(body.error.fieldErrors).toEqual({ phone: 'already_used' });
  });

  it('moves the first pay terms to an earlier join date', async () => {
    const { updateRecord } = await createRecord();

    const { body } = await updateRecord({ joinDate: '2026-09-01' }).expect(200);

    expect(body.payHistory).toMatchObject([{ effectiveFrom: '2026-09-01' }]);
  });

  it('refuses a join date after the end date', async () => {
    const { owner, staff, updateRecord } = await createRecord();
    await owner.client.post(`/staff/${staff.id}/deactivate`).expect(200);

    await updateRecord({ joinDate: '2026-09-23' }).expect(400);
  });

  it.each([{ phone: '9876543210' }, { email: 'other@example.com' }])(
    'revokes the sent invite after a change to %j',
    async (fields) => {
      const { staff, updateRecord } = await createRecord();
      const user = await createUser(server);

      await updateRecord(fields).expect(200);

      await user.client.post('/invites/accept', { inviteCode: staff.inviteCode }).expect(404);
    },
  );
});

describe('a change of phone number', () => {
  it('revokes the unused shared code', async () => {
    const { owner, staff, updateRecord } = await createRecord();
    const credentials = await shareSignInCode(owner, staff.id);

    await updateRecord({ phone: generatePhone() }).expect(200);

    await server.anonymousClient.post('/auth/verify', credentials).expect(400);
  });

  it('ends the session and the live connection of a shared code', async () => {
    const { owner, staff, updateRecord } = await createRecord();
    const session = await signInWithSharedCode(server, owner, staff.id);
    const { socket } = await connectSocket(server, session.token);

    await updateRecord({ phone: generatePhone() }).expect(200);

    await session.client.get('/me').expect(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('revokes the invite that a shared code left open', async () => {
    const { owner, staff, updateRecord } = await createRecord();
    await signInWithSharedCode(server, owner, staff.id);
    const user = await createUser(server);

    await updateRecord({ phone: generatePhone() }).expect(200);

    await user.client.post('/invites/accept', { inviteCode: staff.inviteCode }).expect(404);
  });

  it('keeps an e-mail session', async () => {
    const owner = await createOwner(server);
    const staff = await createStaff(server, owner);

    await owner.client.patch(`/staff/${staff.staffId}`, { phone: generatePhone() }).expect(200);

    await staff.client.get(`/staff/${staff.staffId}`).expect(200);
  });

  it('does not happen when the same number is saved again', async () => {
    const { owner, staff, updateRecord } = await createRecord();
    const session = await signInWithSharedCode(server, owner, staff.id);

    await updateRecord({ phone: staff.phone.replace('+91', '') }).expect(200);

    await session.client.get('/me').expect(200);
  });
});
