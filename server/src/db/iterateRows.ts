import { randomUUID } from 'node:crypto';

import { type Expression, sql } from 'kysely';

import type { Database } from './database';

const FETCH_ROW_COUNT = 500;

/** Reads the rows of `query` through a cursor, so that memory does not grow with their number. */
export async function* iterateRows<Row>(
  transaction: Database,
  query: Expression<Row>,
): AsyncGenerator<Row> {
  const cursor = sql.id(randomUUID());
  const fetchQuery = sql<Row>`fetch ${sql.lit(FETCH_ROW_COUNT)} from ${cursor}`;
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(transaction);

  let rows: Row[];
  do {
    ({ rows } = await fetchQuery.execute(transaction));
    yield* rows;
  } while (rows.length === FETCH_ROW_COUNT);

  await sql`close ${cursor}`.execute(transaction);
}
