import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { connectSocket, OUTLET_POSITION, startTestServer } from '../test';
import { buildRequest, createRouteFixture, sendRequest } from '../test/routeFixture';
import { ROUTE_CASES } from '../test/routeTable';
import { enqueueJob } from './jobs/enqueueJob';
import { startJobRunner } from './jobs/startJobRunner';
import { createLogger } from './logger';

const TABLES_WITH_PRIVATE_VALUES = [
  'checkpoints',
  'location_pings',
  'outlets',
  'punches',
  'selfie_requests',
  'sessions',
  'sign_in_codes',
  'staff',
];

let logOutput = '';
const logger = createLogger('trace', {
  write(line) {
    // The digits of these fields could contain the sign-in code by chance.
    const { time, pid, ...entry } = JSON.parse(line);
    logOutput += `${JSON.stringify(entry)}\n`;
  },
});

const server = await startTestServer({ logger });
const { callers, values, callRoute } = await createRouteFixture(server);

const PRIVATE_VALUES = [
  values.signInCode,
  values.signInEmail,
  values.inviteCode,
  values.newEmployerInviteCode,
  values.secret,
  values.phone,
  callers.owner.token,
  callers.staff.token,
  String(OUTLET_POSITION.lat),
  String(OUTLET_POSITION.lng),
];

function listLoggedPrivateValues() {
  return PRIVATE_VALUES.filter((value) => logOutput.includes(value));
}

async function alterTables(action) {
  for (const table of TABLES_WITH_PRIVATE_VALUES) {
    await server.context.pool.query(`alter table ${table} ${action}`);
  }
}

async function callEveryRoute() {
  for (const routeCase of ROUTE_CASES) {
    await callRoute(routeCase, routeCase.allowed[0]);
  }
}

async function runFailingJob(name, run) {
  const job = { name, maxAttempts: 1, run };
  const runner = await startJobRunner(server.context, server.databaseUrl, [job]);
  onTestFinished(runner.stop);

  await enqueueJob(server.db, job, { secret: values.secret });
  await expect.poll(() => logOutput).toMatch(new RegExp(`"level":50.*${name}`));
}

it('logs no private value for successful requests and connections', async () => {
  await callEveryRoute();
  await connectSocket(server, callers.staff.token);

  expect(listLoggedPrivateValues()).toEqual([]);
});

it('logs no private value when the database refuses the rows that hold them', async () => {
  await alterTables('add constraint refuse_every_row check (false) not valid');
  onTestFinished(() => alterTables('drop constraint refuse_every_row'));

  for (const routeCase of ROUTE_CASES.filter(
    ({ route, body }) => body && route.startsWith('POST'),
  )) {
    await sendRequest(callers[routeCase.allowed[0]].client, buildRequest(routeCase, values));
  }

  expect(logOutput).toMatch(/"path":"\/punches\/sync".*refuse_every_row/);
  expect(listLoggedPrivateValues()).toEqual([]);
});

it("logs a failed job's SQLSTATE without its payload or the value that the error quotes", async () => {
  await runFailingJob('storePosition', ({ db }) =>
    sql`select ${`${OUTLET_POSITION.lat}N`}::float`.execute(db),
  );

  expect(logOutput).toContain('22P02');
  expect(listLoggedPrivateValues()).toEqual([]);
});

it("logs an SMTP refusal's reply code without the text that quotes the message", async () => {
  await server.anonymousClient.post('/auth/request', { email: 'ravi@mail.invalid' }).expect(503);

  expect(logOutput).toContain('"responseCode":550');
  expect(logOutput).not.toContain('ravi@mail.invalid');
});
