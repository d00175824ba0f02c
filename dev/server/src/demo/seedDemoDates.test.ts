import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../server/test';
import { seedDemo } from './seedDemo';

describe.each([
  ['1 January at 00:05', '2027-01-01T00:05:00+05:30', '2026-11', '2026-12'],
  ['Sunday 31 January at 23:55', '2027-01-31T23:55:00+05:30', '2026-11', '2026-12'],
  ['Monday 1 March at 06:00', '2027-03-01T06:00:00+05:30', '2027-01', '2027-02'],
])('on %s', async (_description, time, finalMonth, draftMonth) => {
  const server = await startTestServer();
  const { ownerClient, outlet, restaurant } = await seedDemo(server, Date.parse(time));

  it('seeds a final month and then a draft month in both businesses', async () => {
    server.clock.setTime(time);

    const runs = await Promise.all([
      ownerClient.get(`/outlets/${outlet.id}/payroll-runs/${finalMonth}`),
      ownerClient.get(`/outlets/${outlet.id}/payroll-runs/${draftMonth}`),
      ownerClient.get(`/outlets/${restaurant.outlet.id}/payroll-runs/${finalMonth}`),
      ownerClient.get(`/outlets/${restaurant.outlet.id}/payroll-runs/${draftMonth}`),
    ]);

    expect(runs.map(({ status }) => status)).toEqual(['final', 'draft', 'final', 'draft']);
  });
});
