import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOwner,
  createStaff,
  signInUser,
  startTestServer,
} from '../../../test';
import { enqueueJob } from '../../jobs/enqueueJob';
import { createPendingSelfie } from '../selfies/test/builders';
import { deleteOldNotificationsJob } from './deleteOldNotificationsJob';
import { notifyStaff } from './notify';

const server = await startTestServer();

const EVENT = { type: 'correction_decided', status: 'approved', date: '2026-09-21' };
const ONE_WEEK_LATER = '2026-09-29T09:00:00+05:30';

async function createNotifiedStaff(options = {}) {
  const staff = await createStaff(server, await createOwner(server), options);
  await notifyStaff(server.context, [staff.staffId], EVENT);
  return staff;
}

async function listUndelivered({ client }) {
  return (await client.get('/notifications/undelivered').expect(200)).body.notifications;
}

function postAcknowledgement({ client }, notifications) {
  return client.post('/notifications/acknowledge', { ids: notifications.map(({ id }) => id) });
}

describe('undelivered notifications', () => {
  it("cover each of the user's staff records, oldest first", async () => {
    const staff = await createNotifiedStaff();
    server.clock.advanceMinutes(1);
    const otherRecord = await createNotifiedStaff({ user: staff });

    expect(await listUndelivered(staff)).toMatchObject([
      { data: { ...EVENT, staffId: staff.staffId } },
      { data: { ...EVENT, staffId: otherRecord.staffId } },
    ]);
  });

  it('cover only its own record for a shared-code session', async () => {
    const staff = await createNotifiedStaff();
    await createNotifiedStaff({ user: staff });

    const session = await signInUser(server, staff.userId, staff.staffId);

    expect(await listUndelivered(session)).toMatchObject([{ data: { staffId: staff.staffId } }]);
  });

  it('exclude one that is 7 days old', async () => {
    const staff = await createNotifiedStaff();

    server.clock.setTime(ONE_WEEK_LATER);

    expect(await listUndelivered(staff)).toEqual([]);
  });

  it('end after the latest 20 of a backlog', async () => {
    const staff = await createNotifiedStaff();
    server.clock.advanceMinutes(1);
    await Promise.all(
      Array.from({ length: 20 }, () => notifyStaff(server.context, [staff.staffId], EVENT)),
    );

    await postAcknowledgement(staff, await listUndelivered(staff)).expect(204);

    expect(await listUndelivered(staff)).toEqual([]);
  });
});

describe('an acknowledgement', () => {
  it('ends the repeats of a notification', async () => {
    const staff = await createNotifiedStaff();

    await postAcknowledgement(staff, await listUndelivered(staff)).expect(204);

    expect(await listUndelivered(staff)).toEqual([]);
  });

  it("from a shared-code session leaves the user's other record undelivered", async () => {
    const staff = await createNotifiedStaff();
    const { staffId } = await createNotifiedStaff({ user: staff });
    const session = await signInUser(server, staff.userId, staff.staffId);

    await postAcknowledgement(session, await listUndelivered(staff)).expect(204);

    expect(await listUndelivered(staff)).toMatchObject([{ data: { staffId } }]);
  });

  it('of a selfie request is published to the owner', async () => {
    const { owner, staff } = await createPendingSelfie(server);
    const { changes } = await connectSocket(server, owner.token);

    await postAcknowledgement(staff, await listUndelivered(staff));

    await expect.poll(() => changes).toMatchObject([{ topic: 'selfies' }]);
  });

  it('of more than 20 ids is refused', async () => {
    const notifications = Array.from({ length: 21 }, () => ({ id: randomUUID() }));

    const response = await postAcknowledgement(await createOwner(server), notifications);

    expect(response.status).toBe(400);
  });
});

it("deletes notifications after 7 days, except a stored selfie request's", async () => {
  const { staff } = await createPendingSelfie(server);
  await notifyStaff(server.context, [staff.staffId], EVENT);
  server.clock.setTime(ONE_WEEK_LATER);
  await notifyStaff(server.context, [staff.staffId], { ...EVENT, status: 'rejected' });

  await enqueueJob(server.db, deleteOldNotificationsJob, {});

  const titleQuery = server.db
    .selectFrom('notifications')
    .select('title')
    .where('staffId', '=', staff.staffId)
    .orderBy('createdAt');
  await expect
    .poll(() => titleQuery.execute())
    .toEqual([{ title: 'Selfie request' }, { title: 'Correction rejected' }]);
});
