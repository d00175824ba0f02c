import { createOwner, inviteStaff, signInWithSharedCode, startPhone } from './test';

function buildPrivacyLink(language) {
  return { type: 'webPage', url: expect.stringMatching(`^http://.+/privacy\\?lang=${language}$`) };
}

it('opens the privacy policy from sign-in in the selected language', async () => {
  const phone = await startPhone();

  await phone.press('हिन्दी');
  await phone.press('प्राइवेसी पॉलिसी');

  expect(phone.device.linking.opened).toEqual([buildPrivacyLink('hi')]);
});

it('opens the privacy policy from More', async () => {
  const phone = await startPhone(await createOwner());

  await phone.openTab('More');
  await phone.press('Privacy policy');

  expect(phone.device.linking.opened).toEqual([buildPrivacyLink('en')]);
});

it('signs a lost phone out from the new one', async () => {
  const owner = await createOwner();
  const staff = await inviteStaff(owner);
  const lostPhone = await startPhone(await signInWithSharedCode(owner, staff));
  const newPhone = await startPhone(await signInWithSharedCode(owner, staff));

  await newPhone.openTab('Me');
  await newPhone.press('Sign out other phones');
  await newPhone.press('Sign them out');

  expect(await lostPhone.findByText('You are signed out. Sign in again.')).toBeTruthy();
});
