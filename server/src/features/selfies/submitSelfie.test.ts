import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  createStaff,
  createWorkplace,
  scanCheckpoint,
  startTestServer,
  toIsoInstant,
} from '../../../test';
import {
  createImage,
  createPendingSelfie,
  fetchSelfieRequest,
  sendSelfieRequest,
  uploadSelfie,
} from './test/builders';

const server = await startTestServer();

it('completes the request with the place and time of the photo', async () => {
  const pendingSelfie = await createPendingSelfie(server);
  server.clock.advanceMinutes(4);
  await uploadSelfie(server, pendingSelfie);

  server.clock.advanceMinutes(60);

  expect(await fetchSelfieRequest(pendingSelfie)).toMatchObject({
    status: 'done',
    selfie: { lat: 22.7196, lng: 75.8577, accuracyM: 12, takenAt: toIsoInstant('09:04') },
  });
});

it('serves the photo as a JPEG of at most 1024 pixels a side', async () => {
  const pendingSelfie = await createPendingSelfie(server);
  const photo = await createImage(1536, 2048);
  const { body } = await uploadSelfie(server, pendingSelfie, { photo });

  const response = await pendingSelfie.owner.client.get(body.selfie.photoUrl);

  expect(response.type).toBe('image/jpeg');
  expect(await sharp(response.body).metadata()).toMatchObject({ width: 768, height: 1024 });
});

it('notifies the requester once for concurrent uploads', async () => {
  const pendingSelfie = await createPendingSelfie(server);

  const responses = await Promise.all([1, 2].map(() => uploadSelfie(server, pendingSelfie)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(server.pushes.filter(({ data }) => data.type === 'selfie_submitted')).toMatchObject([
    { userId: pendingSelfie.owner.userId },
  ]);
});

it.each([
  ['manager', 1],
  ['staff', 0],
])('sends a requester whose role is now %s %i notifications', async (role, expectedCount) => {
  const { owner, staff } = await createWorkplace(server);
  const manager = await createStaff(server, owner, { name: 'Meena', role: 'manager' });
  const { body } = await sendSelfieRequest(manager, staff).expect(201);
  await owner.client.put(`/staff/${manager.staffId}/role`, { role }).expect(200);

  await uploadSelfie(server, { staff, path: `/selfie-requests/${body.id}` });

  const pushes = server.pushes.filter(({ data }) => data.type === 'selfie_submitted');
  expect(pushes).toHaveLength(expectedCount);
});

it('keeps the first selfie when another is uploaded', async () => {
  const pendingSelfie = await createPendingSelfie(server);
  await uploadSelfie(server, pendingSelfie);

  server.clock.advanceMinutes(20);
  const { body } = await uploadSelfie(server, pendingSelfie, { lat: 23 });

  expect(body).toMatchObject({ status: 'done', selfie: { lat: 22.7196 } });
});

it('keeps a late upload as expired, with both times', async () => {
  const pendingSelfie = await createPendingSelfie(server);

  server.clock.setTime(toIsoInstant('09:15'));
  const { body } = await uploadSelfie(server, pendingSelfie, { takenAt: toIsoInstant('09:05') });

  expect(body).toMatchObject({
    status: 'expired',
    selfie: { takenAt: toIsoInstant('09:05'), receivedAt: toIsoInstant('09:15') },
  });
});

it.each([
  { clock: 'runs an hour ahead', takenAt: '10:05', sentAt: '10:10', expected: '09:05' },
  { clock: 'was set forward', takenAt: '07:05', sentAt: '09:10', expected: '09:00' },
  { clock: 'was set back', takenAt: '11:05', sentAt: '09:10', expected: '09:10' },
])('stores takenAt=$expected from a clock that $clock', async ({ takenAt, sentAt, expected }) => {
  const pendingSelfie = await createPendingSelfie(server);
  server.clock.setTime(toIsoInstant('09:10'));

  const { body } = await uploadSelfie(server, pendingSelfie, {
    takenAt: toIsoInstant(takenAt),
    sentAt: toIsoInstant(sentAt),
  });

  expect(body.selfie.takenAt).toBe(toIsoInstant(expected));
});

describe('a refused upload', async () => {
  it.each([
    ['text', { photo: Buffer.from('not an image') }, 400, 'invalid_image'],
    ['over 25 megapixels', { photo: await createImage(5001, 5000) }, 400, 'invalid_image'],
    ['over 5 MB', { photo: Buffer.alloc(5 * 1024 * 1024 + 1) }, 413, 'payload_too_large'],
    ['no file', { photo: null }, 400, 'invalid_input'],
    ['an empty latitude', { lat: '' }, 400, 'invalid_input'],
    ['a latitude of 91', { lat: 91 }, 400, 'invalid_input'],
  ])('with %s leaves the request pending', async (_name, parts, expectedStatus, expectedCode) => {
    const pendingSelfie = await createPendingSelfie(server);

    const { status, body } = await uploadSelfie(server, pendingSelfie, parts);

    expect([status, body.error.code]).toEqual([expectedStatus, expectedCode]);
    expect(await fetchSelfieRequest(pendingSelfie)).toMatchObject({ status: 'pending' });
  });
});

describe('as a ping', () => {
  function listPings({ staff }) {
    return server.db
      .selectFrom('locationPings')
      .select(['lat', 'lng', 'source'])
      .where('staffId', '=', staff.staffId)
      .where('source', '=', 'selfie')
      .execute();
  }

  it('counts for field staff who are checked in', async () => {
    const pendingSelfie = await createPendingSelfie(server, { isField: true });
    await scanCheckpoint(server, pendingSelfie, '09:01');

    server.clock.advanceMinutes(3);
    await uploadSelfie(server, pendingSelfie);

    expect(await listPings(pendingSelfie)).toEqual([
      { lat: 22.7196, lng: 75.8577, source: 'selfie' },
    ]);
  });

  it.each([
    { isField: false, isMocked: false },
    { isField: true, isMocked: true },
  ])('does not count with %j', async ({ isField, isMocked }) => {
    const pendingSelfie = await createPendingSelfie(server, { isField });
    await scanCheckpoint(server, pendingSelfie, '09:01');

    server.clock.advanceMinutes(3);
    const { body } = await uploadSelfie(server, pendingSelfie, { isMocked });

    expect(body.status).toBe('done');
    expect(await listPings(pendingSelfie)).toEqual([]);
  });
});
