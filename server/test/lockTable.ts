import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const BLOCKED_BACKENDS = `
  select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
`;

/** Blocks writes to `table`, which pauses a request or a job at a known statement. */
export async function lockTable({ databaseUrl }, table: string) {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query(`begin; lock table ${table} in share mode`);

  const countBlockedWrites = async () => (await connection.query(BLOCKED_BACKENDS)).rowCount;

  return {
    waitForBlockedWrites: (count = 1) =>
      expect.poll(countBlockedWrites).toBeGreaterThanOrEqual(count),
    /** Drops the blocked connections, then releases the lock. */
    terminateBlockedWrites: () =>
      connection.query(
        `select pg_terminate_backend(pid) from (${BLOCKED_BACKENDS}) as blocked; rollback`,
      ),
    release: () => connection.query('rollback'),
  };
}
