import { createTemporaryDatabase } from '@dinbahi/dev-server/databases';
import { DEFAULT_TEST_TIME } from '@dinbahi/dev-server/fakeClock';
import { startDevServer, type DevServerOptions } from '@dinbahi/dev-server/startDevServer';
import { afterAll, beforeEach, inject } from 'vitest';

import { createApiClient } from './createApiClient';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts a server on its own database; await it at the top of a test file. Each test begins with
 * the clock at DEFAULT_TEST_TIME and no recorded e-mails or pushes. Rows stay for the whole file.
 */
export async function startTestServer(overrides: Partial<DevServerOptions> = {}) {
  const database = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const server = await startDevServer({ databaseUrl: database.url, ...overrides });

  beforeEach(() => {
    server.clock.setTime(DEFAULT_TEST_TIME);
    server.emails.length = 0;
    server.pushes.length = 0;
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  return {
    ...server,
    db: server.context.db,
    databaseUrl: database.url,
    anonymousClient: createApiClient(server),
  };
}
