import { startDevServer } from '@dinbahi/dev-server/startDevServer';
import { afterAll, describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOutlet,
  createOwner,
  createStaff,
  signInUser,
  startTestServer,
} from '../../test';
import { notifyStaff, notifySupervisors } from '../features/notifications/notify';

const server = await startTestServer();
const secondServer = await startDevServer({ databaseUrl: server.databaseUrl });
afterAll(secondServer.stop);

const { realtime } = server.context;
const EVENT = { type: 'correction_decided', status: 'approved', date: '2026-09-21' };

/** Events arrive in order, so once a marker has arrived, every earlier event has too. */
async function waitForMarker(connection, { businessId, staffId }) {
  realtime.publish({ topic: 'account', businessId, staffId });
  await expect.poll(() => connection.changes.at(-1)?.topic).toBe('account');
  connection.changes.pop();
}

describe('handshake', () => {
  it.each([undefined, 'unknown-token', { length: 1 }])('refuses token=%j', async (token) => {
    await expect(connectSocket(server, token)).rejects.toThrow('unauthenticated');
  });
});

describe('a change event', async () => {
  const owner = await createOwner(server);
  const subject = await createStaff(server, owner);
  const otherOutlet = await createOutlet(server, owner);
  const { businessId, outletId, staffId } = subject;

  it.each([
    ['the owner', 1, owner],
    ["the outlet's manager", 1, await createStaff(server, owner, { role: 'manager' })],
    ['its subject', 1, subject],
    ['a colleague', 0, await createStaff(server, owner)],
    ["another outlet's manager", 0, await createStaff(server, otherOutlet, { role: 'manager' })],
    ["another business's owner", 0, await createOwner(server)],
  ])('reaches %s %i times', async (_name, expectedCount, person) => {
    const connection = await connectSocket(server, person.token);

    realtime.publish({ topic: 'attendance', businessId, outletId, staffId });

    await waitForMarker(connection, person);
    expect(connection.changes).toHaveLength(expectedCount);
  });
});

describe('a notification', () => {
  it('reaches a client of another server on the same database', async () => {
    const { staffId, token } = await createOwner(server);
    const { notifications } = await connectSocket(secondServer, token);

    await notifyStaff(server.context, [staffId], EVENT);

    await expect
      .poll(() => notifications[0])
      .toMatchObject({ title: 'Correction approved', data: { ...EVENT, staffId } });
  });

  it('reaches another server in a batch that exceeds the NOTIFY payload limit', async () => {
    const owner = await createOwner(server);
    const staff = await Promise.all(Array.from({ length: 40 }, () => createStaff(server, owner)));
    const { notifications } = await connectSocket(secondServer, staff[39].token);
    const staffIds = staff.map(({ staffId }) => staffId);

    await notifyStaff(server.context, staffIds, EVENT);

    await expect.poll(() => notifications[0]?.data.staffId).toBe(staff[39].staffId);
  });

  it('reaches a client that connects later', async () => {
    const { staffId, token } = await createOwner(server);
    await notifyStaff(server.context, [staffId], EVENT);

    const { notifications } = await connectSocket(server, token);

    await expect.poll(() => notifications).toMatchObject([{ data: EVENT }]);
  });

  it("does not reach a shared-code session of the user's other record", async () => {
    const user = await createOwner(server);
    const employee = await createStaff(server, await createOwner(server), { user });
    const { token } = await signInUser(server, user.userId, employee.staffId);
    await notifyStaff(server.context, [user.staffId, employee.staffId], EVENT);
    const connection = await connectSocket(server, token);
    await expect.poll(() => connection.notifications).not.toEqual([]);

    await notifyStaff(server.context, [user.staffId], EVENT);

    await waitForMarker(connection, employee);
    expect(connection.notifications).toMatchObject([{ data: { staffId: employee.staffId } }]);
  });

  it.each(['invited', 'inactive'])('is not sent to an %s record', async (status) => {
    const { staffId } = await createStaff(server, await createOwner(server), { status });

    await notifyStaff(server.context, [staffId], EVENT);

    expect(server.pushes).toEqual([]);
  });

  it("for supervisors goes to the owner and the outlet's other managers", async () => {
    const owner = await createOwner(server);
    const manager = await createStaff(server, owner, { role: 'manager' });
    const requester = await createStaff(server, owner, { role: 'manager' });
    await createStaff(server, await createOutlet(server, owner), { role: 'manager' });
    await createStaff(server, owner);

    await notifySupervisors(
      server.context,
      { ...owner, excludedStaffId: requester.staffId },
      EVENT,
    );

    const userIds = server.pushes.map(({ userId }) => userId);
    expect(userIds.sort()).toEqual([owner.userId, manager.userId].sort());
  });
});

describe('a connection to another server', () => {
  it('closes at sign-out', async () => {
    const owner = await createOwner(server);
    const { socket } = await connectSocket(secondServer, owner.token);

    await owner.client.post('/auth/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('closes when its staff record is disconnected', async () => {
    const staff = await createStaff(server, await createOwner(server));
    const { socket } = await connectSocket(secondServer, staff.token);

    realtime.disconnectStaff(staff.staffId);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
