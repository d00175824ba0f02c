import { waitFor } from '@testing-library/react-native';

import {
  createOwner,
  createStaff,
  createUser,
  inviteStaff,
  signInWithSharedCode,
  startPhone,
} from './test';
import { openMoreScreen } from './test/navigation';
import { readDisk } from './test/readDisk';
import { scanCode, startStaffPhone } from './test/scanning';

async function confirmDeletion(phone) {
  await phone.press('Delete my account');
  await phone.findByText('Delete your account?');
  await phone.press('Delete');
  await phone.findToast('Account deleted');
}

it('deletes the account of a user with no business', async () => {
  const user = await createUser();
  const phone = await startPhone(user);
  await phone.press('Delete account');

  await confirmDeletion(phone);

  expect(await phone.findByText('Get code')).toBeOnTheScreen();
  await expect(user.api.get('/me')).rejects.toThrow('status=401');
});

it("leaves none of an employee's data on the phone", async () => {
  const { phone, staff, qrPayload } = await startStaffPhone();
  await scanCode(phone, qrPayload);
  await phone.press('Done');
  await phone.openTab('Me');
  await phone.press('Delete account');
  await phone.findByText('Your attendance and wage records');

  await confirmDeletion(phone);

  await waitFor(async () => expect(await readDisk(phone.device)).not.toContain(staff.staffId));
  await waitFor(async () => expect(await phone.device.tokenStorage.getToken()).toBeNull());
});

it('warns about a scan that could not be sent', async () => {
  const { phone, qrPayload } = await startStaffPhone();
  await phone.setNetwork('offline');
  await scanCode(phone, qrPayload);
  await phone.press('Done');
  await phone.openTab('Me');
  await phone.press('Delete account');

  await phone.press('Delete my account');

  expect(await phone.findByText(/^1 scan or request on this phone is not sent/)).toBeOnTheScreen();
});

it("deletes an owner's business only after its name is typed", async () => {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const phone = await openMoreScreen(owner, 'Delete account');
  await phone.press('Delete my account');
  await phone.findByText('Check the marked fields.');

  await phone.fillField('Type Sharma Sweets to confirm', 'sharma sweets');
  await confirmDeletion(phone);

  expect((await staff.api.get('/me')).memberships).toEqual([]);
});

it('lets a deactivated phone-only person delete their account', async () => {
  const owner = await createOwner();
  const staff = await inviteStaff(owner);
  const session = await signInWithSharedCode(owner, staff);
  await owner.api.post(`/staff/${staff.id}/deactivate`);
  const phone = await startPhone(session);
  await phone.press('Delete account');

  await confirmDeletion(phone);

  expect(await phone.findByText('Get code')).toBeOnTheScreen();
});

it('lets a deactivated person who cannot sign in delete their account', async () => {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  await owner.api.post(`/staff/${staff.staffId}/deactivate`);
  const phone = await startPhone();
  await phone.signIn(staff.email);
  await phone.press('Delete account');

  await confirmDeletion(phone);

  await expect(staff.api.get('/me')).rejects.toThrow('status=401');
});
