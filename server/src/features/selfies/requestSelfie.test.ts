import { describe, expect, it } from 'vitest';

import { createWorkplace, startTestServer, toIsoInstant } from '../../../test';
import {
  createPendingSelfie,
  fetchSelfieRequest,
  sendSelfieRequest,
  uploadSelfie,
} from './test/builders';

const server = await startTestServer();

it('notifies the person, with an expiry 15 minutes later', async () => {
  const { staff, selfieRequestId } = await createPendingSelfie(server);

  expect(server.pushes).toMatchObject([
    {
      userId: staff.userId,
      data: { type: 'selfie_requested', selfieRequestId, expiresAt: toIsoInstant('09:15') },
    },
  ]);
});

it.each([
  ['09:14:59', 'pending'],
  ['09:15:00', 'expired'],
])('reports a request of 09:00 at %s as %s', async (time, expectedStatus) => {
  const pendingSelfie = await createPendingSelfie(server);

  server.clock.setTime(toIsoInstant(time));

  expect(await fetchSelfieRequest(pendingSelfie)).toMatchObject({ status: expectedStatus });
});

it('creates one request for concurrent calls', async () => {
  const { owner, staff } = await createWorkplace(server);

  const responses = await Promise.all([1, 2, 3].map(() => sendSelfieRequest(owner, staff)));

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect(server.pushes).toHaveLength(1);
});

it.each([{ status: 'invited' }, { status: 'inactive', endDate: '2026-09-01' }])(
  'refuses a person whose status is $status',
  async (staffOptions) => {
    const { owner, staff } = await createWorkplace(server, { staff: staffOptions });

    const { body } = await sendSelfieRequest(owner, staff).expect(409);

    expect(body.error.code).toBe('selfie_staff_not_active');
  },
);

it('pages the requests from the newest', async () => {
  const pendingSelfie = await createPendingSelfie(server);
  const { owner, staff } = pendingSelfie;
  await uploadSelfie(server, pendingSelfie);
  for (const time of ['09:01', '09:30']) {
    server.clock.setTime(toIsoInstant(time));
    await sendSelfieRequest(owner, staff);
  }

  const path = `/staff/${staff.staffId}/selfie-requests`;
  const { body: firstPage } = await owner.client.get(path, { limit: 2 });
  const { body: lastPage } = await owner.client.get(path, { cursor: firstPage.nextCursor });

  expect([firstPage, lastPage]).toMatchObject([
    { selfieRequests: [{ status: 'pending' }, { status: 'expired' }] },
    { selfieRequests: [{ status: 'done' }], nextCursor: null },
  ]);
});

describe('deliveredAt', () => {
  it('is null while the phone has not answered', async () => {
    const pendingSelfie = await createPendingSelfie(server);

    expect((await fetchSelfieRequest(pendingSelfie)).deliveredAt).toBeNull();
  });

  it('is the time at which the phone acknowledged the notification', async () => {
    const pendingSelfie = await createPendingSelfie(server);
    const { client } = pendingSelfie.staff;
    const { body } = await client.get('/notifications/undelivered');

    server.clock.advanceMinutes(2);
    await client.post('/notifications/acknowledge', { ids: [body.notifications[0].id] });

    expect((await fetchSelfieRequest(pendingSelfie)).deliveredAt).toBe(toIsoInstant('09:02'));
  });

  it('is the time at which the person first opened the request', async () => {
    const pendingSelfie = await createPendingSelfie(server);

    for (const time of ['09:03', '09:07']) {
      server.clock.setTime(toIsoInstant(time));
      await pendingSelfie.staff.client.post(`${pendingSelfie.path}/open`).expect(204);
    }

    expect((await fetchSelfieRequest(pendingSelfie)).deliveredAt).toBe(toIsoInstant('09:03'));
  });
});
