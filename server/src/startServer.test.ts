import { startMailSink } from '@dinbahi/dev-server/mailSink';
import { startDevServer } from '@dinbahi/dev-server/startDevServer';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { connectSocket, createApiClient, createOwner, startTestServer } from '../test';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';

const logger = createLogger('silent');
const server = await startTestServer({ logger });
const owner = await createOwner(server);

function startSecondServer(overrides = {}) {
  return startDevServer({ databaseUrl: server.databaseUrl, logger, ...overrides });
}

async function connectToDatabase() {
  const connection = new pg.Client(server.databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  return connection;
}

/** Starts a request and holds it on a table lock until `connection` rolls back. */
async function startBlockedRequest(connection, targetServer) {
  await connection.query('begin; lock table users');
  const pendingResponse = Promise.resolve(createApiClient(targetServer, owner.token).get('/me'));

  const waitingLocks = `select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect.poll(async () => (await connection.query(waitingLocks)).rowCount).toBeGreaterThan(0);
  return { pendingResponse };
}

function terminateOtherConnections(connection) {
  return connection.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `);
}

it('answers a request in progress before it stops', async () => {
  const secondServer = await startSecondServer();
  const connection = await connectToDatabase();
  const { pendingResponse } = await startBlockedRequest(connection, secondServer);

  const stopped = secondServer.stop();
  await connection.query('rollback');

  expect((await pendingResponse).status).toBe(200);
  await stopped;
});

it('answers 503 to a sign-in request while SMTP is down', async () => {
  const mailSink = await startMailSink();
  const mailer = createSmtpMailer(mailSink.smtpUrl, 'no-reply@example.com');
  const secondServer = await startSecondServer({ mailer });
  onTestFinished(secondServer.stop);
  await mailSink.stop();

  const response = await createApiClient(secondServer).post('/auth/request', {
    email: owner.email,
  });

  expect([response.status, response.body.error.code]).toEqual([503, 'mail_unavailable']);
});

it('answers 503 when its database connection drops, then recovers', async () => {
  const connection = await connectToDatabase();
  const { pendingResponse } = await startBlockedRequest(connection, server);

  await terminateOtherConnections(connection);

  expect((await pendingResponse).status).toBe(503);
  await expect.poll(async () => (await server.anonymousClient.get('/health')).status).toBe(200);
});

it('relays live updates between servers again after the database connections drop', async () => {
  const secondServer = await startSecondServer();
  onTestFinished(secondServer.stop);
  const { changes } = await connectSocket(secondServer, owner.token);

  await terminateOtherConnections(await connectToDatabase());

  await expect
    .poll(() => {
      server.context.realtime.publish({ topic: 'staff', businessId: owner.businessId });
      return changes.length;
    })
    .toBeGreaterThan(0);
});
