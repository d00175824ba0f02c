import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test';
import { prepareStatement } from './preparedStatements';
import { streamSnapshot } from './readSnapshot';

const { db } = await startTestServer();

it('returns dates as strings and bigints as numbers', async () => {
  const { rows } = await sql`
    select date '2026-06-10' as join_date, array[date '2026-06-10'] as dates, 3000000000 as net_paise
  `.execute(db);

  expect(rows).toEqual([{ joinDate: '2026-06-10', dates: ['2026-06-10'], netPaise: 3000000000 }]);
});

it('prepares a named statement once, and no other query', async () => {
  const selectSample = prepareStatement('select_sample', sql`select $1::int as sample`);

  const { rows } = await db.connection().execute(async (connection) => {
    await selectSample(connection, [1]);
    await selectSample(connection, [2]);
    await sql`select ${3}::int as other`.execute(connection);
    return sql`select statement from pg_prepared_statements`.execute(connection);
  });

  expect(rows).toEqual([{ statement: 'select $1::int as sample' }]);
});

async function getSetting(connection, name) {
  const { rows } = await sql`select current_setting(${name}) as value`.execute(connection);
  return rows[0].value;
}

it.each([
  ['idle_in_transaction_session_timeout', '1min'],
  ['lock_timeout', '15s'],
  ['jit', 'off'],
])('sets %s to %s', async (name, expectedValue) => {
  expect(await getSetting(db, name)).toBe(expectedValue);
});

it('does not time out an idle snapshot that is being streamed', async () => {
  const timeout = await streamSnapshot(db, (snapshot) =>
    getSetting(snapshot, 'idle_in_transaction_session_timeout'),
  );

  expect(timeout).toBe('0');
});
