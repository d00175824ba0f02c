import { waitFor } from '@testing-library/react-native';

import { createOutlet, createOwner, inviteStaff, setTime, startPhone } from './test';
import { openStaffList } from './test/openStaffList';
import { readDisk } from './test/readDisk';

async function reopenStaffList(phone) {
  await phone.restartApp();
  await phone.openTab('Staff');
}

it.each(['offline', 'wifiLoginPage', { status: 503, code: 'service_unavailable' }])(
  'starts with the cached list and its time when the network is %j',
  async (condition) => {
    const { phone } = await openStaffList();
    await phone.setNetwork(condition);
    await setTime('2026-09-22T09:40:00+05:30');

    await reopenStaffList(phone);

    expect(await phone.findByText('Not updated since 09:00')).toBeOnTheScreen();
    expect(phone.getByText('Ravi Kumar')).toBeOnTheScreen();
  },
);

it('shows the cached list while the request hangs', async () => {
  const { phone } = await openStaffList();
  await phone.setNetwork('hanging');

  await reopenStaffList(phone);

  expect(await phone.findByText('Ravi Kumar')).toBeOnTheScreen();
  expect(phone.queryByText(/Not updated/)).not.toBeOnTheScreen();
});

it('adds the date to the note for data of an earlier day', async () => {
  const { phone } = await openStaffList();
  await phone.setNetwork('offline');

  await setTime('2026-09-23T08:00:00+05:30');

  expect(await phone.findByText('Not updated since 22 September, 09:00')).toBeOnTheScreen();
});

it('updates the list and removes the note on reconnect', async () => {
  const { owner, phone } = await openStaffList();
  await phone.setNetwork('offline');
  await phone.findByText('Not updated since 09:00');
  await inviteStaff(owner, { name: 'Pooja Verma' });

  await phone.setNetwork('online');

  expect(await phone.findByText('Pooja Verma')).toBeOnTheScreen();
  expect(phone.queryByText(/Not updated/)).not.toBeOnTheScreen();
});

it("keeps a closed screen's data after its topic changes", async () => {
  const { owner, phone } = await openStaffList();
  await phone.restartApp();
  await phone.openTab('More');
  await inviteStaff(owner, { name: 'Pooja Verma' });
  await owner.api.patch(`/businesses/${owner.businessId}`, {
    name: 'Sharma Foods',
    payCycleDay: 1,
  });
  await phone.findByText('Sharma Foods');
  await phone.setNetwork('offline');

  await phone.openTab('Staff');

  expect(await phone.findByText('Ravi Kumar')).toBeOnTheScreen();
});

it("does not show one outlet's list under another outlet's name", async () => {
  const { owner, phone } = await openStaffList();
  await createOutlet(owner, { name: 'Palasia' });
  await phone.press(/All outlets/);
  await phone.setNetwork('offline');

  await phone.press('Palasia');

  expect(await phone.findByText('Could not load this')).toBeOnTheScreen();
  expect(phone.queryByText('Ravi Kumar')).not.toBeOnTheScreen();
});

it('loads a failed read on retry', async () => {
  const owner = await createOwner();
  await inviteStaff(owner);
  const phone = await startPhone(owner);
  await phone.findByRole('tab', { name: 'Staff' });
  await phone.setNetwork({ status: 500, code: 'internal_error' });
  await phone.openTab('Staff');
  await phone.findByText('Something went wrong on our side. Try again.');
  await phone.setNetwork('online');

  await phone.press('Try again');

  expect(await phone.findByText('Ravi Kumar')).toBeOnTheScreen();
});

it('hides and deletes cached data that the server now refuses', async () => {
  const { phone } = await openStaffList();
  await phone.setNetwork({ status: 403, code: 'forbidden' });

  await phone.setForeground(true);

  expect(await phone.findByText(/You are not allowed/)).toBeOnTheScreen();
  await phone.waitForRemoval('Ravi Kumar');
  await waitFor(async () => expect(await readDisk(phone.device)).not.toContain('Ravi Kumar'));
});
