import { describe, expect, it } from 'vitest';

import {
  createOwner,
  createStaff,
  generatePhone,
  shareSignInCode,
  signInWithSharedCode,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

async function createEmployment(staffOptions = {}) {
  const owner = await createOwner(server);
  return { owner, staff: await createStaff(server, owner, staffOptions) };
}

function shareCode({ owner, staff }) {
  return shareSignInCode(owner, staff.staffId);
}

function requestCode(phone) {
  return server.anonymousClient.post('/auth/request', { phone });
}

function verifyCode(credentials) {
  return server.anonymousClient.post('/auth/verify', credentials);
}

function signInStaff({ owner, staff }) {
  return signInWithSharedCode(server, owner, staff.staffId);
}

async function listRequests({ client, businessId }) {
  const response = await client.get(`/businesses/${businessId}/sign-in-requests`);
  return response.body.signInRequests;
}

function updateStaff({ staffId }, columns) {
  return server.db.updateTable('staff').set(columns).where('id', '=', staffId).execute();
}

describe('a sign-in request by phone', () => {
  it('is listed for the owner', async () => {
    const { owner, staff } = await createEmployment({ phone: '+919876543210' });

    await requestCode('98765 43210');

    expect(await listRequests(owner)).toEqual([
      {
        staffId: staff.staffId,
        staffName: 'Ravi Kumar',
        phone: '+919876543210',
        requestedAt: '2026-09-22T03:30:00.000Z',
      },
    ]);
  });

  it('notifies only the owner, once for two requests in a row', async () => {
    const { owner, staff } = await createEmployment();
    await createStaff(server, owner, { role: 'manager' });

    await requestCode(staff.phone);
    await requestCode(staff.phone);

    expect(server.pushes).toMatchObject([
      { userId: owner.userId, data: { type: 'sign_in_requested', staffId: owner.staffId } },
    ]);
  });

  it('gets the same answer for a known and an unknown number', async () => {
    const { staff } = await createEmployment();

    const known = await requestCode(staff.phone);
    const unknown = await requestCode(generatePhone());

    expect([known.status, known.body]).toEqual([200, {}]);
    expect([unknown.status, unknown.body]).toEqual([200, {}]);
  });

  it('leaves the list when the owner shares a code', async () => {
    const { owner, staff } = await createEmployment();
    await requestCode(staff.phone);

    await shareCode({ owner, staff });

    expect(await listRequests(owner)).toEqual([]);
  });

  it('does not replace an unexpired shared code', async () => {
    const credentials = await shareCode(await createEmployment());

    await requestCode(credentials.phone);

    expect((await verifyCode(credentials)).status).toBe(200);
  });
});

describe('POST /staff/:staffId/sign-in-code', () => {
  it('records who shared a code with whom', async () => {
    const { owner, staff } = await createEmployment();

    await shareCode({ owner, staff });

    const entries = server.db.selectFrom('auditEntries').where('businessId', '=', owner.businessId);
    expect(await entries.selectAll().execute()).toMatchObject([
      {
        actorStaffId: owner.staffId,
        subjectStaffId: staff.staffId,
        event: { action: 'sign_in_code_shared' },
      },
    ]);
  });

  it('refuses a manager', async () => {
    const { owner, staff } = await createEmployment();
    const manager = await createStaff(server, owner, { role: 'manager' });

    expect((await manager.client.post(`/staff/${staff.staffId}/sign-in-code`)).status).toBe(403);
  });

  it("refuses the owner's own record", async () => {
    const owner = await createOwner(server);
    await updateStaff(owner, { phone: generatePhone() });

    expect((await owner.client.post(`/staff/${owner.staffId}/sign-in-code`)).status).toBe(403);
  });

  it('refuses a record with no phone number', async () => {
    const { owner, staff } = await createEmployment({ phone: null });

    const response = await owner.client.post(`/staff/${staff.staffId}/sign-in-code`);

    expect(response.body.error.code).toBe('staff_has_no_phone');
  });
});

describe('a shared code', () => {
  it('activates an invited record', async () => {
    const { owner, staff } = await createEmployment({ status: 'invited' });

    const { account } = await signInStaff({ owner, staff });

    expect(account.memberships).toMatchObject([{ staffId: staff.staffId }]);
  });

  it('signs in as the same user each time, who owns the offline queue', async () => {
    const employment = await createEmployment({ status: 'invited' });

    const first = await signInStaff(employment);
    const second = await signInStaff(employment);

    expect(second.account.user.id).toBe(first.account.user.id);
  });

  it("is void after the record's number changes", async () => {
    const { owner, staff } = await createEmployment();
    const credentials = await shareCode({ owner, staff });

    await updateStaff(staff, { phone: generatePhone() });

    expect((await verifyCode(credentials)).body.error.code).toBe('invalid_code');
  });

  it('gets 403 after the record is deactivated', async () => {
    const { owner, staff } = await createEmployment();
    const credentials = await shareCode({ owner, staff });

    await updateStaff(staff, { status: 'inactive' });

    expect((await verifyCode(credentials)).status).toBe(403);
  });
});

describe('a shared-code session', () => {
  it("opens none of the linked user's other businesses", async () => {
    const { owner, staff } = await createEmployment({ user: await createOwner(server) });

    const { account } = await signInStaff({ owner, staff });

    expect(account.memberships).toMatchObject([{ staffId: staff.staffId }]);
  });

  it("does not show the linked user's name or address", async () => {
    const employment = await createEmployment({ user: await createOwner(server) });

    const { account } = await signInStaff(employment);

    expect(account.user).toMatchObject({ name: 'Ravi Kumar', email: null });
  });

  it('cannot rename the account', async () => {
    const { client } = await signInStaff(await createEmployment());

    const response = await client.patch('/me', { name: 'Changed' });

    expect(response.body.error.code).toBe('full_session_required');
  });

  it('ends when the record is unlinked from its user', async () => {
    const { owner, staff } = await createEmployment();
    const { client } = await signInStaff({ owner, staff });

    await updateStaff(staff, { userId: null });

    expect((await client.get('/me')).status).toBe(401);
  });
});

describe('a number that a stranger locks with five wrong codes', () => {
  function lockNumber(phone, validCode = '') {
    const code = validCode === '000000' ? '000001' : '000000';
    return Promise.all(Array.from({ length: 5 }, () => verifyCode({ phone, code })));
  }

  it("keeps the person's existing sign-in", async () => {
    const employment = await createEmployment();
    const { client } = await signInStaff(employment);

    await lockNumber(employment.staff.phone);

    expect((await client.get(`/staff/${employment.staff.staffId}/scan-context`)).status).toBe(200);
  });

  it('refuses a code that was shared before', async () => {
    const credentials = await shareCode(await createEmployment());

    await lockNumber(credentials.phone, credentials.code);

    expect((await verifyCode(credentials)).status).toBe(429);
  });

  it('tells the owner instead of issuing a code that would be refused', async () => {
    const { owner, staff } = await createEmployment();
    await lockNumber(staff.phone);

    const response = await owner.client.post(`/staff/${staff.staffId}/sign-in-code`).expect(429);

    expect(response.body.error.code).toBe('sign_in_locked');
  });

  it('is unlocked after 15 minutes, also if the wrong codes continue', async () => {
    const employment = await createEmployment();
    await lockNumber(employment.staff.phone);
    server.clock.advanceMinutes(14);
    await lockNumber(employment.staff.phone);

    server.clock.advanceMinutes(1);

    expect((await verifyCode(await shareCode(employment))).status).toBe(200);
  });
});

describe('two businesses with the same number', () => {
  async function createEmployments() {
    const staffOptions = { phone: generatePhone(), status: 'invited' };
    return [await createEmployment(staffOptions), await createEmployment(staffOptions)];
  }

  it('keep their own codes', async () => {
    const [first, second] = await createEmployments();
    const credentials = await shareCode(first);

    await signInStaff(second);

    expect((await verifyCode(credentials)).body.scopeStaffId).toBe(first.staff.staffId);
  });

  it('get separate users', async () => {
    const [first, second] = await Promise.all((await createEmployments()).map(signInStaff));

    expect(second.account.user.id).not.toBe(first.account.user.id);
  });

  it("do not share a record's deactivation", async () => {
    const [first, second] = await createEmployments();
    await signInStaff(second);
    await updateStaff(second.staff, { status: 'inactive' });

    expect((await verifyCode(await shareCode(first))).status).toBe(200);
  });

  it("cannot reset the number's failure count with their own code", async () => {
    const [first, second] = await createEmployments();
    const wrongCredentials = { phone: first.staff.phone, code: '000000' };
    await Promise.all(Array.from({ length: 4 }, () => verifyCode(wrongCredentials)));

    await signInStaff(second);
    await verifyCode(wrongCredentials);

    expect((await verifyCode(wrongCredentials)).body.error.code).toBe('sign_in_locked');
  });
});
