import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../../../server/test';
import { seedBusiness } from './seedBusiness';
import { seedDemoOnce } from './seedDemoOnce';

const server = await startTestServer();
const nowMs = server.clock.now().getTime();

// A seed that was interrupted after its first step.
const { ownerClient } = await seedBusiness(server);
await seedDemoOnce(server, nowMs);

it('replaces the business of an interrupted seed with a complete one', async () => {
  const { memberships } = await ownerClient.get('/me');
  const { staff } = await ownerClient.get(`/businesses/${memberships[0].businessId}/staff`);

  expect(memberships).toHaveLength(2);
  expect(staff.map(({ name }) => name)).toContain('Deepak Chouhan');
});

it('does not seed again after a completed seed', async () => {
  const onSeedStart = vi.fn();

  await seedDemoOnce(server, nowMs, onSeedStart);

  expect(onSeedStart).not.toHaveBeenCalled();
});
