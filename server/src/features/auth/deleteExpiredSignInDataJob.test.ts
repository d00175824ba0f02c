import { expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import { enqueueJob } from '../../jobs/enqueueJob';
import { deleteExpiredSignInDataJob } from './deleteExpiredSignInDataJob';

const server = await startTestServer();

it('deletes only the expired codes', async () => {
  await server.anonymousClient.post('/auth/request', { email: 'expired@example.com' });
  server.clock.advanceMinutes(10);
  await server.anonymousClient.post('/auth/request', { email: 'current@example.com' });

  await enqueueJob(server.db, deleteExpiredSignInDataJob, {});

  await expect
    .poll(() => server.db.selectFrom('signInCodes').select('authId').execute())
    .toEqual([{ authId: 'current@example.com' }]);
});
