import { waitFor } from '@testing-library/react-native';

import {
  createOutlet,
  createOwner,
  createStaff,
  generateEmail,
  inviteStaff,
  signInWithSharedCode,
  startPhone,
} from './test';
import { startPhoneOnTab } from './test/navigation';
import { openStaffList } from './test/openStaffList';
import { readDisk } from './test/readDisk';

async function completeSignOut(phone) {
  await phone.signOut();
  await phone.findByText('Get code');
}

function waitForRevocation(user) {
  return waitFor(() => expect(user.api.get('/me')).rejects.toThrow('status=401'));
}

it('keeps the token out of unencrypted storage', async () => {
  const { owner, phone } = await openStaffList();

  await phone.closeApp();

  expect(await readDisk(phone.device)).toContain('Sharma Sweets');
  expect(await readDisk(phone.device)).not.toContain(owner.token);
});

it('starts signed out when secure storage is unreadable', async () => {
  const phone = await startPhone(await createOwner(), (device) => {
    device.tokenStorage.getToken = () => Promise.reject(new Error('Decryption failed'));
  });

  expect(await phone.findByText('Get code')).toBeOnTheScreen();
});

it('returns to sign-in when the server ends the session', async () => {
  const { owner, phone } = await openStaffList();

  await owner.api.post('/auth/sign-out');

  expect(await phone.findByText('Get code')).toBeOnTheScreen();
  expect(phone.getByText('You are signed out. Sign in again.')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('revokes the token and deletes it', async () => {
    const { owner, phone } = await openStaffList();

    await completeSignOut(phone);

    await waitForRevocation(owner);
    await waitFor(async () => expect(await phone.device.tokenStorage.getToken()).toBeNull());
  });

  it('deletes the account and the cached reads from disk', async () => {
    const { phone } = await openStaffList();

    await completeSignOut(phone);
    await phone.closeApp();

    expect(await readDisk(phone.device)).not.toMatch(/Sharma|Ravi/);
  });

  it('stays signed out after a restart with no network', async () => {
    const { phone } = await openStaffList();
    await phone.setNetwork('offline');
    await completeSignOut(phone);

    await phone.restartApp();

    expect(await phone.findByText('Get code')).toBeOnTheScreen();
  });

  it('revokes the token when the network returns', async () => {
    const { owner, phone } = await openStaffList();
    await phone.setNetwork('offline');
    await completeSignOut(phone);
    await phone.restartApp();

    await phone.setNetwork('online');

    await waitForRevocation(owner);
  });

  it('revokes the token at the next sign-in, and keeps the new session', async () => {
    const { owner, phone } = await openStaffList();
    await phone.setNetwork('hanging');
    await completeSignOut(phone);
    phone.device.connectivity.setOnline = () => {};
    await phone.setNetwork('online');

    await phone.signIn(generateEmail());
    await waitForRevocation(owner);
    await phone.restartApp();

    expect(await phone.findByText('I own a business')).toBeOnTheScreen();
  });
});

describe('a change of access', () => {
  async function startStaffPhone() {
    const owner = await createOwner();
    const staff = await createStaff(owner);
    const phone = await startPhoneOnTab(staff, 'Me');
    return { owner, staffId: staff.staffId, phone };
  }

  it("shows a manager's tabs after a promotion", async () => {
    const { owner, staffId, phone } = await startStaffPhone();

    await owner.api.put(`/staff/${staffId}/role`, { role: 'manager' });

    expect(await phone.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('tells a deactivated person which business closed their access', async () => {
    const { owner, staffId, phone } = await startStaffPhone();

    await owner.api.post(`/staff/${staffId}/deactivate`);

    expect(await phone.findByText(/Sharma Sweets has closed your access/)).toBeOnTheScreen();
  });

  it('offers no onboarding to a deactivated session from a shared code', async () => {
    const owner = await createOwner();
    const staff = await inviteStaff(owner);
    const phone = await startPhone(await signInWithSharedCode(owner, staff));
    await phone.openTab('Me');

    await owner.api.post(`/staff/${staff.id}/deactivate`);

    expect(await phone.findByText('Your access is closed')).toBeOnTheScreen();
  });

  it("closes a former colleague's record when a manager is transferred", async () => {
    const owner = await createOwner();
    const manager = await createStaff(owner, { role: 'manager' });
    await inviteStaff(owner, { name: 'Pooja Verma' });
    const outlet = await createOutlet(owner, { name: 'Palasia' });
    const phone = await startPhoneOnTab(manager, 'Staff');
    await phone.press(/^Pooja Verma/);

    await owner.api.post(`/staff/${manager.staffId}/transfer`, { outletId: outlet.id });

    expect(await phone.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  it("deletes colleagues' cached records from a demoted manager's phone", async () => {
    const owner = await createOwner();
    const manager = await createStaff(owner, { role: 'manager' });
    await inviteStaff(owner, { name: 'Pooja Verma' });
    const phone = await startPhoneOnTab(manager, 'Staff');
    await phone.findByText('Pooja Verma');

    await owner.api.put(`/staff/${manager.staffId}/role`, { role: 'staff' });
    await phone.findByRole('tab', { name: 'Me' });

    expect(await readDisk(phone.device)).not.toContain('Pooja Verma');
  });
});
