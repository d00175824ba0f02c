import { waitFor } from '@testing-library/react-native';

import { startPhone } from './test';
import { createStaffWithMondayScans, createStaffWithScans, MONDAY } from './test/attendance';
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

it("opens yesterday's missing check-out from its warning on Home", async () => {
  const { staff } = await createStaffWithMondayScans(['09:00']);
  const phone = await startPhone(staff);

  await phone.press('You did not check out on 21 September');

  expect(await phone.findByText('Monday, 21 September · Half day')).toBeOnTheScreen();
});

it('removes the warning from Home once the day is corrected', async () => {
  const { owner, staff } = await createStaffWithMondayScans(['09:00']);
  const phone = await startPhone(staff);
  await phone.findByText('You did not check out on 21 September');

  await owner.api.put(`/staff/${staff.staffId}/attendance/${MONDAY}/correction`, {
    class: 'full',
    reason: 'Forgot to scan',
  });

  await waitFor(() => expect(phone.queryByText(/^You did not check out/)).toBeNull());
});

it('says that a month before joining has no working days', async () => {
  const { staff } = await createStaffWithScans(FRIDAY, []);
  const phone = await openOwnCalendar(staff);

  await phone.press('Previous month');

  expect(await phone.findByText('No working days in this month')).toBeOnTheScreen();
});
