import { expect, it } from 'vitest';

import { createUser, startTestServer } from '../../test';

const server = await startTestServer({ sessionRequestsPerMinute: 2 });

it('throttles only the session that exceeds its limit', async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  await user.client.get('/me');
  await user.client.get('/me');

  expect((await user.client.get('/me')).status).toBe(429);
  expect((await otherUser.client.get('/me')).status).toBe(200);
});
