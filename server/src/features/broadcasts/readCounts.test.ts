import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOutlet,
  createOwner,
  createStaff,
  insertRow,
  startTestServer,
} from '../../../test';
import { postRead, sendBroadcast } from './test/builders';

const server = await startTestServer();

/** The owner sends one broadcast to an outlet with a manager, a staff member and an invited person. */
async function createSentBroadcast() {
  const owner = await createOwner(server);
  const manager = await createStaff(server, owner, { name: 'Kavita', role: 'manager' });
  const staff = await createStaff(server, owner, { name: 'Ravi' });
  await createStaff(server, owner, { name: 'Deepak', status: 'invited' });
  const broadcast = await sendBroadcast(owner, { outletId: owner.outletId });

  return { owner, manager, staff, broadcast };
}

async function listRecipients({ client }, broadcast, status) {
  const response = await client.get(`/broadcasts/${broadcast.id}/recipients`, { status });
  return response.body.recipients;
}

async function listBroadcasts({ client, businessId }, query = {}) {
  return (await client.get(`/businesses/${businessId}/broadcasts`, query).expect(200)).body;
}

describe('the read count', () => {
  it('counts a person once however often they open it', async () => {
    const { owner, staff, broadcast } = await createSentBroadcast();

    await Promise.all([1, 2, 3].map(() => postRead(staff, broadcast).expect(204)));

    const { broadcasts } = await listBroadcasts(owner);
    expect(broadcasts).toMatchObject([{ readCount: 1, recipientCount: 3 }]);
  });

  it('does not count someone who joined after it was sent', async () => {
    const { owner, broadcast } = await createSentBroadcast();

    await postRead(await createStaff(server, owner), broadcast).expect(404);

    expect((await owner.client.get(`/broadcasts/${broadcast.id}`)).body.readCount).toBe(0);
  });

  it("is published to the outlet's manager", async () => {
    const { manager, staff, broadcast } = await createSentBroadcast();
    const { changes } = await connectSocket(server, manager.token);

    await postRead(staff, broadcast);

    await expect.poll(() => changes).toMatchObject([{ topic: 'broadcasts' }]);
  });
});

describe('the recipient list', () => {
  it('names those who have not read it, with the status of each', async () => {
    const { owner, staff, broadcast } = await createSentBroadcast();

    await postRead(staff, broadcast);

    expect(await listRecipients(owner, broadcast, 'unread')).toMatchObject([
      { name: 'Deepak', status: 'invited' },
      { name: 'Kavita', status: 'active' },
    ]);
  });

  it('gives the time at which a person first read it', async () => {
    const { owner, staff, broadcast } = await createSentBroadcast();
    await postRead(staff, broadcast);
    server.clock.advanceMinutes(5);

    await postRead(staff, broadcast);

    expect(await listRecipients(owner, broadcast, 'read')).toMatchObject([
      { name: 'Ravi', readAt: '2026-09-22T03:30:00.000Z' },
    ]);
  });

  it("withholds a transferred person's phone from the manager", async () => {
    const { owner, manager, staff, broadcast } = await createSentBroadcast();
    const { outletId } = await createOutlet(server, owner);
    const { staffId } = staff;

    await insertRow(server, 'outletAssignments', {
      staffId,
      outletId,
      effectiveFrom: '2026-09-22',
    });

    const recipients = await listRecipients(manager, broadcast, 'unread');
    expect(recipients.at(-1)).toMatchObject({ name: 'Ravi', phone: null });
  });
});

describe('the broadcast list', () => {
  it('pages from the newest', async () => {
    const { owner, broadcast } = await createSentBroadcast();
    server.clock.advanceMinutes(1);
    const newerBroadcast = await sendBroadcast(owner);

    const firstPage = await listBroadcasts(owner, { limit: 1 });
    const secondPage = await listBroadcasts(owner, { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.broadcasts).toEqual([newerBroadcast]);
    expect(secondPage).toEqual({ broadcasts: [broadcast], nextCursor: null });
  });

  it('holds only their own outlet for a manager', async () => {
    const { owner, manager, broadcast } = await createSentBroadcast();

    await sendBroadcast(owner);

    expect((await listBroadcasts(manager)).broadcasts).toEqual([broadcast]);
  });
});

describe.each(['', '/recipients?status=unread'])('GET /broadcasts/:broadcastId%s', async (path) => {
  const { owner, staff, broadcast } = await createSentBroadcast();
  const otherOutlet = await createOutlet(server, owner);

  it.each([
    ['a recipient', 403, staff],
    ["another outlet's manager", 403, await createStaff(server, otherOutlet, { role: 'manager' })],
    ["another business's owner", 404, await createOwner(server)],
  ])('refuses %s with %i', async (_name, expectedStatus, { client }) => {
    expect((await client.get(`/broadcasts/${broadcast.id}${path}`)).status).toBe(expectedStatus);
  });
});
