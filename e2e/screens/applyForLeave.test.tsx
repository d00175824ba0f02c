import { createEmployment } from './test';
import {
  applyForLeave,
  listStoredLeave,
  openLeaveTab,
  pickLeaveDates,
  recordFiveCasualDays,
  sendCasualLeave,
} from './test/leave';
import { openMoreScreen } from './test/navigation';

async function openLeaveForm(staff) {
  const phone = await openLeaveTab(staff);
  await phone.press('Apply for leave');

  return phone;
}

describe('acceptance check 7: 2 paid casual days with 1 left', () => {
  async function fillFormOverQuota() {
    const employment = await createEmployment();
    await recordFiveCasualDays(employment);
    const phone = await openLeaveForm(employment.staff);
    await pickLeaveDates(phone, '2026-09-28', '2026-09-29');

    return phone;
  }

  it('blocks the request', async () => {
    const phone = await fillFormOverQuota();

    expect(phone.getByText('1 paid day left in 2026')).toBeOnTheScreen();
    expect(phone.getByText('Not enough paid leave is left for these days.')).toBeOnTheScreen();
    expect(phone.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('sends it as unpaid leave in one tap', async () => {
    const phone = await fillFormOverQuota();

    await phone.press('Send as unpaid leave');

    expect(
      await phone.findByLabelText('Casual, unpaid · 2 days, 28–29 September, Waiting'),
    ).toBeOnTheScreen();
  });
});

it('sends a half day of sick leave with its reason', async () => {
  const { staff } = await createEmployment();
  const phone = await openLeaveForm(staff);

  await phone.press('Sick');
  await phone.press('Half day');
  await phone.fillField(/^Reason/, 'Doctor visit');
  await phone.press('Send request');

  await phone.findByLabelText('Sick · Half day, 22 September, Waiting');
  expect(await listStoredLeave(staff)).toMatchObject([
    { leaveName: 'sick', paid: true, halfDay: true, reason: 'Doctor visit' },
  ]);
});

it('leaves the weekly off out of the days that a request will use', async () => {
  const { staff } = await createEmployment();
  const phone = await openLeaveForm(staff);

  await pickLeaveDates(phone, '2026-09-26', '2026-09-28');

  expect(phone.getByLabelText('Paid leave used, 2 days')).toBeOnTheScreen();
});

it('clears the half day when a second date is chosen', async () => {
  const { staff } = await createEmployment();
  const phone = await openLeaveForm(staff);
  await phone.press('Half day');

  await pickLeaveDates(phone, '2026-09-28', '2026-09-29');

  expect(phone.getByLabelText('Paid leave used, 2 days')).toBeOnTheScreen();
});

it('offers daily staff only unpaid leave', async () => {
  const { staff } = await createEmployment({ payType: 'daily', ratePaise: 600_00 });
  const phone = await openLeaveForm(staff);

  expect(phone.queryByRole('radio', { name: 'Paid' })).toBeNull();
  await phone.press('Send request');

  expect(
    await phone.findByLabelText('Casual, unpaid · 1 day, 22 September, Waiting'),
  ).toBeOnTheScreen();
});

it('returns the days of a cancelled request to the balance', async () => {
  const employment = await createEmployment();
  await recordFiveCasualDays(employment);
  await sendCasualLeave(employment.staff, employment.staff, '2026-09-28');
  const phone = await openLeaveTab(employment.staff);

  await phone.press('Casual · 1 day');
  await phone.press('Cancel leave');
  await phone.findByText('Cancel this leave?');
  await phone.press('Cancel leave');

  expect(await phone.findByLabelText('1 of 6')).toBeOnTheScreen();
});

it('lets a manager apply from More', async () => {
  const { staff: manager } = await createEmployment({ role: 'manager' });
  const phone = await openMoreScreen(manager, 'My leave');

  await applyForLeave(phone, '2026-09-28');

  expect(await phone.findByLabelText('Casual · 1 day, 28 September, Waiting')).toBeOnTheScreen();
});
