import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

import { enablePreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

/** A Kysely transaction is also a Database, so query functions accept either. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
