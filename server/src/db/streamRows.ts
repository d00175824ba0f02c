import { on } from 'node:events';

import type { CompiledQuery } from 'kysely';
import { type Pool, Query } from 'pg';

/**
 * Yields the rows of one query as they arrive, with the column names that the SQL gives them.
 * The connection is not paused, so memory stays bounded only if the consumer awaits no I/O.
 * Other consumers need `iterateRows`, which costs a transaction and a query for each batch.
 */
export async function* streamRows<Row>(
  pool: Pool,
  { sql, parameters }: CompiledQuery<Row>,
): AsyncGenerator<Row> {
  const client = await pool.connect();
  let isComplete = false;

  try {
    const query = new Query(sql, [...parameters]);
    const rowEvents = on(query, 'row', { close: ['end'] });
    // Closing the connection early fails the query after `rowEvents` has removed its listener.
    query.on('error', () => undefined);
    client.query(query);

    for await (const [row] of rowEvents) {
      yield row as Row;
    }
    isComplete = true;
  } finally {
    // A connection that may still be receiving rows is closed instead of reused.
    client.release(!isComplete);
  }
}
