import {
  createBusiness,
  createOutlet,
  createOwner,
  createStaff,
  inviteStaff,
  signInWithSharedCode,
  startPhone,
} from './test';
import { startPhoneOnTab } from './test/navigation';

async function openMoreRow(phone, title) {
  await phone.openTab('More');
  await phone.press(title);
}

it("shows a staff member's business, role and outlet on Me", async () => {
  const phone = await startPhone(await createStaff(await createOwner()));

  await phone.openTab('Me');

  expect(await phone.findByLabelText('Business: Sharma Sweets')).toBeOnTheScreen();
  expect(phone.getByLabelText('Role: Staff')).toBeOnTheScreen();
  expect(phone.getByLabelText('Outlet: Vijay Nagar')).toBeOnTheScreen();
});

it('shows an edited name', async () => {
  const phone = await startPhone(await createOwner());

  await openMoreRow(phone, 'Profile');
  await phone.fillField('Your name', 'अनिल शर्मा');
  await phone.press('Save');

  expect(await phone.findByText('अनिल शर्मा')).toBeOnTheScreen();
});

it('changes the language', async () => {
  const phone = await startPhone(await createOwner());

  await openMoreRow(phone, 'Language');
  await phone.press('हिन्दी');

  expect(await phone.findByText('साइन आउट करें')).toBeOnTheScreen();
});

it('keeps the dark theme after a restart', async () => {
  const phone = await startPhone(await createOwner());
  await openMoreRow(phone, 'Theme');
  await phone.press('Dark');

  await phone.restartApp();
  await phone.openTab('More');

  expect(await phone.findByText('Anil Sharma')).toHaveStyle({ color: '#FAFAF9' });
});

it('offers no account changes to a session from a shared code', async () => {
  const owner = await createOwner();
  const staff = await inviteStaff(owner);
  const phone = await startPhone(await signInWithSharedCode(owner, staff));

  await phone.openTab('Me');

  expect(await phone.findByText('Language')).toBeOnTheScreen();
  expect(phone.queryByText('Profile')).not.toBeOnTheScreen();
  expect(phone.queryByText('Your businesses')).not.toBeOnTheScreen();
});

describe('several businesses', () => {
  it('opens a business that the owner adds', async () => {
    const phone = await startPhone(await createOwner());

    await openMoreRow(phone, 'Your businesses');
    await phone.press('Add a business');
    await phone.fillField('Business name', 'Sharma Dairy');
    await phone.press('Create business');
    await phone.findByText('Create your first outlet');
    await phone.openTab('More');

    expect(await phone.findByLabelText('Business: Sharma Dairy')).toBeOnTheScreen();
  });

  it("opens the staff tabs when an owner joins someone else's business", async () => {
    const employer = await createOwner({ business: { name: 'Verma Motors' } });
    const { inviteCode } = await inviteStaff(employer);
    const phone = await startPhone(await createOwner());

    await openMoreRow(phone, 'Your businesses');
    await phone.press('Join with an invite code');
    await phone.fillField('Invite code', inviteCode);
    await phone.press('Join');
    await phone.openTab('Me');

    expect(await phone.findByLabelText('Business: Verma Motors')).toBeOnTheScreen();
  });

  it("does not show one business's cached staff under another", async () => {
    const owner = await createOwner();
    await inviteStaff(owner);
    await createOutlet(await createBusiness({ name: 'Zenith Dairy' }, owner));
    const phone = await startPhoneOnTab(owner, 'Staff');
    await phone.findByText('Ravi Kumar');
    await phone.setNetwork('offline');

    await openMoreRow(phone, 'Your businesses');
    await phone.press('Zenith Dairy');
    await phone.openTab('Staff');

    expect(await phone.findByText('Could not load this')).toBeOnTheScreen();
    expect(phone.queryByText('Ravi Kumar')).not.toBeOnTheScreen();
  });

  it('keeps the selected business after a restart', async () => {
    const owner = await createOwner();
    await createBusiness({ name: 'Zenith Dairy' }, owner);
    const phone = await startPhone(owner);
    await openMoreRow(phone, 'Your businesses');
    await phone.press('Zenith Dairy');

    await phone.restartApp();
    await phone.openTab('More');

    expect(await phone.findByLabelText('Business: Zenith Dairy')).toBeOnTheScreen();
  });
});
