import { expect, it } from 'vitest';

import {
  buildPunch,
  DEFAULT_SCHEDULE,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';
import { enqueueJob } from '../../jobs/enqueueJob';
import { deleteExpiredPingsJob } from './deleteExpiredPingsJob';
import { createFieldWorkplace, listStoredTimes, syncPingsAt } from './test/builders';

const server = await startTestServer();

function correctDay({ owner, staff }, change) {
  return owner.client
    .put(`/staff/${staff.staffId}/attendance/2026-09-22/correction`, {
      ...change,
      reason: 'Forgot',
    })
    .expect(200);
}

it('deletes the pings after a check-out that syncs late', async () => {
  const workplace = await createFieldWorkplace(server);
  await syncPingsAt(workplace.staff, ['17:50', '18:10']);

  await syncPunches(server, workplace.staff, [buildPunch(workplace, '18:00')]);

  expect(await listStoredTimes(server, workplace.staff)).toEqual(['17:50']);
});

it('deletes them also when the field flag was removed before the check-out synced', async () => {
  const workplace = await createFieldWorkplace(server);
  const { owner, staff } = workplace;
  await syncPingsAt(staff, ['17:50', '18:10']);
  await owner.client.patch(`/staff/${staff.staffId}`, { isField: false }).expect(200);

  await syncPunches(server, staff, [buildPunch(workplace, '18:00')]);

  expect(await listStoredTimes(server, staff)).toEqual(['17:50']);
});

it('keeps no later ping when it arrives together with the check-out', async () => {
  const workplace = await createFieldWorkplace(server);

  await Promise.all([
    syncPingsAt(workplace.staff, ['17:50', '18:10']),
    syncPunches(server, workplace.staff, [buildPunch(workplace, '18:00')]),
    syncPingsAt(workplace.staff, ['18:20']),
  ]);

  expect(await listStoredTimes(server, workplace.staff)).toEqual(['17:50']);
});

it.each([
  [{ inTime: '10:00', outTime: '18:00' }, ['12:00']],
  [{ class: 'absent' }, ['09:30', '12:00', '21:00']],
])('after the correction %j keeps the pings at %j', async (change, expectedTimes) => {
  const workplace = await createFieldWorkplace(server);
  await syncPingsAt(workplace.staff, ['09:30', '12:00', '21:00']);

  await correctDay(workplace, change);

  expect(await listStoredTimes(server, workplace.staff)).toEqual(expectedTimes);
});

it('keeps the pings of the day before a corrected day', async () => {
  const workplace = await createFieldWorkplace(server, ['2026-09-21 09:00']);
  await syncPingsAt(workplace.staff, ['2026-09-21 23:50']);

  await correctDay(workplace, { inTime: '09:00', outTime: '18:00' });

  expect(await listStoredTimes(server, workplace.staff)).toEqual(['23:50']);
});

it('stores no ping that syncs after a correction and lies beyond its out time', async () => {
  const workplace = await createFieldWorkplace(server);
  await correctDay(workplace, { inTime: '09:00', outTime: '18:00' });

  await syncPingsAt(workplace.staff, ['17:50', '18:10']);

  expect(await listStoredTimes(server, workplace.staff)).toEqual(['17:50']);
});

it('deletes the pings after a workday that a new schedule ends earlier', async () => {
  const { owner, staff } = await createFieldWorkplace(server, ['2026-09-21 11:00'], {
    schedule: { shiftStart: '11:00', shiftEnd: '23:00' },
  });
  await syncPingsAt(staff, ['2026-09-21 23:50', '01:00']);

  await owner.client
    .put(`/staff/${staff.staffId}/schedule`, {
      effectiveFrom: '2026-09-21',
      schedule: DEFAULT_SCHEDULE,
    })
    .expect(200);

  expect(await listStoredTimes(server, staff)).toEqual(['23:50']);
});

it('deletes only the pings that are over 13 months old', async () => {
  const { staff } = await createFieldWorkplace(server);
  await syncPingsAt(staff, ['11:59', '12:00']);
  server.clock.setTime(toIsoInstant('2027-10-22 12:00'));

  await enqueueJob(server.db, deleteExpiredPingsJob, {});

  await expect.poll(() => listStoredTimes(server, staff)).toEqual(['12:00']);
});
