import { expect, it } from 'vitest';

import {
  createCheckpoint,
  createOwner,
  createStaff,
  createWorkplace,
  scanCheckpoint,
  startTestServer,
  toIsoInstant,
} from '../../../test';

const server = await startTestServer();

async function getScanContext(staff) {
  const response = await staff.client.get(`/staff/${staff.staffId}/scan-context`).expect(200);
  return response.body;
}

it("gives a checkpoint's SHA-256 hash in place of its secret", async () => {
  const owner = await createOwner(server);
  const { checkpointId } = await createCheckpoint(server, owner, { secret: 'abc' });

  const { checkpoints } = await getScanContext(await createStaff(server, owner));

  expect(checkpoints).toEqual([
    {
      id: checkpointId,
      name: 'Front door',
      outletName: 'Vijay Nagar',
      secretHash: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      geofence: { lat: 22.7533, lng: 75.8937, radiusM: 150 },
      relocateUntil: null,
    },
  ]);
});

it("gives a night worker yesterday's workday after midnight", async () => {
  const workplace = await createWorkplace(server, {
    schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
  });
  await scanCheckpoint(server, workplace, '2026-09-21 22:00');
  server.clock.setTime(toIsoInstant('2026-09-22 03:00'));

  expect(await getScanContext(workplace.staff)).toMatchObject({
    today: { date: '2026-09-21', isCheckedIn: true },
    punches: [{ kind: 'in', checkpointName: 'Front door' }],
  });
});
