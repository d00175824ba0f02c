import { startPhone } from './test';
import { createStaffWithScans } from './test/attendance';
import { startPhoneOnTab } from './test/navigation';

const FRIDAY = '2026-09-18';

async function openOwnCalendar(staff) {
  const phone = await startPhoneOnTab(staff, 'Me');
  await phone.press('My attendance');

  return phone;
}

it("opens a day's scans from the owner's Today", async () => {
  const { owner } = await createStaffWithScans(FRIDAY, ['09:00', '13:45']);
  const phone = await startPhone(owner);

  await phone.press('Ravi Kumar');
  await phone.press('18 September, Half day');

  expect(await phone.findByLabelText('Checked out, Front door, 13:45')).toBeOnTheScreen();
  expect(phone.getByText('4 h 45 min')).toBeOnTheScreen();
});

it('shows staff their own missing check-out', async () => {
  const { staff } = await createStaffWithScans(FRIDAY, ['09:00']);

  const phone = await openOwnCalendar(staff);

  expect(
    await phone.findByLabelText('18 September, Half day, No check-out scan'),
  ).toBeOnTheScreen();
});

it('says that a month before joining has no working days', async () => {
  const { staff } = await createStaffWithScans(FRIDAY, []);
  const phone = await openOwnCalendar(staff);

  await phone.press('Previous month');

  expect(await phone.findByText('No working days in this month')).toBeOnTheScreen();
});
