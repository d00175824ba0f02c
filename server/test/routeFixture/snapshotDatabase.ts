import type { Pool } from 'pg';

const LIST_TABLES_SQL = `
  select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  where table_schema = 'public' and is_generated = 'NEVER' and table_name !~ '^(kysely|socket_io)'
  group by table_name
`;

/** Copies every table, so that many requests can each start from the same rows. */
export async function snapshotDatabase(pool: Pool) {
  const { rows: tables } = await pool.query(LIST_TABLES_SQL);

  await pool.query('create schema snapshot');
  for (const { name } of tables) {
    await pool.query(`create table snapshot.${name} as table ${name}`);
  }

  // A refused request still counts towards a rate limit.
  const comparisons = tables
    .filter(({ name }) => name !== 'rate_limits')
    .map(
      ({ name }) => `
        select '${name}' as name
        where array(select entry::text from ${name} entry order by 1)
          <> array(select entry::text from snapshot.${name} entry order by 1)`,
    );

  // Audit entries are deleted only with their business. The inserts are one statement, whose
  // foreign keys are checked at its end, so their order does not matter.
  const deletions = tables.map(({ name }) => `delete from ${name};`);
  const insertions = tables.map(
    ({ name, columns }) => `
      restored_${name} as (
        insert into ${name} (${columns}) overriding system value
        select ${columns} from snapshot.${name}
      )`,
  );

  return {
    async restoreRows() {
      await pool.query(`delete from businesses; ${deletions.join('')}`);
      await pool.query({ name: 'restore', text: `with ${insertions.join()} select` });
    },

    async listChangedTables(): Promise<string[]> {
      const { rows } = await pool.query({ name: 'changes', text: comparisons.join(' union all') });
      return rows.map(({ name }) => name);
    },
  };
}
