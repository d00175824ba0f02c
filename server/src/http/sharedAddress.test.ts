import { describe, expect, it } from 'vitest';

import {
  buildPunch,
  createApiClient,
  createCheckpoint,
  createOwner,
  generatePhone,
  startTestServer,
  syncPunches,
} from '../../test';

const STAFF_COUNT = 100;
const OUTLET_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '198.51.100.9';

const server = await startTestServer({ trustedProxyCount: 1 });

/** Adds a person, who then asks for a code, mistypes it, signs in, joins and scans. */
async function runFirstDay(owner, checkpoint) {
  const phone = generatePhone();
  const person = { name: 'Ravi Kumar', phone, payType: 'daily', ratePaise: 600_00 };
  const { body: record } = await owner.client.post(`/outlets/${owner.outletId}/staff`, person);

  await server.anonymousClient.post('/auth/request', { phone }).expect(200);
  const { body: credentials } = await owner.client.post(`/staff/${record.id}/sign-in-code`);
  const wrongCode = credentials.code === '000000' ? '000001' : '000000';
  await server.anonymousClient.post('/auth/verify', { phone, code: wrongCode }).expect(400);
  const signIn = await server.anonymousClient.post('/auth/verify', credentials).expect(200);

  const staff = { staffId: record.id, client: createApiClient(server, signIn.body.token) };
  await staff.client.post('/invites/accept', { inviteCode: record.inviteCode }).expect(200);
  const [result] = await syncPunches(server, staff, [buildPunch({ staff, checkpoint }, '09:00')]);
  return result.kind;
}

it(`lets ${STAFF_COUNT} people behind one address sign in, join and scan at once`, async () => {
  const owner = await createOwner(server);
  const checkpoint = await createCheckpoint(server, owner);

  const punchKinds = await Promise.all(
    Array.from({ length: STAFF_COUNT }, () => runFirstDay(owner, checkpoint)),
  );

  expect(punchKinds).toEqual(Array(STAFF_COUNT).fill('in'));
});

describe('the sign-in limit of an address', () => {
  function requestCode(forwardedFor) {
    return server.anonymousClient
      .post('/auth/request', { phone: generatePhone() })
      .set('X-Forwarded-For', forwardedFor);
  }

  async function setRequestCount(points, address = OUTLET_ADDRESS) {
    await server.db.deleteFrom('rateLimits').execute();
    await requestCode(address);
    await server.db.updateTable('rateLimits').set({ points }).execute();
  }

  it.each([
    [2999, 200],
    [3000, 429],
  ])('after %i requests answers %i', async (requestCount, expectedStatus) => {
    await setRequestCount(requestCount);

    expect((await requestCode(OUTLET_ADDRESS)).status).toBe(expectedStatus);
  });

  it('does not affect another address behind the same proxy', async () => {
    await setRequestCount(3000);

    expect((await requestCode(OTHER_ADDRESS)).status).toBe(200);
  });

  it('counts the addresses of one IPv6 /64 together', async () => {
    await setRequestCount(3000, '2001:db8:1:2::1');

    expect((await requestCode('2001:db8:1:2::2')).status).toBe(429);
  });

  it('ignores an X-Forwarded-For entry that the client adds', async () => {
    await setRequestCount(3000);

    expect((await requestCode(`${OTHER_ADDRESS}, ${OUTLET_ADDRESS}`)).status).toBe(429);
  });
});
