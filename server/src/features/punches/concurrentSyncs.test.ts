import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  buildPunch,
  createWorkplace,
  DEFAULT_SCHEDULE,
  getAttendanceDay,
  scanCheckpoint,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';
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
