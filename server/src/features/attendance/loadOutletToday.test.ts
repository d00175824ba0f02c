import { expect, it } from 'vitest';

import {
  createOutlet,
  createStaff,
  createWorkplace,
  scanCheckpoint,
  startTestServer,
  toIsoInstant,
} from '../../../test';

const server = await startTestServer();

async function getToday(owner) {
  const response = await owner.client.get(`/outlets/${owner.outletId}/today`).expect(200);
  return response.body;
}

it('counts present, late, absent, expected and off staff', async () => {
  const workplace = await createWorkplace(server);
  const { owner } = workplace;
  const lateStaff = await createStaff(server, owner);
  await createStaff(server, owner);
  await createStaff(server, owner, { schedule: { shiftStart: '14:00' } });
  await createStaff(server, owner, { schedule: { weeklyOff: [2] } });

  await scanCheckpoint(server, workplace, '09:00');
  await scanCheckpoint(server, { ...workplace, staff: lateStaff }, '09:24');

  expect((await getToday(owner)).counts).toEqual({
    present: 2,
    late: 1,
    absent: 1,
    onLeave: 0,
    notInYet: 1,
    off: 1,
  });
});

it('lists the latest check-in first, with its checkpoint', async () => {
  const workplace = await createWorkplace(server);
  await createStaff(server, workplace.owner, { name: 'Arif Sheikh' });
  const lastStaff = await createStaff(server, workplace.owner, { name: 'Suresh Yadav' });

  await scanCheckpoint(server, workplace, '09:02:17.123');
  await scanCheckpoint(server, { ...workplace, staff: lastStaff }, '09:10');

  expect((await getToday(workplace.owner)).entries).toMatchObject([
    { name: 'Suresh Yadav', status: 'checked_in', checkpointName: 'Front door' },
    { name: 'Ravi Kumar', status: 'checked_in', checkpointName: 'Front door' },
    { name: 'Arif Sheikh', status: 'not_in_yet', checkpointName: null },
  ]);
});

it('shows a night worker as checked in after midnight', async () => {
  const workplace = await createWorkplace(server, {
    schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
  });
  await scanCheckpoint(server, workplace, '2026-09-21 22:00');
  server.clock.setTime(toIsoInstant('2026-09-22 03:00'));

  expect((await getToday(workplace.owner)).entries).toMatchObject([
    { date: '2026-09-21', status: 'checked_in' },
  ]);
});

it('leaves out people who are not employed at the outlet today', async () => {
  const { owner, staff } = await createWorkplace(server);
  await createStaff(server, owner, { joinDate: '2026-09-23' });
  await createStaff(server, owner, { status: 'inactive', endDate: '2026-09-21' });
  await createStaff(server, await createOutlet(server, owner));

  expect((await getToday(owner)).entries).toMatchObject([{ staffId: staff.staffId }]);
});
