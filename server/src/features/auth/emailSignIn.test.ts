import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';
import { describe, expect, it } from 'vitest';

import {
  createApiClient,
  createOwner,
  createStaff,
  generateEmail,
  startTestServer,
} from '../../../test';

const server = await startTestServer();
const client = server.anonymousClient;

async function requestCode(email) {
  await client.post('/auth/request', { email }).expect(200);
  return findSignInCode(server.emails, email);
}

function verifyCode(email, code) {
  return client.post('/auth/verify', { email, code });
}

async function signIn(email) {
  return verifyCode(email, await requestCode(email));
}

function sendWrongCodes(email, correctCode, count) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: count }, () => verifyCode(email, wrongCode)));
}

describe('POST /auth/request', () => {
  it('answers a known and an unknown address with the same empty body', async () => {
    const owner = await createOwner(server);

    const known = await client.post('/auth/request', { email: owner.email });
    const unknown = await client.post('/auth/request', { email: generateEmail() });

    expect([known.status, known.body]).toEqual([200, {}]);
    expect([unknown.status, unknown.body]).toEqual([200, {}]);
  });

  it('mails the code in English and Hindi', async () => {
    const code = await requestCode(generateEmail());

    expect(server.emails[0].text).toContain(`Your Dinbahi sign-in code is ${code}`);
    expect(server.emails[0].text).toContain(`आपका कोड ${code} है`);
  });

  it('stores only a hash of the code', async () => {
    const code = await requestCode(generateEmail());

    const rows = await server.db.selectFrom('signInCodes').selectAll().execute();

    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('names the invalid field', async () => {
    const response = await client.post('/auth/request', { email: 'ravi' }).expect(400);

    expect(response.body.error.fieldErrors).toEqual({ email: 'invalid_email' });
  });

  it('refuses the eleventh request for one address', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));

    const response = await client.post('/auth/request', { email }).expect(429);

    expect(response.body.error.code).toBe('rate_limited');
  });
});

describe('POST /auth/verify', () => {
  it('creates a user at the first sign-in', async () => {
    const { body } = await signIn('new.owner@example.com');

    const account = await createApiClient(server, body.token).get('/me');

    expect(account.body).toMatchObject({
      user: { email: 'new.owner@example.com' },
      scopeStaffId: null,
      memberships: [],
    });
  });

  it('finds an existing user whatever the letter case', async () => {
    const owner = await createOwner(server);

    const response = await verifyCode(owner.email.toUpperCase(), await requestCode(owner.email));

    expect(response.body.memberships).toMatchObject([{ staffId: owner.staffId, role: 'owner' }]);
  });

  it('accepts a code once', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code that is %i minutes old with %i', async (ageMin, expectedStatus) => {
    const email = generateEmail();
    const code = await requestCode(email);
    server.clock.advanceMinutes(ageMin);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it("refuses another address's code", async () => {
    const response = await verifyCode(generateEmail(), await requestCode(generateEmail()));

    expect(response.body.error.code).toBe('invalid_code');
  });
});

describe('lockout', () => {
  it('accepts the correct code after four wrong ones', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses the correct code for 900 seconds after five wrong ones', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 5);

    const response = await verifyCode(email, code).expect(429);

    expect(response.body.error.code).toBe('sign_in_locked');
    expect(response.headers['retry-after']).toBe('900');
  });

  it('checks only five of twenty concurrent wrong codes', async () => {
    const email = generateEmail();

    const responses = await sendWrongCodes(email, await requestCode(email), 20);

    expect(responses.filter(({ status }) => status === 400)).toHaveLength(5);
  });

  it('keeps the failure count when a new code is requested', async () => {
    const email = generateEmail();
    await sendWrongCodes(email, await requestCode(email), 4);
    const newCode = await requestCode(email);
    await sendWrongCodes(email, newCode, 1);

    expect((await verifyCode(email, newCode)).status).toBe(429);
  });

  it('ends after 15 minutes', async () => {
    const email = generateEmail();
    await sendWrongCodes(email, await requestCode(email), 5);
    server.clock.advanceMinutes(15);

    expect((await signIn(email)).status).toBe(200);
  });

  it('leaves existing sessions working', async () => {
    const owner = await createOwner(server);
    await sendWrongCodes(owner.email, await requestCode(owner.email), 5);

    expect((await owner.client.get('/me')).status).toBe(200);
  });
});

describe('deactivated staff', () => {
  it('get 403 when they have no other record', async () => {
    const staff = await createStaff(server, await createOwner(server), { status: 'inactive' });

    const response = await signIn(staff.email);

    expect([response.status, response.body.error.code]).toEqual([403, 'staff_deactivated']);
  });

  it('sign in to the business where they are still active', async () => {
    const user = await createStaff(server, await createOwner(server), { status: 'inactive' });
    const { staffId } = await createStaff(server, await createOwner(server), { user });

    expect((await signIn(user.email)).body.memberships).toMatchObject([{ staffId }]);
  });

  it.each(['email', 'phone'])('sign in when an open invite has their %s', async (field) => {
    const staff = await createStaff(server, await createOwner(server), { status: 'inactive' });
    await createStaff(server, await createOwner(server), {
      [field]: staff[field],
      status: 'invited',
      inviteCode: `${field}2`.toUpperCase(),
      inviteExpiresAt: new Date('2026-09-29T00:00:00Z'),
    });

    expect((await signIn(staff.email)).status).toBe(200);
  });
});
