import { createOwner, inviteStaff, setTime } from './test';
import { openMoreScreen, startPhoneOnTab } from './test/navigation';

function changePay(owner, staff) {
  return owner.api.put(`/staff/${staff.id}/pay-terms`, { payType: 'daily', ratePaise: 60_000 });
}

it('shows a change under its day, with who made it and when', async () => {
  const owner = await createOwner();
  const staff = await inviteStaff(owner);
  await setTime('2026-09-22T23:50:00+05:30');
  await changePay(owner, staff);
  await setTime('2026-09-23T00:10:00+05:30');

  const phone = await openMoreScreen(owner, 'Change history');

  expect(await phone.findByText('Yesterday')).toBeOnTheScreen();
  expect(phone.getByText('Ravi Kumar’s pay changed')).toBeOnTheScreen();
  expect(
    phone.getByText('₹30,000 a month → ₹600 a day From 22 Sep 2026 By Anil Sharma at 23:50'),
  ).toBeOnTheScreen();
});

it("opens one person's changes from their record", async () => {
  const owner = await createOwner();
  await changePay(owner, await inviteStaff(owner));
  await changePay(owner, await inviteStaff(owner, { name: 'Meena Joshi' }));

  const phone = await startPhoneOnTab(owner, 'Staff');
  await phone.press(/^Meena Joshi/);
  await phone.press('Edit and manage');
  await phone.press(/^Change history/);

  expect(await phone.findByText('Meena Joshi’s pay changed')).toBeOnTheScreen();
  expect(phone.queryByText('Ravi Kumar’s pay changed')).toBeNull();
});
