import { describe, expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, startTestServer } from '../../../test';
import { createPendingSelfie, sendSelfieRequest, uploadSelfie } from './test/builders';

const server = await startTestServer();

const USERS = {
  'the person': ({ staff }) => staff,
  'the owner': ({ owner }) => owner,
  'their manager': ({ owner }) => createStaff(server, owner, { role: 'manager' }),
  'a colleague': ({ owner }) => createStaff(server, owner),
  "another outlet's manager": async ({ owner }) =>
    createStaff(server, await createOutlet(server, owner), { role: 'manager' }),
  "another business's owner": () => createOwner(server),
  'a client with no token': () => ({ client: server.anonymousClient }),
};

describe.each([
  ['the person', { read: 200, request: 403, open: 204, upload: 200 }],
  ['the owner', { read: 200, request: 201, open: 403, upload: 403 }],
  ['their manager', { read: 200, request: 201, open: 403, upload: 403 }],
  ['a colleague', { read: 403, request: 403, open: 403, upload: 403 }],
  ["another outlet's manager", { read: 403, request: 403, open: 403, upload: 403 }],
  ["another business's owner", { read: 404, request: 404, open: 404, upload: 404 }],
  ['a client with no token', { read: 401, request: 401, open: 401, upload: 401 }],
])('%s', (userName, expectedStatuses) => {
  async function createScenario() {
    const pendingSelfie = await createPendingSelfie(server);

    return { ...pendingSelfie, user: await USERS[userName](pendingSelfie) };
  }

  it(`gets ${expectedStatuses.read} for the photo, its request and the list`, async () => {
    const { staff, path, user } = await createScenario();
    await uploadSelfie(server, { staff, path });

    for (const readPath of [`${path}/photo`, path, `/staff/${staff.staffId}/selfie-requests`]) {
      expect((await user.client.get(readPath)).status).toBe(expectedStatuses.read);
    }
  });

  it(`gets ${expectedStatuses.request} for a new request`, async () => {
    const { staff, user } = await createScenario();

    expect((await sendSelfieRequest(user, staff)).status).toBe(expectedStatuses.request);
  });

  it(`gets ${expectedStatuses.open} for marking the request opened`, async () => {
    const { path, user } = await createScenario();

    expect((await user.client.post(`${path}/open`)).status).toBe(expectedStatuses.open);
  });

  it(`gets ${expectedStatuses.upload} for an upload`, async () => {
    const { path, user } = await createScenario();

    const { status } = await uploadSelfie(server, { staff: user, path });

    expect(status).toBe(expectedStatuses.upload);
  });
});

it('answers 404 for the photo of an unanswered request', async () => {
  const { owner, path } = await createPendingSelfie(server);

  expect((await owner.client.get(`${path}/photo`)).status).toBe(404);
});
