import { describe, expect, it } from 'vitest';

import { createOwner, createStaff, insertFinalAugustRun, startTestServer } from '../../../test';

const server = await startTestServer();

async function createOwnerWithFinalAugust() {
  const owner = await createOwner(server);
  await insertFinalAugustRun(server, owner);
  return owner;
}

describe.each([
  ['patch', '', 'joinDate', { joinDate: '2026-09-01' }],
  ['put', '/pay-terms', 'effectiveFrom', {}],
  ['put', '/schedule', 'effectiveFrom', {}],
  ['post', '/transfer', 'effectiveFrom', {}],
  ['post', '/deactivate', 'endDate', {}],
  ['post', '/reactivate', 'rejoinDate', { status: 'inactive', endDate: '2026-06-30' }],
])('%s /staff/:staffId%s after August is final', (method, pathSuffix, dateField, columns) => {
  async function sendChange(date) {
    const owner = await createOwnerWithFinalAugust();
    const { staffId, outletId } = await createStaff(server, owner, columns);
    const body = {
      payType: 'daily',
      ratePaise: 600_00,
      schedule: null,
      outletId,
      [dateField]: date,
    };

    return owner.client[method](`/staff/${staffId}${pathSuffix}`, body);
  }

  it('refuses a date in July', async () => {
    expect((await sendChange('2026-07-15')).body.error.code).toBe('payroll_period_closed');
  });

  it('accepts a date in August', async () => {
    expect((await sendChange('2026-08-15')).status).toBe(200);
  });
});
