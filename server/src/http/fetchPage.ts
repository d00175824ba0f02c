import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { createInvalidInputError } from './parseInput';

interface PageOrder {
  /** Non-null columns or expressions that are unique together, such as `['staff.name', 'staff.id']`. */
  columns: (string | Expression<unknown>)[];
  direction: 'asc' | 'desc';
}

export interface RowPage<Row> {
  rows: Row[];
  nextCursor: string | null;
}

function encodeCursor(sortKey: string[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor(cursor: string, columnCount: number): string[] {
  try {
    const sortKey: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(columnCount).parse(sortKey);
  } catch {
    throw createInvalidInputError({ cursor: 'invalid' });
  }
}

/** Runs `query`, which has no order or limit of its own, with keyset pagination. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { columns, direction }: PageOrder,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<RowPage<Row>> {
  const keys = columns.map((column) => (typeof column === 'string' ? sql.ref(column) : column));

  let pageQuery = query.limit(limit + 1);
  for (const key of keys) {
    pageQuery = pageQuery.orderBy(key, direction);
  }
  if (cursor) {
    const lastSortKey = decodeCursor(cursor, keys.length);
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery.where(
      sql`(${sql.join(keys)})`,
      operator,
      sql`(${sql.join(lastSortKey)})`,
    );
  }

  // The key is read as text because a Date would drop a timestamp's microseconds.
  const textKeys = keys.map((key) => sql`(${key})::text`);
  const keyedRows = await pageQuery
    .select(sql`array[${sql.join(textKeys)}]`.as('sortKey'))
    .$castTo<{ sortKey: string[] }>()
    .execute();

  const lastRow = keyedRows.length > limit ? keyedRows[limit - 1] : undefined;
  return {
    rows: keyedRows.slice(0, limit).map(({ sortKey, ...row }) => row as Row),
    nextCursor: lastRow ? encodeCursor(lastRow.sortKey) : null,
  };
}
