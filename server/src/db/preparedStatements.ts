import { createHash } from 'node:crypto';

import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient, QueryResult } from 'pg';

const PREPARE_COMMENT = '/* prepare */';

/**
 * Ends a query (`.modifyEnd(PREPARE)`) that each connection should plan once and reuse. It is for
 * frequent key lookups whose SQL text is constant, where planning costs more than execution.
 */
export const PREPARE = sql.raw(PREPARE_COMMENT);

function runQuery(client: PoolClient, text: string, values: unknown[]): Promise<QueryResult> {
  const name = text.includes(PREPARE_COMMENT)
    ? createHash('sha256').update(text).digest('base64url')
    : undefined;
  return client.query({ name, text, values });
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
