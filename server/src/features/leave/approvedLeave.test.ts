import { expect, it } from 'vitest';

import { insertRow, startTestServer } from '../../../test';
import { getAttendanceDay, scanCheckpoint } from '../../../test/punches';
import {
  createApprovedLeave,
  createLeaveWorkplace,
  createPendingLeave,
  decideLeave,
} from './test/builders';

const server = await startTestServer();

function insertCorrection({ staffId }, date, correctedClass) {
  return insertRow(server, 'attendanceCorrections', {
    staffId,
    date,
    class: correctedClass,
    reason: 'Checked the register',
    correctedByName: 'Anil Agrawal',
    correctedAt: server.clock.now(),
  });
}

it('does not count a pending request as leave', async () => {
  const workplace = await createLeaveWorkplace(server);

  await createPendingLeave(workplace, { from: '2026-09-18' });

  expect((await getAttendanceDay(workplace.staff, '2026-09-18')).class).toBe('absent');
});

it('turns a day that was marked absent into leave on approval', async () => {
  const workplace = await createLeaveWorkplace(server);
  await insertCorrection(workplace.staff, '2026-09-18', 'absent');
  const request = await createPendingLeave(workplace, { from: '2026-09-18' });

  await decideLeave(workplace.owner, request, 'approved').expect(200);

  expect((await getAttendanceDay(workplace.staff, '2026-09-18')).class).toBe('leave');
});

it.each([
  ['a working day', 'absent', 'leave', '2026-09-18'],
  ['a working day', 'full', 'full', '2026-09-18'],
  ['a weekly off', 'absent', 'absent', '2026-09-20'],
])(
  'classes %s marked %s as %s under recorded leave',
  async (_day, correctedClass, expectedClass, date) => {
    const workplace = await createLeaveWorkplace(server);
    await insertCorrection(workplace.staff, date, correctedClass);

    await createApprovedLeave(workplace, { from: '2026-09-18', to: '2026-09-21' });

    expect((await getAttendanceDay(workplace.staff, date)).class).toBe(expectedClass);
  },
);

it("flags work during a full day's leave", async () => {
  const workplace = await createLeaveWorkplace(server);
  await createApprovedLeave(workplace, { from: '2026-09-22' });

  await scanCheckpoint(server, workplace, '09:00');
  await scanCheckpoint(server, workplace, '18:00');

  expect((await getAttendanceDay(workplace.staff)).flags).toEqual(['worked_on_leave']);
});

it('pays ₹1,000 for half a day worked plus a paid half day of leave', async () => {
  const workplace = await createLeaveWorkplace(server, { staff: { joinDate: '2026-09-22' } });
  const { owner } = workplace;
  await createApprovedLeave(workplace, { from: '2026-09-22', halfDay: true });
  await scanCheckpoint(server, workplace, '09:00');
  await scanCheckpoint(server, workplace, '13:30');

  const { body } = await owner.client
    .get(`/outlets/${owner.outletId}/payroll-runs/2026-09`)
    .expect(200);

  expect(body.totalNetPaise).toBe(1_000_00);
});
