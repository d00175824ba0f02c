import { createApiClient } from '../../../../test';

export const NEW_STAFF = { name: 'Pooja Verma', payType: 'monthly', ratePaise: 18_000_00 };

/** Adds a record through the API, and returns the response body. */
export async function addStaff(supervisor, fields = {}) {
  const { body } = await supervisor.client
    .post(`/outlets/${supervisor.outletId}/staff`, { ...NEW_STAFF, ...fields })
    .expect(201);
  return body;
}

export async function shareSignInCode(owner, staffId) {
  const { body } = await owner.client.post(`/staff/${staffId}/sign-in-code`).expect(200);
  return { phone: body.phone, code: body.code };
}

export async function signInWithSharedCode(server, owner, staffId) {
  const credentials = await shareSignInCode(owner, staffId);
  const { body } = await server.anonymousClient.post('/auth/verify', credentials).expect(200);
  return { token: body.token, client: createApiClient(server, body.token) };
}

export async function listAuditEvents(server, staffId) {
  const entries = await server.db
    .selectFrom('auditEntries')
    .select('event')
    .where('subjectStaffId', '=', staffId)
    .orderBy('id')
    .execute();
  return entries.map(({ event }) => event);
}
