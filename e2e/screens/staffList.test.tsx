import { createBusiness, createOutlet, createOwner, createStaff, inviteStaff } from './test';
import { startPhoneOnTab } from './test/navigation';

describe('Staff tab', () => {
  it('asks for an outlet first', async () => {
    const phone = await startPhoneOnTab(await createBusiness(), 'Staff');

    expect(await phone.findByText('Create your first outlet')).toBeOnTheScreen();
  });

  it('asks an owner with no staff to invite staff', async () => {
    const phone = await startPhoneOnTab(await createOwner(), 'Staff');

    expect(await phone.findByText('Invite staff')).toBeOnTheScreen();
  });

  it('shows the role, field flag, outlet, pay and status', async () => {
    const owner = await createOwner();
    await createStaff(owner, {
      role: 'manager',
      isField: true,
      payType: 'daily',
      ratePaise: 600_00,
    });

    const phone = await startPhoneOnTab(owner, 'Staff');

    expect(
      await phone.findByRole('button', {
        name: /^Ravi Kumar, Manager · Field staff · Vijay Nagar\s₹600 a day, Active$/,
      }),
    ).toBeOnTheScreen();
  });

  it("repeats the role, field flag, outlet and pay on a person's record", async () => {
    const owner = await createOwner();
    await createStaff(owner, { role: 'manager', isField: true });
    const phone = await startPhoneOnTab(owner, 'Staff');

    await phone.press('Ravi Kumar');

    expect(
      await phone.findByText('Manager · Field staff · Vijay Nagar · ₹30,000 a month'),
    ).toBeOnTheScreen();
  });

  it('keeps only the people who match a search', async () => {
    const owner = await createOwner();
    await inviteStaff(owner);
    await inviteStaff(owner, { name: 'Pooja Verma' });
    const phone = await startPhoneOnTab(owner, 'Staff');
    await phone.findByText('Ravi Kumar');

    await phone.fillField('Search by name or phone', 'pooja');

    await phone.waitForRemoval('Ravi Kumar');
    expect(await phone.findByText('Pooja Verma')).toBeOnTheScreen();
    expect(phone.queryByText('Ravi Kumar')).toBeNull();
  });

  it("keeps only the chosen outlet's staff", async () => {
    const owner = await createOwner();
    await createOutlet(owner, { name: 'Palasia' });
    await inviteStaff(owner);
    const phone = await startPhoneOnTab(owner, 'Staff');

    await phone.press('Outlet');
    await phone.press('Palasia');

    expect(await phone.findByText('Invite staff')).toBeOnTheScreen();
  });
});

describe('a person with no phone or e-mail', () => {
  async function openListWithPerson() {
    const owner = await createOwner();
    await inviteStaff(owner, { phone: undefined });
    return startPhoneOnTab(owner, 'Staff');
  }

  it('is labelled "No phone" instead of "Invited"', async () => {
    const phone = await openListWithPerson();

    expect(await phone.findByLabelText(/^Ravi Kumar.*, No phone$/s)).toBeOnTheScreen();
  });

  it('has no reminder to send the invite', async () => {
    const phone = await openListWithPerson();

    await phone.press(/^Ravi Kumar/);
    await phone.findByLabelText('Edit and manage');

    expect(phone.queryByText('Not using the app yet')).not.toBeOnTheScreen();
  });
});
