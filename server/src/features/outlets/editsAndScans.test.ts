import { describe, expect, it } from 'vitest';

import {
  buildPunch,
  createCheckpoint,
  createOutlet,
  createOwner,
  createStaff,
  OUTLET_POSITION,
  startTestServer,
  syncPunches,
} from '../../../test';

const server = await startTestServer();

/** 111 m north of the outlet's centre. */
const SCAN_POSITION = { lat: OUTLET_POSITION.lat + 0.001, lng: OUTLET_POSITION.lng, accuracyM: 5 };

async function syncPunch(staff, checkpoint, time) {
  const punch = buildPunch({ staff, checkpoint }, time, SCAN_POSITION);
  const [result] = await syncPunches(server, staff, [punch]);
  return result;
}

describe.each([
  [
    'a new centre',
    'moved',
    ({ client, outletId }) => client.patch(`/outlets/${outletId}`, { lat: 23 }),
  ],
  [
    'a smaller radius',
    'moved',
    ({ client, outletId }) => client.patch(`/outlets/${outletId}`, { radiusM: 50 }),
  ],
  [
    'a revoked code',
    'invalid_checkpoint_secret',
    ({ client, checkpointId }) => client.post(`/checkpoints/${checkpointId}/revoke`),
  ],
  [
    'a removed checkpoint',
    'inactive_checkpoint',
    ({ client, checkpointId }) => client.delete(`/checkpoints/${checkpointId}`),
  ],
  [
    'a deleted outlet',
    'inactive_checkpoint',
    ({ client, outletId }) => client.delete(`/outlets/${outletId}`),
  ],
])('%s at 12:00', (_description, expectedReason, sendEdit) => {
  async function syncPunchAfterEdit(time) {
    const owner = await createOwner(server);
    const outlet = await createOutlet(server, owner);
    const checkpoint = await createCheckpoint(server, outlet);

    server.clock.setTime('2026-09-22T12:00:00+05:30');
    await sendEdit({ ...owner, ...outlet, ...checkpoint });

    server.clock.setTime('2026-09-22T14:00:00+05:30');
    return syncPunch(await createStaff(server, owner), checkpoint, time);
  }

  it('leaves an offline scan from 09:00 valid', async () => {
    expect(await syncPunchAfterEdit('09:00')).toMatchObject({
      status: 'valid',
    });
  });

  it(`rejects a scan from 12:05 as ${expectedReason}`, async () => {
    expect(await syncPunchAfterEdit('12:05')).toMatchObject({
      status: 'rejected',
      reason: expectedReason,
    });
  });
});

it('pairs existing scans again after a backdated change to a night shift', async () => {
  const owner = await createOwner(server);
  const staff = await createStaff(server, owner);
  const checkpoint = await createCheckpoint(server, owner);
  await syncPunch(staff, checkpoint, '2026-09-21 22:00');
  await syncPunch(staff, checkpoint, '06:00');

  await owner.client.patch(`/outlets/${owner.outletId}`, {
    shiftStart: '22:00',
    shiftEnd: '06:00',
    effectiveFrom: '2026-09-21',
  });

  const range = { from: '2026-09-21', to: '2026-09-21' };
  const response = await owner.client.get(`/staff/${staff.staffId}/attendance`, range);
  expect(response.body.days).toMatchObject([{ class: 'full', workedMin: 480 }]);
});
