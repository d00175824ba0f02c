import { describe, expect, it } from 'vitest';

import {
  buildPunch,
  createStaff,
  createWorkplace,
  getAttendanceDay,
  OUTLET_POSITION,
  scanCheckpoint,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';

const server = await startTestServer();

const TWO_KM_NORTH = { lat: OUTLET_POSITION.lat + 2000 / 111_195 };
const TWO_KM_SOUTH = { lat: OUTLET_POSITION.lat - 2000 / 111_195 };

async function createChangedWorkplace(action, time) {
  const workplace = await createWorkplace(server);
  const { owner, checkpoint } = workplace;
  server.clock.setTime(toIsoInstant(time));
  await owner.client.post(`/checkpoints/${checkpoint.checkpointId}/${action}`).expect(200);
  return workplace;
}

describe('relocation', () => {
  it('rejects a scan 2 km away as moved', async () => {
    const workplace = await createWorkplace(server);

    expect((await scanCheckpoint(server, workplace, '09:00', TWO_KM_NORTH)).reason).toBe('moved');
  });

  it('fixes the checkpoint where it is first scanned after Allow relocation', async () => {
    const workplace = await createChangedWorkplace('allow-relocation', '09:00');

    const results = [
      await scanCheckpoint(server, workplace, '09:05', TWO_KM_NORTH),
      await scanCheckpoint(server, workplace, '09:10'),
      await scanCheckpoint(server, workplace, '18:00', TWO_KM_NORTH),
    ];

    expect(results).toMatchObject([{ kind: 'in' }, { reason: 'moved' }, { kind: 'out' }]);
  });

  it('tells the owner who moved the checkpoint and how far', async () => {
    const workplace = await createChangedWorkplace('allow-relocation', '09:00');

    await scanCheckpoint(server, workplace, '09:05', TWO_KM_NORTH);

    expect(server.pushes).toMatchObject([
      {
        userId: workplace.owner.userId,
        data: { type: 'checkpoint_moved', staffName: 'Ravi Kumar', distanceM: 2000 },
      },
    ]);
  });

  it('lets only one of two concurrent scans move the checkpoint', async () => {
    const workplace = await createChangedWorkplace('allow-relocation', '09:00');
    const colleague = await createStaff(server, workplace.owner);

    const results = await Promise.all([
      scanCheckpoint(server, workplace, '09:05', TWO_KM_NORTH),
      scanCheckpoint(server, { ...workplace, staff: colleague }, '09:05', TWO_KM_SOUTH),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['rejected', 'valid']);
  });

  it('accepts an offline scan taken at the old position before the move', async () => {
    const workplace = await createChangedWorkplace('allow-relocation', '12:00');
    await scanCheckpoint(server, workplace, '12:05', TWO_KM_NORTH);

    const results = await syncPunches(server, workplace.staff, [buildPunch(workplace, '09:00')]);

    expect(results).toMatchObject([{ status: 'valid', kind: 'in' }]);
  });
});

describe('a code revoked at 12:00', () => {
  it('counts and flags a scan of 09:00 that syncs at 14:00', async () => {
    const workplace = await createChangedWorkplace('revoke', '12:00');
    server.clock.setTime(toIsoInstant('14:00'));

    await syncPunches(server, workplace.staff, [buildPunch(workplace, '09:00')]);

    expect(await getAttendanceDay(workplace.staff)).toMatchObject({
      isCheckedIn: true,
      flags: ['revoked_checkpoint_secret'],
    });
  });

  it('rejects a scan of 12:05', async () => {
    const workplace = await createChangedWorkplace('revoke', '12:00');

    const result = await scanCheckpoint(server, workplace, '12:05');

    expect(result.reason).toBe('invalid_checkpoint_secret');
  });
});
