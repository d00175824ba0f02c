import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The system's default is two hours, during which a vanished database host goes unnoticed. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/** PostgreSQL then ends the transaction of a hung or unreachable process, freeing its locks. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The app abandons a request after this long, so a longer wait only occupies a connection. */
const LOCK_TIMEOUT_MS = 15_000;

const TEXT_ARRAY_OID: number = 1009;
const DATE_ARRAY_OID: number = 1182;

/** By default pg returns `date` as a Date in the process's time zone and `bigint` as a string. */
function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(DATE_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    // JIT compilation takes longer than these queries run.
    options: '-c jit=off',
    types: createTypeParsers(),
  });

  // An `error` event with no listener ends the process. The pool only relays idle clients' errors.
  pool.on('error', (err) => logger.debug({ err }, 'Idle database connection removed from pool'));
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'Database connection lost'));
  });

  return pool;
}
