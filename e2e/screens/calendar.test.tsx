import { createCheckpoint, createOwner, createStaff, setTime, startPhone } from './test';
import { syncScan } from './test/syncScan';

/** Creates a person who joined on 1 September and scanned at `times` on Friday the 18th. */
async function createStaffWithScans(times) {
  const owner = await createOwner();
  const staff = await createStaff(owner, { joinDate: '2026-09-01' });
  const checkpoint = await createCheckpoint(owner);
  for (const time of times) {
    await syncScan(staff, checkpoint, `2026-09-18T${time}:00+05:30`);
  }
  await setTime('2026-09-22T09:00:00+05:30');

  return { owner, staff };
}

async function openOwnCalendar(staff) {
  const phone = await startPhone(staff);
  await phone.openTab('Me');
  await phone.press('My attendance');

  return phone;
}

it("opens a day's scans from the owner's Today", async () => {
  const { owner } = await createStaffWithScans(['09:00', '13:45']);
  const phone = await startPhone(owner);

  await phone.press('Ravi Kumar');
  await phone.press('18 September, Half day');

  expect(await phone.findByLabelText('Checked out, Front door, 13:45')).toBeOnTheScreen();
  expect(phone.getByText('4 h 45 min')).toBeOnTheScreen();
});

it('shows staff their own missing check-out', async () => {
  const { staff } = await createStaffWithScans(['09:00']);

  const phone = await openOwnCalendar(staff);

  expect(
    await phone.findByLabelText('18 September, Half day, No check-out scan'),
  ).toBeOnTheScreen();
});

it('says that a month before joining has no working days', async () => {
  const { staff } = await createStaffWithScans([]);
  const phone = await openOwnCalendar(staff);

  await phone.press('Previous month');

  expect(await phone.findByText('No working days in this month')).toBeOnTheScreen();
});
