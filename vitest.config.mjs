import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Behind UTC and with daylight saving, so code that uses the process's time zone fails.
const FOREIGN_TIME_ZONE = 'America/Los_Angeles';

const DOMAIN_TESTS = ['domain/src/**/*.test.ts'];

/** The server tests that assign instants to workdays. */
const WORKDAY_TESTS = [
  'server/src/features/{attendance,corrections,punches,reviews}/*.test.ts',
  'server/src/features/outlets/{editsAndScans,scheduleHistory}.test.ts',
];

const INTEGRATION_TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
};

const SERVER_OPTIONS = {
  ...INTEGRATION_TIMEOUTS,
  globalSetup: 'server/test/globalSetup.ts',
  // Each file has its own server and database, and loading the server's modules takes seconds.
  isolate: false,
};

export default defineConfig({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      { test: { name: 'domain', include: DOMAIN_TESTS, env: { TZ: 'UTC' } } },
      {
        test: { name: 'domain-los-angeles', include: DOMAIN_TESTS, env: { TZ: FOREIGN_TIME_ZONE } },
      },
      {
        test: {
          name: 'server',
          include: ['server/src/**/*.test.ts', 'dev/server/src/**/*.test.ts'],
          env: { TZ: FOREIGN_TIME_ZONE },
          ...SERVER_OPTIONS,
        },
      },
      { test: { name: 'builds', include: ['e2e/builds/**/*.test.ts'] } },
      {
        test: {
          name: 'screenshots',
          include: ['e2e/screenshots/*.test.ts'],
          ...INTEGRATION_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'server-utc',
          include: WORKDAY_TESTS,
          env: { TZ: 'UTC' },
          ...SERVER_OPTIONS,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['e2e/faults/**/*.test.ts'],
          globalSetup: ['server/test/globalSetup.ts', 'e2e/faults/test/globalSetup.ts'],
          // A test starts up to two server processes and can wait for a job's retry backoff.
          testTimeout: 120_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 45_000 } },
        },
      },
      {
        test: {
          name: 'web',
          include: ['e2e/web/**/*.test.ts'],
          globalSetup: ['server/test/globalSetup.ts', 'e2e/web/test/globalSetup.ts'],
          ...INTEGRATION_TIMEOUTS,
        },
      },
    ],
  },
});
