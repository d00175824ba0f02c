import { describe, expect, it } from 'vitest';

import {
  createOwner,
  createStaff,
  createUser,
  generatePhone,
  signInUser,
  signInWithSharedCode,
  startTestServer,
} from '../../../test';
import { addStaff } from './test/builders';

const server = await startTestServer();

describe('POST /staff/:staffId/reset-access', () => {
  it('unlinks the account that accepted the invite', async () => {
    const owner = await createOwner(server);
    const staff = await createStaff(server, owner);

    await owner.client.post(`/staff/${staff.staffId}/reset-access`).expect(200);

    const { client } = await signInUser(server, staff.userId);
    await client.get(`/staff/${staff.staffId}`).expect(404);
  });

  it("keeps a lost phone's session closed after the same e-mail account joins again", async () => {
    const owner = await createOwner(server);
    const { staffId, userId, client: lostClient } = await createStaff(server, owner);

    const { inviteCode } = (await owner.client.post(`/staff/${staffId}/reset-access`)).body;
    const newSession = await signInUser(server, userId);
    await newSession.client.post('/invites/accept', { inviteCode }).expect(200);

    await lostClient.get(`/staff/${staffId}`).expect(401);
  });

  it("keeps the person's shared-code session in another business", async () => {
    const owner = await createOwner(server);
    const staff = await createStaff(server, owner);
    const otherRecord = await createStaff(server, await createOwner(server), { user: staff });
    const otherSession = await signInUser(server, staff.userId, otherRecord.staffId);

    await owner.client.post(`/staff/${staff.staffId}/reset-access`).expect(200);

    await otherSession.client.get('/me').expect(200);
  });

  it("keeps a lost phone's session closed after the next shared code", async () => {
    const owner = await createOwner(server);
    const { id } = await addStaff(owner, { phone: generatePhone() });
    const lostSession = await signInWithSharedCode(server, owner, id);

    await owner.client.post(`/staff/${id}/reset-access`).expect(200);
    await signInWithSharedCode(server, owner, id);

    await lostSession.client.get('/me').expect(401);
  });

  it("gives a manager's record an invite that grants the staff role only", async () => {
    const owner = await createOwner(server);
    const { staffId } = await createStaff(server, owner, { role: 'manager' });
    const user = await createUser(server);

    const { inviteCode } = (await owner.client.post(`/staff/${staffId}/reset-access`)).body;

    const { body } = await user.client.post('/invites/accept', { inviteCode });
    expect(body).toMatchObject({ id: staffId, role: 'staff' });
  });

  it('refuses a manager', async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });
    const { staffId } = await createStaff(server, manager);

    await manager.client.post(`/staff/${staffId}/reset-access`).expect(403);
  });

  it('refuses a deactivated record', async () => {
    const owner = await createOwner(server);
    const { staffId } = await createStaff(server, owner, { status: 'inactive' });

    await owner.client.post(`/staff/${staffId}/reset-access`).expect(409);
  });
});
