import {
  createApiClient,
  createOwner,
  createStaff,
  generateEmail,
  inviteStaff,
  readSignInCode,
  setTime,
  startPhone,
} from './test';

async function requestCode(recipient) {
  const phone = await startPhone();
  await phone.fillField('Phone number or e-mail', recipient);
  await phone.press('Get code');
  await phone.findByText('Enter the code');
  return phone;
}

async function getWrongCode(email) {
  return (await readSignInCode(email)) === '000000' ? '111111' : '000000';
}

it('offers a new user to create or join a business', async () => {
  const phone = await startPhone();

  await phone.signIn(generateEmail());

  expect(await phone.findByText('I own a business')).toBeOnTheScreen();
  expect(phone.getByText('I was invited')).toBeOnTheScreen();
});

it("opens a returning owner's tabs", async () => {
  const owner = await createOwner();
  const phone = await startPhone();

  await phone.signIn(owner.email);

  expect(await phone.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

it('shows an error beside text that is neither a number nor an e-mail', async () => {
  const phone = await startPhone();

  await phone.fillField('Phone number or e-mail', '12345');
  await phone.press('Get code');

  expect(await phone.findByText('Enter a 10-digit mobile number or an e-mail')).toBeOnTheScreen();
});

it('says that a code is wrong', async () => {
  const email = generateEmail();
  const phone = await requestCode(email);

  await phone.fillField('6-digit code', await getWrongCode(email));
  await phone.press('Sign in');

  expect(await phone.findByText(/This code is wrong or too old/)).toBeOnTheScreen();
});

it('explains the lockout after five wrong codes', async () => {
  const email = generateEmail();
  const phone = await requestCode(email);
  const code = await getWrongCode(email);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(createApiClient().post('/auth/verify', { email, code })).rejects.toThrow();
  }

  await phone.fillField('6-digit code', await readSignInCode(email));
  await phone.press('Sign in');

  expect(
    await phone.findByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeOnTheScreen();
});

it('disables resending for 30 seconds', async () => {
  const phone = await requestCode(generateEmail());

  await setTime('2026-09-22T09:00:29+05:30');

  expect(phone.getByRole('button', { name: 'Send a new code (1 s)' })).toBeDisabled();
});

it('signs in with a resent code', async () => {
  const email = generateEmail();
  const phone = await requestCode(email);
  await setTime('2026-09-22T09:11:00+05:30');

  await phone.press('Send a new code');
  await phone.findToast('New code sent');
  await phone.fillField('6-digit code', await readSignInCode(email));
  await phone.press('Sign in');

  expect(await phone.findByText('I own a business')).toBeOnTheScreen();
});

it('says that the employer sends a phone code', async () => {
  const phone = await requestCode('98765 43210');

  expect(phone.getByText('Your employer sends you the code by SMS')).toBeOnTheScreen();
});

it('tells an owner to use e-mail before anything is entered', async () => {
  const phone = await startPhone();

  expect(await phone.findByText('Own a business? Use e-mail')).toBeOnTheScreen();
});

it('tells an owner who enters a phone number to use e-mail', async () => {
  const phone = await requestCode('98765 43210');

  expect(phone.getByText('Own a business? Use e-mail')).toBeOnTheScreen();
});

it('opens the staff tabs directly with a code that the owner shared', async () => {
  const owner = await createOwner();
  const staff = await inviteStaff(owner);
  const phone = await requestCode(staff.phone);
  const { code } = await owner.api.post(`/staff/${staff.id}/sign-in-code`);

  await phone.fillField('6-digit code', code);
  await phone.press('Sign in');

  expect(await phone.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});

it('tells a deactivated person why they cannot sign in', async () => {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  await owner.api.post(`/staff/${staff.staffId}/deactivate`);
  const phone = await startPhone();

  await phone.signIn(staff.email);

  expect(await phone.findByText(/Your employer has closed your access/)).toBeOnTheScreen();
});

it("starts in the phone's language", async () => {
  const phone = await startPhone(undefined, (device) =>
    device.locale.setLanguageCodes(['mr', 'hi', 'en']),
  );

  expect(await phone.findByText('कोड मँगाएँ')).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const phone = await startPhone();

  await phone.press('हिन्दी');
  await phone.restartApp();

  expect(await phone.findByText('कोड मँगाएँ')).toBeOnTheScreen();
});
