import { createTemporaryDatabase } from '@dinbahi/dev-server/databases';
import { startMailSink } from '@dinbahi/dev-server/mailSink';
import { createDatabase } from '@dinbahi/server/db/database';
import { createPool } from '@dinbahi/server/db/pool';
import { createLogger } from '@dinbahi/server/logger';
import { inject, onTestFinished } from 'vitest';

import { createApiClient } from '../../../server/test/createApiClient';
import { spawnServer } from './spawnServer';

/** Distinguishes the server processes' database connections from the test's own. */
const APPLICATION_NAME = 'server_under_test';

export function addUrlParameter(url: string, name: string, value: string) {
  const result = new URL(url);
  result.searchParams.set(name, value);
  return result.toString();
}

/** Creates a database and an SMTP server for the current test's server processes to share. */
export async function createDeployment({ isMigrated = true } = {}) {
  const templateUrl = isMigrated ? inject('templateDatabaseUrl') : undefined;
  const database = await createTemporaryDatabase(templateUrl);
  const pool = createPool(database.url, 2, createLogger('silent'));
  const db = createDatabase(pool);
  const mailSink = await startMailSink();
  onTestFinished(async () => {
    await mailSink.stop();
    await pool.end();
    await database.drop();
  });

  const env = {
    DATABASE_URL: addUrlParameter(database.url, 'application_name', APPLICATION_NAME),
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: 'Dinbahi <no-reply@example.com>',
    PORT: '0',
  };

  /** The result also serves as the `server` argument of the builders in server/test. */
  async function startProcess(envOverrides = {}, command?: string[]) {
    const serverProcess = spawnServer({ ...env, ...envOverrides }, command);
    const { url } = await serverProcess.waitForLogEntry('Server listening');
    const anonymousClient = createApiClient({ url });

    return {
      ...serverProcess,
      url,
      db,
      clock: { now: () => new Date() },
      anonymousClient,
      createClient: ({ token }) => createApiClient({ url }, token),
      getHealthStatus: async () => (await anonymousClient.get('/health')).status,
    };
  }

  /** Drops the server processes' connections, and refuses new ones until `endOutage`. */
  async function startOutage() {
    const connection = await pool.connect();
    try {
      await database.setAllowConnections(false);
      await connection.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = $1`,
        [APPLICATION_NAME],
      );
    } finally {
      connection.release();
    }
  }

  return {
    env,
    databaseUrl: database.url,
    pool,
    mailSink,
    smtpPort: Number(new URL(mailSink.smtpUrl).port),
    startProcess,
    startOutage,
    endOutage: () => database.setAllowConnections(true),
  };
}
