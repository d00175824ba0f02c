import { createOwner, createStaff, generateEmail, inviteStaff, setTime, startPhone } from './test';
import { startPhoneOnTab } from './test/navigation';
import { createApiClient } from './test/server';
import { joinWithInvite } from './test/setupSteps';
import { INVITE_CODE, openManageStaff, readInviteCode } from './test/staffSteps';
import { waitForOnlyItem } from './test/waitForOnlyItem';

async function fillNewStaff(phone) {
  await phone.press('Add staff');
  await phone.fillField('Name', 'Pooja Verma');
  await phone.fillField('Salary for a month', '18,000');
}

async function openInvite(supervisor) {
  const phone = await startPhoneOnTab(supervisor, 'Staff');
  await phone.press(/^Ravi Kumar/);
  await phone.press(/^Not using the app yet/);
  return phone;
}

function findOpenedDraft({ device }) {
  return waitForOnlyItem(device.linking.opened);
}

function signInWithSms({ phone, body }) {
  return createApiClient().post('/auth/verify', { phone, code: body.match(/\d{6}/)[0] });
}

describe('acceptance check 2: invite', () => {
  it('shows a staff member as active under the outlet once they enter the invite code', async () => {
    const ownerPhone = await startPhoneOnTab(await createOwner(), 'Staff');
    await fillNewStaff(ownerPhone);
    await ownerPhone.fillField('Phone number', '98260 12345');
    await ownerPhone.press('Save');
    const inviteCode = await readInviteCode(ownerPhone);
    await ownerPhone.press('Done');
    await ownerPhone.findByText('Invited');

    const staffPhone = await startPhone();
    await staffPhone.signIn(generateEmail());
    await joinWithInvite(staffPhone, inviteCode);

    expect(await staffPhone.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
    expect(
      await ownerPhone.findByRole('button', {
        name: /^Pooja Verma, Vijay Nagar\s₹18,000 a month, Active$/,
      }),
    ).toBeOnTheScreen();
  });
});

describe('adding staff', () => {
  it('shows an error beside the name and the pay when they are empty', async () => {
    const phone = await startPhoneOnTab(await createOwner(), 'Staff');
    await phone.press('Add staff');

    await phone.press('Save');

    expect(await phone.findAllByText('Fill this in')).toHaveLength(2);
  });

  it('labels the overtime rate of hourly pay as an extra', async () => {
    const phone = await startPhoneOnTab(await createOwner(), 'Staff');
    await phone.press('Add staff');

    await phone.press('Hourly');

    expect(await phone.findByText('Paid on top of the hourly pay.')).toBeOnTheScreen();
  });

  it("shows an error beside a colleague's phone number", async () => {
    const owner = await createOwner();
    const colleague = await inviteStaff(owner);
    const phone = await startPhoneOnTab(owner, 'Staff');
    await fillNewStaff(phone);
    await phone.fillField('Phone number', colleague.phone);

    await phone.press('Save');

    expect(await phone.findByText('This is already in use. Enter another')).toBeOnTheScreen();
  });

  it('adds one record when the save is retried after a lost response', async () => {
    const owner = await createOwner();
    const phone = await startPhoneOnTab(owner, 'Staff');
    await fillNewStaff(phone);
    await phone.setNetwork('losingResponses');
    await phone.press('Save');
    await phone.findByRole('alert');
    await phone.setNetwork('online');

    await phone.press('Save');

    await phone.findByText(INVITE_CODE);
    expect((await owner.api.get(`/businesses/${owner.businessId}/staff`)).staff).toHaveLength(1);
  });
});

describe('sharing an invite', () => {
  it("puts a working sign-in code in an owner's SMS", async () => {
    const owner = await createOwner();
    const staff = await inviteStaff(owner);
    const phone = await openInvite(owner);

    await phone.press(/^Send by SMS/);

    expect(await signInWithSms(await findOpenedDraft(phone))).toMatchObject({
      scopeStaffId: staff.id,
    });
  });

  it("puts only the invite in a manager's SMS", async () => {
    const owner = await createOwner();
    const { inviteCode, phone: phoneNumber } = await inviteStaff(owner);
    const phone = await openInvite(await createStaff(owner, { name: 'Meena', role: 'manager' }));

    await phone.press(/^Send by SMS/);

    expect(await findOpenedDraft(phone)).toEqual({
      type: 'sms',
      phone: phoneNumber,
      body: `Ravi Kumar, join Sharma Sweets on the Dinbahi app for your attendance and pay. Invite code: ${inviteCode}\ndinbahi://invite/${inviteCode}`,
    });
  });

  it('opens an e-mail with the invite link', async () => {
    const owner = await createOwner();
    const { inviteCode } = await inviteStaff(owner, { email: 'ravi@example.com' });
    const phone = await openInvite(owner);

    await phone.press(/^Send by e-mail/);

    expect(await findOpenedDraft(phone)).toMatchObject({
      email: 'ravi@example.com',
      body: expect.stringContaining(`dinbahi://invite/${inviteCode}`),
    });
  });

  it("shows a new invite once an active person's access is removed", async () => {
    const owner = await createOwner();
    await createStaff(owner);
    const phone = await startPhoneOnTab(owner, 'Staff');
    await openManageStaff(phone);

    await phone.press(/^Remove access and invite again/);
    await phone.press('Remove access');

    expect(await phone.findByText(INVITE_CODE)).toBeOnTheScreen();
  });

  it('replaces an expired code', async () => {
    const owner = await createOwner();
    await inviteStaff(owner);
    await setTime('2026-10-01T09:00:00+05:30');
    const phone = await openInvite(owner);

    await phone.press('Make a new code');

    expect(await phone.findByText(/^Works once, until 8 Oct/)).toBeOnTheScreen();
  });
});

describe('sign-in codes', () => {
  it('sends an active person a code from their record', async () => {
    const owner = await createOwner();
    const { staffId } = await createStaff(owner);
    const phone = await startPhoneOnTab(owner, 'Staff');
    await openManageStaff(phone);

    await phone.press(/^Send a sign-in code/);

    expect(await signInWithSms(await findOpenedDraft(phone))).toMatchObject({
      scopeStaffId: staffId,
    });
  });

  it('answers a sign-in request with an SMS to the number on the record', async () => {
    const owner = await createOwner();
    const staff = await inviteStaff(owner);
    await createApiClient().post('/auth/request', { phone: staff.phone });
    const phone = await startPhone(owner);
    await phone.press(/^1 sign-in request/);

    await phone.press('Send code to Ravi Kumar');

    expect(await signInWithSms(await findOpenedDraft(phone))).toMatchObject({
      scopeStaffId: staff.id,
    });
    expect(await phone.findByText('Nobody is waiting')).toBeOnTheScreen();
  });
});
