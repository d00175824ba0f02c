import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOwner,
  createStaff,
  signInUser,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

function signOutOthers({ client }) {
  return client.post('/auth/sign-out-others').expect(204);
}

describe('from an e-mail session', () => {
  it("ends the account's other e-mail sessions", async () => {
    const owner = await createOwner(server);
    const lostSession = await signInUser(server, owner.userId);

    await signOutOthers(owner);

    await lostSession.client.get('/me').expect(401);
  });

  it("ends the account's shared-code sessions", async () => {
    const staff = await createStaff(server, await createOwner(server));
    const lostSession = await signInUser(server, staff.userId, staff.staffId);

    await signOutOthers(staff);

    await lostSession.client.get('/me').expect(401);
  });

  it('closes the connections of the ended sessions', async () => {
    const owner = await createOwner(server);
    const { socket } = await connectSocket(server, owner.token);

    await signOutOthers(await signInUser(server, owner.userId));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('keeps the calling session', async () => {
    const owner = await createOwner(server);

    await signOutOthers(owner);

    await owner.client.get('/me').expect(200);
  });

  it("keeps other accounts' sessions", async () => {
    const owner = await createOwner(server);
    const staff = await createStaff(server, owner);

    await signOutOthers(owner);

    await staff.client.get('/me').expect(200);
  });
});

describe('from a shared-code session', () => {
  it("ends the same record's other shared-code sessions", async () => {
    const { userId, staffId } = await createStaff(server, await createOwner(server));
    const lostSession = await signInUser(server, userId, staffId);

    await signOutOthers(await signInUser(server, userId, staffId));

    await lostSession.client.get('/me').expect(401);
  });

  it("keeps the account's e-mail sessions", async () => {
    const staff = await createStaff(server, await createOwner(server));

    await signOutOthers(await signInUser(server, staff.userId, staff.staffId));

    await staff.client.get('/me').expect(200);
  });

  it("keeps the shared-code sessions of another business's record", async () => {
    const staff = await createStaff(server, await createOwner(server));
    const otherRecord = await createStaff(server, await createOwner(server), { user: staff });
    const otherSession = await signInUser(server, staff.userId, otherRecord.staffId);

    await signOutOthers(await signInUser(server, staff.userId, staff.staffId));

    await otherSession.client.get('/me').expect(200);
  });
});
