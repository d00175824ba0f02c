import { createStaff, startPhone } from './test';
import { createStaffWithMondayScans, listDays, MONDAY } from './test/attendance';
import { startPhoneOnTab } from './test/navigation';
import { syncScan } from './test/syncScan';

async function openReview(owner, name = 'Ravi Kumar') {
  const phone = await startPhone(owner);
  await phone.press('1 day to review');
  await phone.press(new RegExp(`^${name}, (Yesterday|Today) · `));

  return phone;
}

it('says on Today who did not check out', async () => {
  const { owner } = await createStaffWithMondayScans(['09:05']);

  const phone = await startPhone(owner);

  expect(await phone.findByText('Ravi Kumar did not check out yesterday')).toBeOnTheScreen();
});

it('fixes a missing check-out with the suggested times and the scanned break', async () => {
  const { owner, staff } = await createStaffWithMondayScans(['09:05', '13:00', '14:00']);
  const phone = await openReview(owner);
  await phone.findByLabelText('Worked, 4 h 30 min');

  await phone.press('Count 09:05–18:00, 1 h break');

  await phone.findByText('Nothing to review');
  expect(await listDays(owner, staff.staffId, MONDAY)).toMatchObject([
    { workedMin: 475, correction: { reason: 'No check-out scan' } },
  ]);
});

it('leaves the day absent when a rejected scan is dismissed', async () => {
  const { owner, staff } = await createStaffWithMondayScans(['09:05'], { isMocked: true });
  const phone = await openReview(owner);

  await phone.press('Keep as it is');

  await phone.findByText('Nothing to review');
  expect(await listDays(owner, staff.staffId, MONDAY)).toMatchObject([{ class: 'absent' }]);
});

it("marks a person absent whose scan came from a colleague's phone", async () => {
  const { owner, staff, checkpoint } = await createStaffWithMondayScans();
  const colleague = await createStaff(owner, { name: 'Arif Sheikh' });
  const sharedPhone = { installationId: staff.staffId };
  await syncScan(staff, checkpoint, '2026-09-22T09:01:00+05:30', sharedPhone);
  await syncScan(colleague, checkpoint, '2026-09-22T09:04:00+05:30', sharedPhone);
  const phone = await openReview(owner, 'Arif Sheikh');
  await phone.findByText('The same phone scanned for Ravi Kumar');

  await phone.press('Change to Absent');

  await phone.findByText('Nothing to review');
  expect(await listDays(owner, colleague.staffId, '2026-09-22')).toMatchObject([
    { class: 'absent' },
  ]);
});

it('keeps the review open and says why when offline', async () => {
  const { owner } = await createStaffWithMondayScans(['09:05']);
  const phone = await openReview(owner);
  await phone.setNetwork('offline');

  await phone.press('Count 09:05–18:00');

  expect(await phone.findByText(/^This needs the internet/)).toBeOnTheScreen();
  expect(phone.getByText('Keep as it is')).toBeOnTheScreen();
});

it("opens from Finalise's warning", async () => {
  const { owner } = await createStaffWithMondayScans(['09:05']);
  const phone = await startPhoneOnTab(owner, 'Payroll');
  await phone.press('Finalise');

  await phone.press('1 day to review');

  expect(await phone.findByText('Yesterday · No check-out scan')).toBeOnTheScreen();
});
