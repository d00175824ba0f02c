import { act, fireEvent } from '@testing-library/react-native';

import { createOwner, createUser, generateEmail, inviteStaff, startPhone } from './test';

async function fillBusinessForm(user) {
  const phone = await startPhone(user);
  await phone.press('I own a business');
  await phone.fillField('Business name', 'Sharma Sweets');
  await phone.fillField('Your name', 'Anil Sharma');
  return phone;
}

describe('I own a business', () => {
  it("opens the owner's tabs after creating the business", async () => {
    const phone = await fillBusinessForm(await createUser());

    await phone.press('Create business');

    expect(await phone.findByText('Create your first outlet')).toBeOnTheScreen();
  });

  it('creates one business on a double tap', async () => {
    const user = await createUser();
    const phone = await fillBusinessForm(user);
    const button = phone.getByRole('button', { name: 'Create business' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await phone.findByText('Create your first outlet');

    expect((await user.api.get('/me')).memberships).toHaveLength(1);
  });

  it('says that it needs the internet, and keeps the form', async () => {
    const phone = await fillBusinessForm(await createUser());
    await phone.setNetwork('offline');

    await phone.press('Create business');

    expect(await phone.findByText(/This needs the internet/)).toBeOnTheScreen();
    expect(phone.getByLabelText('Business name')).toHaveDisplayValue('Sharma Sweets');
  });

  it("does not take a Wi-Fi login page's status 200 for success", async () => {
    const phone = await fillBusinessForm(await createUser());
    await phone.setNetwork('wifiLoginPage');

    await phone.press('Create business');

    expect(await phone.findByText(/If this Wi-Fi has a login page/)).toBeOnTheScreen();
  });

  it('opens the first business on a retry after a lost response', async () => {
    const user = await createUser();
    const phone = await fillBusinessForm(user);
    await phone.setNetwork('losingResponses');
    await phone.press('Create business');
    await phone.findByText(/This needs the internet/);
    const button = await phone.findByRole('button', { name: 'Create business', disabled: false });

    await phone.setNetwork('online');
    fireEvent.press(button);
    await phone.findByText('Create your first outlet');

    expect((await user.api.get('/me')).memberships).toHaveLength(1);
  });

  it('shows an error beside a salary day of 29', async () => {
    const phone = await fillBusinessForm(await createUser());

    await phone.fillField('Salary month starts on day', '29');
    await phone.press('Create business');

    expect(await phone.findByText('Enter a day from 1 to 28')).toBeOnTheScreen();
  });
});

describe('I was invited', () => {
  it('opens the staff tabs for an invite code typed in lower case', async () => {
    const { inviteCode } = await inviteStaff(await createOwner());
    const phone = await startPhone(await createUser());

    await phone.press('I was invited');
    await phone.fillField('Invite code', inviteCode.toLowerCase());
    await phone.press('Join');

    expect(await phone.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
  });

  it('fills in the code of a link that was opened before sign-in', async () => {
    const phone = await startPhone(undefined, (device) =>
      device.linking.emitUrl('dinbahi://invite/AB23CD'),
    );

    await phone.signIn(generateEmail());

    expect(await phone.findByLabelText('Invite code')).toHaveDisplayValue('AB23CD');
  });

  it('fills in the code of a link that launches a signed-in app', async () => {
    const phone = await startPhone(await createOwner());
    await phone.findByRole('tab', { name: 'More' });
    await phone.closeApp();

    phone.device.linking.emitUrl('dinbahi://invite/AB23CD');
    await phone.restartApp();

    expect(await phone.findByLabelText('Invite code')).toHaveDisplayValue('AB23CD');
  });

  it('fills in the code of a link that is opened over the empty form', async () => {
    const phone = await startPhone(await createUser());
    await phone.press('I was invited');

    await act(async () => phone.device.linking.emitUrl('dinbahi://invite/AB23CD'));

    expect(await phone.findByDisplayValue('AB23CD')).toBeOnTheScreen();
  });
});
