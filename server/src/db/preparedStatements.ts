import {
  CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  type QueryResult,
  type RawBuilder,
} from 'kysely';
import type { Pool, PoolClient } from 'pg';

import type { Database } from './database';

const statementNameByText = new Map<string, string>();

/**
 * Returns a function that runs `statement` with values for its `$1`, `$2` and so on. It is for the
 * most frequent queries: Kysely compiles it once, and each connection plans it once.
 */
export function prepareStatement<Row>(
  name: string,
  statement: RawBuilder<Row>,
): (db: Database, values: unknown[]) => Promise<QueryResult<Row>> {
  let text: string | undefined;

  return (db, values) => {
    if (text === undefined) {
      text = statement.compile(db).sql;
      statementNameByText.set(text, name);
    }

    return db.executeQuery<Row>(CompiledQuery.raw(text, values));
  };
}

function runQuery(client: PoolClient, text: string, values: unknown[]): Promise<unknown> {
  return client.query({ name: statementNameByText.get(text), text, values });
}

/** pg prepares only the statements that have a name, and Kysely gives them none. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      // The type also has a cursor overload, which Kysely calls only in a dialect with a cursor.
      const query = runQuery.bind(null, client) as unknown as PostgresPoolClient['query'];
      return { query, release: client.release };
    },
    end: () => pool.end(),
  };
}
