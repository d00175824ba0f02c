import { expect, it } from 'vitest';

import { createUser, generatePhone, startTestServer } from '../../test';

const server = await startTestServer({ sessionRequestsPerMinute: 2 });

it('throttles only the session that exceeds its limit', async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  await user.client.get('/me');
  await user.client.get('/me');

  expect((await user.client.get('/me')).status).toBe(429);
  expect((await otherUser.client.get('/me')).status).toBe(200);
});

it('accepts sign-in requests from 100 people behind one address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 100 }, () =>
      server.anonymousClient.post('/auth/request', { phone: generatePhone() }),
    ),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(100);
});
