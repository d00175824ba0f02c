import { afterAll, expect, it } from 'vitest';

import { createApiClient } from '../../../server/test';
import { findSignInCode } from './findSignInCode';
import { spawnTestServer } from './spawnTestServer';

const server = await spawnTestServer();
const client = createApiClient(server);
afterAll(server.stop);

async function requestCode(email) {
  await client.post('/auth/request', { email });
  return { email, code: findSignInCode(await server.listEmails(), email) };
}

it('lists the e-mails that the child process received', async () => {
  const credentials = await requestCode('first@example.com');

  expect((await client.post('/auth/verify', credentials)).status).toBe(200);
});

it("sets the child process's clock", async () => {
  const credentials = await requestCode('second@example.com');

  await server.setTime('2026-09-23T09:00:00+05:30');

  expect((await client.post('/auth/verify', credentials)).body.error.code).toBe('invalid_code');
});
