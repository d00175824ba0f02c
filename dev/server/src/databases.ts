import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/dinbahi';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

interface TemporaryDatabase {
  url: string;
  /** Connections that are already open are not affected. */
  setAllowConnections(isAllowed: boolean): Promise<void>;
  drop(): Promise<void>;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runAdminStatement(statement: string): Promise<void> {
  return runStatement(buildDatabaseUrl('postgres'), statement);
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  try {
    await runStatement(DEVELOPMENT_DATABASE_URL, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_SQLSTATE)) {
      throw error;
    }
    await runAdminStatement(`create database ${getDatabaseIdentifier(DEVELOPMENT_DATABASE_URL)}`);
  }
}

/** Creates a database on the server at DATABASE_URL: empty, or a copy of `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<TemporaryDatabase> {
  const name = `dinbahi_test_${randomBytes(8).toString('hex')}`;
  const template = templateUrl ? getDatabaseIdentifier(templateUrl) : 'template0';
  await runAdminStatement(`create database ${name} template ${template}`);

  return {
    url: buildDatabaseUrl(name),
    setAllowConnections: (isAllowed) =>
      runAdminStatement(`alter database ${name} allow_connections ${isAllowed}`),
    drop: () => runAdminStatement(`drop database if exists ${name} with (force)`),
  };
}
