import { expect, it } from 'vitest';

import { countQueries, createUser, startTestServer } from '../../test';

const server = await startTestServer({ sessionRequestsPerMinute: 10 });

it('throttles only the session that exceeds its limit', async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  await Promise.all(Array.from({ length: 10 }, () => user.client.get('/me').expect(200)));

  expect((await user.client.get('/me')).status).toBe(429);
  expect((await otherUser.client.get('/me')).status).toBe(200);
});

it('adds a query only after a tenth of the limit', async () => {
  const { client } = await createUser(server);

  const firstQueryCount = await countQueries(() => client.get('/me'));
  const secondQueryCount = await countQueries(() => client.get('/me'));

  expect(secondQueryCount - firstQueryCount).toBe(1);
});
