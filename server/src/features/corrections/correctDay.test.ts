import { expect, it } from 'vitest';

import {
  createStaff,
  createWorkplace,
  getAttendanceDay,
  scanCheckpoint,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

const MONDAY = '2026-09-21';

function getCorrectionPath(staff, date = MONDAY) {
  return `/staff/${staff.staffId}/attendance/${date}/correction`;
}

function correctDay({ owner, staff }, fields, date) {
  return owner.client.put(getCorrectionPath(staff, date), {
    reason: 'Phone was broken',
    ...fields,
  });
}

it('shows staff who corrected their day, when and why', async () => {
  const workplace = await createWorkplace(server);

  await correctDay(workplace, { class: 'full' }).expect(200);

  expect(await getAttendanceDay(workplace.staff, MONDAY)).toMatchObject({
    class: 'full',
    correction: {
      correctedByName: 'Anil Agrawal',
      correctedAt: '2026-09-22T03:30:00.000Z',
      reason: 'Phone was broken',
    },
  });
});

it('classifies a day from corrected times', async () => {
  const workplace = await createWorkplace(server);

  const response = await correctDay(workplace, { inTime: '09:00', outTime: '18:40' }).expect(200);

  expect(response.body).toMatchObject({ class: 'full', workedMin: 580, overtimeMin: 40 });
});

it('takes precedence over a scanned break', async () => {
  const workplace = await createWorkplace(server);
  for (const time of ['09:00', '13:00', '15:00', '18:00']) {
    await scanCheckpoint(server, workplace, `${MONDAY} ${time}`);
  }

  const response = await correctDay(workplace, { inTime: '09:00', outTime: '18:00', breakMin: 30 });

  expect(response.body.workedMin).toBe(510);
});

it('replaces an earlier correction', async () => {
  const workplace = await createWorkplace(server);
  await correctDay(workplace, { inTime: '09:00', outTime: '18:40' });

  const response = await correctDay(workplace, { class: 'half' }).expect(200);

  expect(response.body).toMatchObject({ class: 'half', workedMin: 270 });
});

it('takes precedence over a scan that arrives later', async () => {
  const workplace = await createWorkplace(server);
  await correctDay(workplace, { class: 'full' });

  await scanCheckpoint(server, workplace, `${MONDAY} 17:00`);

  expect((await getAttendanceDay(workplace.staff, MONDAY)).class).toBe('full');
});

it('returns a day to its scans when the correction is removed', async () => {
  const workplace = await createWorkplace(server);
  await correctDay(workplace, { class: 'full' });

  await workplace.owner.client.delete(getCorrectionPath(workplace.staff)).expect(204);

  expect(await getAttendanceDay(workplace.staff, MONDAY)).toMatchObject({
    class: 'absent',
    correction: null,
  });
});

it('audits a correction with the class that it replaced', async () => {
  const workplace = await createWorkplace(server);

  await correctDay(workplace, { class: 'full' });

  const entries = await server.db
    .selectFrom('auditEntries')
    .select('event')
    .where('subjectStaffId', '=', workplace.staff.staffId)
    .execute();
  expect(entries).toMatchObject([
    {
      event: {
        action: 'attendance_corrected',
        date: MONDAY,
        previousClass: 'absent',
        change: { class: 'full' },
      },
    },
  ]);
});

it.each([
  [{ class: 'full', reason: ' ' }, MONDAY, { reason: 'required' }],
  [{ inTime: '09:00' }, MONDAY, { outTime: 'required' }],
  [{ inTime: '18:00', outTime: '09:00' }, MONDAY, { outTime: 'out_before_in' }],
  [{ class: 'full', inTime: '09:00', outTime: '18:00' }, MONDAY, { class: 'invalid' }],
  [{ inTime: '09:00', outTime: '10:00', breakMin: 60 }, MONDAY, { breakMin: 'break_too_long' }],
  [{ class: 'full', breakMin: 60 }, MONDAY, { class: 'invalid' }],
  [{ class: 'full' }, '2026-09-23', { date: 'date_in_future' }],
  [{ class: 'full' }, '2024-12-31', { date: 'invalid_date' }],
  [{ class: 'full' }, '2026-02-30', { date: 'invalid_date' }],
])('refuses %j for %s with %j', async (fields, date, expectedErrors) => {
  const response = await correctDay(await createWorkplace(server), fields, date).expect(400);

  expect(response.body.error.fieldErrors).toEqual(expectedErrors);
});

it('does not let a manager correct their own day', async () => {
  const { owner } = await createWorkplace(server);
  const manager = await createStaff(server, owner, { role: 'manager' });

  const response = await correctDay({ owner: manager, staff: manager }, { class: 'full' });

  expect(response.status).toBe(403);
});
