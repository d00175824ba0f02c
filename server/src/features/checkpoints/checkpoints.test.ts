import { describe, expect, it } from 'vitest';

import {
  createCheckpoint,
  createOutlet,
  createOwner,
  createStaff,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

async function createOwnerWithCheckpoint() {
  const owner = await createOwner(server);
  const checkpoint = await createCheckpoint(server, owner);
  return { ...owner, ...checkpoint, path: `/checkpoints/${checkpoint.checkpointId}` };
}

async function listCheckpoints({ client, outletId }) {
  const response = await client.get(`/outlets/${outletId}/checkpoints`).expect(200);
  return response.body.checkpoints;
}

it('creates an active checkpoint with a 128-bit secret and no position', async () => {
  const { client, outletId } = await createOwner(server);

  const response = await client
    .post(`/outlets/${outletId}/checkpoints`, { name: 'Gate' })
    .expect(201);

  expect(response.body).toEqual({
    id: expect.any(String),
    outletId,
    name: 'Gate',
    secret: expect.stringMatching(/^[\w-]{22}$/),
    lat: null,
    lng: null,
    relocateUntil: null,
    active: true,
  });
});

it('keeps the secret when a checkpoint is renamed', async () => {
  const owner = await createOwnerWithCheckpoint();

  await owner.client.patch(owner.path, { name: 'Store room' }).expect(200);

  expect(await listCheckpoints(owner)).toMatchObject([
    { name: 'Store room', secret: owner.secret },
  ]);
});

it('omits a removed checkpoint from the list', async () => {
  const owner = await createOwnerWithCheckpoint();

  await owner.client.delete(owner.path).expect(204);

  expect(await listCheckpoints(owner)).toEqual([]);
});

it('allows relocation for 30 minutes', async () => {
  const { client, path } = await createOwnerWithCheckpoint();

  const response = await client.post(`${path}/allow-relocation`).expect(200);

  expect(response.body.relocateUntil).toBe('2026-09-22T04:00:00.000Z');
});

it('ends the relocation window when the code is revoked', async () => {
  const { client, path } = await createOwnerWithCheckpoint();
  await client.post(`${path}/allow-relocation`);

  const response = await client.post(`${path}/revoke`).expect(200);

  expect(response.body.relocateUntil).toBeNull();
});

it('gives each of two concurrent revocations a new secret', async () => {
  const { client, path, secret } = await createOwnerWithCheckpoint();

  const responses = await Promise.all([
    client.post(`${path}/revoke`).expect(200),
    client.post(`${path}/revoke`).expect(200),
  ]);

  expect(new Set([secret, ...responses.map(({ body }) => body.secret)]).size).toBe(3);
});

describe.each([
  ["the outlet's manager", 200, (owner) => createStaff(server, owner, { role: 'manager' })],
  ['staff', 403, (owner) => createStaff(server, owner)],
  [
    "another outlet's manager",
    403,
    async (owner) => createStaff(server, await createOutlet(server, owner), { role: 'manager' }),
  ],
  ["another business's owner", 404, () => createOwner(server)],
])('%s gets %i', (_description, expectedStatus, createActor) => {
  it('when listing checkpoints', async () => {
    const owner = await createOwnerWithCheckpoint();
    const { client } = await createActor(owner);

    await client.get(`/outlets/${owner.outletId}/checkpoints`).expect(expectedStatus);
  });

  it('when allowing relocation', async () => {
    const owner = await createOwnerWithCheckpoint();
    const { client } = await createActor(owner);

    await client.post(`${owner.path}/allow-relocation`).expect(expectedStatus);
  });
});
