import { waitFor } from '@testing-library/react-native';

import { createEmployment, startPhone } from './test';
import {
  applyForLeave,
  listStoredLeave,
  openLeaveTab,
  pickLeaveDates,
  recordFiveCasualDays,
} from './test/leave';

/** Applies for 28 and 29 September with the phone's network set to `network`. */
async function applyWithNetwork(network) {
  const employment = await createEmployment();
  const phone = await openLeaveTab(employment.staff);
  await phone.findByText('No leave yet');
  await phone.setNetwork(network);
  await applyForLeave(phone, '2026-09-28', '2026-09-29');

  return { ...employment, phone };
}

function findRequestRow(phone, status) {
  return phone.findByLabelText(`Casual · 2 days, 28–29 September, ${status}`);
}

it('keeps an unsent request across a restart', async () => {
  const { phone } = await applyWithNetwork('offline');

  await phone.restartApp();
  await phone.openTab('Leave');

  expect(await findRequestRow(phone, 'Not sent')).toBeOnTheScreen();
});

it('sends the request on reconnect', async () => {
  const { phone } = await applyWithNetwork('offline');

  await phone.setNetwork('online');

  expect(await findRequestRow(phone, 'Waiting')).toBeOnTheScreen();
  expect(phone.getAllByText('Casual · 2 days')).toHaveLength(1);
});

it('works if the Leave tab was never opened online', async () => {
  const { staff } = await createEmployment();
  const phone = await startPhone(staff);
  await waitFor(async () =>
    expect((await phone.device.storage.getAllKeys()).join()).toContain('getLeaveContext'),
  );
  await phone.setNetwork('offline');
  await phone.restartApp();

  await phone.openTab('Leave');
  await applyForLeave(phone, '2026-09-28', '2026-09-29');

  expect(await findRequestRow(phone, 'Not sent')).toBeOnTheScreen();
});

it('counts unsent requests against the quota', async () => {
  const { phone } = await applyWithNetwork('offline');

  await phone.press('Apply for leave');
  await pickLeaveDates(phone, '2026-10-05', '2026-10-09');

  expect(phone.getByText('Not enough paid leave is left for these days.')).toBeOnTheScreen();
});

it('stores one request when the first response is lost', async () => {
  const { phone, staff } = await applyWithNetwork('losingResponses');
  await phone.findToast(/^Saved on this phone\./);

  await phone.setNetwork('online');
  await phone.restartApp();
  await phone.findByRole('tab', { name: 'Leave' });
  await phone.waitForRemoval(/not sent yet/);

  expect(await listStoredLeave(staff)).toHaveLength(1);
  expect(phone.queryByText(/not accepted/)).toBeNull();
});

it('does not take a Wi-Fi login page for an answer', async () => {
  const { phone } = await applyWithNetwork('wifiLoginPage');

  await phone.findToast(/^Saved on this phone\./);

  expect(await findRequestRow(phone, 'Not sent')).toBeOnTheScreen();
});

it('removes an unsent request', async () => {
  const { phone } = await applyWithNetwork('offline');

  await phone.press('Casual · 2 days');
  await phone.press('Remove request');
  await phone.findByText('Remove this request?');
  await phone.press('Remove request');

  expect(await phone.findByText('No leave yet')).toBeOnTheScreen();
});

it('re-sends as unpaid a request whose quota was used while it waited', async () => {
  const { phone, ...employment } = await applyWithNetwork('offline');
  await recordFiveCasualDays(employment);
  await phone.setNetwork('online');

  await phone.press(/Not enough paid leave is left for these days\., Not accepted$/);
  await phone.press('Send as unpaid leave');

  expect(
    await phone.findByLabelText('Casual, unpaid · 2 days, 28–29 September, Waiting'),
  ).toBeOnTheScreen();
});
