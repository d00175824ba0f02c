import { createOwner, createStaff, setTime, startPhone } from './test';
import { fetchAttendanceDay } from './test/attendance';
import { openMoreScreen } from './test/navigation';

/** The shift of Wednesday 30 September is still running at 00:30 on 1 October. */
async function createLateShift() {
  const owner = await createOwner({ outlet: { shiftStart: '16:00', shiftEnd: '01:00' } });
  const staff = await createStaff(owner);
  await setTime('2026-10-01T00:30:00+05:30');

  return { owner, staff };
}

it("dates Today by the running shift's start", async () => {
  const phone = await startPhone((await createLateShift()).owner);

  expect(await phone.findByText('Wednesday, 30 September')).toBeOnTheScreen();
});

it('marks the running workday from Mark attendance', async () => {
  const { owner, staff } = await createLateShift();
  const phone = await startPhone(owner);

  await phone.press('Mark attendance');
  await phone.press('Mark the rest present (1)');
  await phone.press('Save for 1 person');

  await phone.findToast('Attendance saved');
  expect((await fetchAttendanceDay(staff, '2026-09-30')).class).toBe('full');
});

it('marks the running workday from Mark several days', async () => {
  const { owner, staff } = await createLateShift();
  const phone = await startPhone(owner);

  await phone.press(/^Ravi Kumar/);
  await phone.press(/^Mark several days/);
  await phone.press('Save');

  await phone.findToast('1 day marked');
  expect((await fetchAttendanceDay(staff, '2026-09-30')).class).toBe('full');
});

it('opens the daily report on the running workday', async () => {
  const phone = await openMoreScreen((await createLateShift()).owner, 'Reports');

  await phone.press(/^Daily attendance/);

  expect(await phone.findByText('Wed, 30 September')).toBeOnTheScreen();
});

it("opens a staff member's own calendar on the running workday", async () => {
  const phone = await startPhone((await createLateShift()).staff);

  await phone.press('Forgot to scan?');

  expect(await phone.findByText(/^Wednesday, 30 September/)).toBeOnTheScreen();
});
