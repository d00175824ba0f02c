import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  buildPunch,
  createOutlet,
  createWorkplace,
  DEFAULT_SCHEDULE,
  getAttendanceDay,
  scanCheckpoint,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';
import { lockTable } from '../../../test/lockTable';
import { lockStaff } from '../attendance/lockStaff';

const server = await startTestServer();

async function countBlockedQueries() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);

  return rows.length;
}

it('counts four punches whose requests all read the day before any of them wrote', async () => {
  const workplace = await createWorkplace(server);
  const { staff } = workplace;
  server.clock.setTime(toIsoInstant('18:00'));
  const transaction = await server.db.startTransaction().execute();
  await lockStaff(transaction, [staff.staffId]);

  const syncs = ['09:00', '13:00', '14:00', '18:00'].map((time) =>
    syncPunches(server, staff, [buildPunch(workplace, time)]),
  );
  await expect.poll(countBlockedQueries).toBe(4);
  await transaction.rollback().execute();
  await Promise.all(syncs);

  expect(await getAttendanceDay(staff)).toMatchObject({ workedMin: 480 });
});

it('assigns a scan by a schedule that commits while the scan waits for the lock', async () => {
  const workplace = await createWorkplace(server);
  const { staffId } = workplace.staff;
  await scanCheckpoint(server, workplace, '2026-09-21 22:00');
  const schedule = { ...DEFAULT_SCHEDULE, shiftStart: '22:00', shiftEnd: '06:00' };
  const transaction = await server.db.startTransaction().execute();
  await lockStaff(transaction, [staffId]);
  await transaction
    .insertInto('staffSchedules')
    .values({ staffId, effectiveFrom: '2026-09-01', schedule })
    .execute();

  const scan = scanCheckpoint(server, workplace, '06:00');
  await expect.poll(countBlockedQueries).toBe(1);
  await transaction.commit().execute();

  expect(await scan).toMatchObject({ status: 'valid', kind: 'out' });
});

it('pairs scans by the schedule that an outlet gets during a transfer to it', async () => {
  const workplace = await createWorkplace(server);
  const { owner, staff } = workplace;
  const { outletId } = await createOutlet(server, owner);
  await scanCheckpoint(server, workplace, '2026-09-21 22:00');
  await scanCheckpoint(server, workplace, '06:00');
  const effectiveFrom = '2026-09-21';
  const nightShift = { shiftStart: '22:00', shiftEnd: '06:00', effectiveFrom };
  const lock = await lockTable(server, 'audit_entries');

  const transfer = Promise.resolve(
    owner.client.post(`/staff/${staff.staffId}/transfer`, { outletId, effectiveFrom }).expect(200),
  );
  await lock.waitForBlockedWrites();
  const edit = Promise.resolve(owner.client.patch(`/outlets/${outletId}`, nightShift).expect(200));
  await expect.poll(countBlockedQueries).toBe(2);
  await lock.release();
  await Promise.all([transfer, edit]);

  expect(await getAttendanceDay(staff, '2026-09-21')).toMatchObject({ workedMin: 480 });
});

it('stores a punch once when its retry arrives before it has committed', async () => {
  const workplace = await createWorkplace(server);
  const { staff } = workplace;
  const punch = buildPunch(workplace, '09:00');
  const lock = await lockTable(server, 'punches');

  const syncs = [syncPunches(server, staff, [punch]), syncPunches(server, staff, [punch])];
  await lock.waitForBlockedWrites(2);
  await lock.release();

  const expectedResults = [{ id: punch.id, status: 'valid', kind: 'in' }];
  expect(await Promise.all(syncs)).toEqual([expectedResults, expectedResults]);
});
