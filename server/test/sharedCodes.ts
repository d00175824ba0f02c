import { createApiClient } from './createApiClient';

/** Returns the body for `/auth/verify`. */
export async function shareSignInCode(owner, staffId) {
  const { body } = await owner.client.post(`/staff/${staffId}/sign-in-code`).expect(200);
  return { phone: body.phone, code: body.code };
}

export async function signInWithSharedCode(server, owner, staffId) {
  const credentials = await shareSignInCode(owner, staffId);
  const { body } = await server.anonymousClient.post('/auth/verify', credentials).expect(200);
  return { account: body, token: body.token, client: createApiClient(server, body.token) };
}
