import { createEmployment, startPhone } from './test';
import { openLeaveTab, pickLeaveDates, sendCasualLeave } from './test/leave';
import { openMoreScreen } from './test/navigation';

async function openPendingRequest({ owner, staff }) {
  await sendCasualLeave(staff, staff, '2026-09-28');
  const phone = await startPhone(owner);
  await phone.press('1 leave request');
  await phone.press('28 September · Casual · 1 day');

  return phone;
}

async function openStaffLeaveTab(owner) {
  const phone = await startPhone(owner);
  await phone.press('Ravi Kumar');
  await phone.openTab('Leave');

  return phone;
}

async function openCasualQuota(owner) {
  const phone = await openMoreScreen(owner, 'Leave types');
  await phone.press('Casual');

  return phone;
}

it("shows a new request on the owner's Today without a refresh", async () => {
  const { owner, staff } = await createEmployment();
  const ownerPhone = await startPhone(owner);
  const staffPhone = await openLeaveTab(staff);

  await staffPhone.press('Apply for leave');
  await staffPhone.press('Send request');

  expect(await ownerPhone.findByLabelText('1 leave request, Ravi Kumar')).toBeOnTheScreen();
});

it('shows the balance that an approval leaves', async () => {
  const phone = await openPendingRequest(await createEmployment());

  expect(await phone.findByLabelText('Paid days left after this, 5 of 6')).toBeOnTheScreen();
});

it.each([
  ['Approve', 'Approved'],
  ['Reject', 'Rejected'],
])("shows %s with its note on the staff member's phone", async (action, expectedStatus) => {
  const employment = await createEmployment();
  const staffPhone = await openLeaveTab(employment.staff);
  const ownerPhone = await openPendingRequest(employment);

  await ownerPhone.fillField(/^Note/, 'Stock-taking week');
  await ownerPhone.press(action);

  await ownerPhone.findByText('No requests waiting');
  const label = `Casual · 1 day, 28 September · “Stock-taking week”, ${expectedStatus}`;
  expect(await staffPhone.findByLabelText(label)).toBeOnTheScreen();
});

it('keeps the note when a decision fails', async () => {
  const phone = await openPendingRequest(await createEmployment());
  await phone.fillField(/^Note/, 'Stock-taking week');
  await phone.setNetwork('offline');

  await phone.press('Reject');

  await phone.findByText('This needs the internet. Connect and try again.');
  expect(phone.getByDisplayValue('Stock-taking week')).toBeOnTheScreen();
});

it('records leave for someone as approved', async () => {
  const { owner } = await createEmployment();
  const phone = await openStaffLeaveTab(owner);

  await phone.press('Record leave');
  await pickLeaveDates(phone, '2026-09-17', '2026-09-18');
  await phone.press('Save leave');

  expect(
    await phone.findByLabelText('Casual · 2 days, 17–18 September, Approved'),
  ).toBeOnTheScreen();
});

it("cancels someone's past leave", async () => {
  const { owner, staff } = await createEmployment();
  await sendCasualLeave(owner, staff, '2026-09-18');
  const phone = await openStaffLeaveTab(owner);

  await phone.press('Casual · 1 day');
  await phone.press('Cancel leave');
  await phone.findByText('Cancel this leave?');
  await phone.press('Cancel leave');

  expect(await phone.findByLabelText('Casual · 1 day, 18 September, Cancelled')).toBeOnTheScreen();
});

it('changes a quota', async () => {
  const { owner } = await createEmployment();
  const phone = await openCasualQuota(owner);

  await phone.fillField('Paid days a year', '8');
  await phone.press('Save');

  expect(await phone.findByLabelText('Casual, 8 paid days a year')).toBeOnTheScreen();
});

it('hides the balance of a paid type that is switched off', async () => {
  const { owner, staff } = await createEmployment();
  const ownerPhone = await openCasualQuota(owner);

  await ownerPhone.press('Give paid leave');
  await ownerPhone.press('Save');
  await ownerPhone.findByLabelText('Casual, Unpaid only');

  const staffPhone = await openLeaveTab(staff);
  expect(staffPhone.queryByText('Casual')).toBeNull();
});
