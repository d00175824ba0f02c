import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Matches `column` against `ids` with one parameter, however many ids there are. */
export function matchIds(column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Reads a timestamp as epoch milliseconds, which pg parses much faster than a Date. */
export function toEpochMs<Value extends number | null = number>(column: string): RawBuilder<Value> {
  return sql<Value>`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;
}
