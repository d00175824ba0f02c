import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const BLOCKED_BACKENDS = `
  select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
`;

/** Blocks writes to `table`, which pauses a request or a job at a known statement. */
export async function lockTable({ databaseUrl }, table: string) {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query(`begin; lock table ${table} in share mode`);

  const countBlockedWrites = async () => (await connection.query(BLOCKED_BACKENDS)).rowCount;

  return {
    waitForBlockedWrite: () => expect.poll(countBlockedWrites).toBeGreaterThan(0),
    release: () => connection.query('rollback'),
  };
}
