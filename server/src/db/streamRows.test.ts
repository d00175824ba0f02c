import { CompiledQuery } from 'kysely';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test';
import { streamRows } from './streamRows';

const server = await startTestServer();
const { pool } = server.context;

async function collectRows(statement, parameters = []) {
  const rows = [];
  for await (const row of streamRows(pool, CompiledQuery.raw(statement, parameters))) {
    rows.push(row);
  }

  return rows;
}

it('yields each row in order', async () => {
  const rows = await collectRows('select generate_series(1, $1::integer) as value', [3]);

  expect(rows).toEqual([{ value: 1 }, { value: 2 }, { value: 3 }]);
});

it('rejects when the query fails after its first rows', async () => {
  const rows = collectRows('select 1 / (3 - value) from generate_series(1, 3) as value');

  await expect(rows).rejects.toThrow('division by zero');
});

it('releases the connection when the consumer stops early', async () => {
  const rows = streamRows(pool, CompiledQuery.raw('select generate_series(1, 1000000)'));
  await rows.next();

  await rows.return();

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
