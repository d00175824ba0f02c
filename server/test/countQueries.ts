import pg from 'pg';
import { vi } from 'vitest';

/** Counts the SQL statements that the server sends while `action` runs. */
export async function countQueries(action: () => PromiseLike<unknown>) {
  const spy = vi.spyOn(pg.Client.prototype, 'query');
  await action();
  const statements = spy.mock.calls.map(([query]) => query.text ?? query);
  spy.mockRestore();

  // The job runner and the Socket.IO adapter query in the background.
  return statements.filter((text) => !/graphile_worker|pg_notify|socket_io/.test(text)).length;
}
