import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test';
import { fetchPage } from './fetchPage';

const { db } = await startTestServer();

// Rows 2 and 3 tie on created_at, and the others differ from them by one microsecond.
const items = sql`(
  select * from (values
    (4, timestamptz '2026-09-22 03:30:00.000001Z'),
    (2, '2026-09-22 03:30:00.000002Z'),
    (3, '2026-09-22 03:30:00.000002Z'),
    (1, '2026-09-22 03:30:00.000003Z')
  ) as item (id, created_at)
)`;

function fetchItems(direction, pageQuery) {
  const query = db.selectFrom(items.as('items')).select('id');
  return fetchPage(query, { columns: ['items.createdAt', 'items.id'], direction }, pageQuery);
}

it.each([
  ['asc', [4, 2, 3, 1]],
  ['desc', [1, 3, 2, 4]],
])('returns each row once across pages in %s order', async (direction, expectedIds) => {
  const firstPage = await fetchItems(direction, { limit: 2 });
  const secondPage = await fetchItems(direction, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.rows, ...secondPage.rows]).toEqual(expectedIds.map((id) => ({ id })));
});

it('gives a full last page no cursor', async () => {
  expect((await fetchItems('asc', { limit: 4 })).nextCursor).toBeNull();
});

it('rejects a malformed cursor', async () => {
  await expect(fetchItems('asc', { limit: 2, cursor: 'malformed' })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { cursor: 'invalid' },
  });
});
