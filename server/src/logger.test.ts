import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createUser, startTestServer } from '../test';
import { createLogger } from './logger';

const server = await startTestServer();

async function logRejection(promise) {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  await promise.catch((err) => logger.error({ err }, 'Request failed'));
  return lines.join('');
}

it("logs a violated constraint without the row's values", async () => {
  await createUser(server, { email: 'private@example.com' });

  const output = await logRejection(createUser(server, { email: 'private@example.com' }));

  expect(output).toContain('users_auth_id_key');
  expect(output).not.toContain('private@example.com');
});

it('logs the SQLSTATE of an invalid value without the value', async () => {
  const output = await logRejection(sql`select ${'22.7533N'}::float`.execute(server.db));

  expect(output).toContain('22P02');
  expect(output).not.toContain('22.7533');
});
