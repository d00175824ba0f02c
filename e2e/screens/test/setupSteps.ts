import { generateEmail } from './builders';

export async function signUpOwner(phone) {
  await phone.signIn(generateEmail());
  await phone.press(/^I own a business/);
  await phone.fillField('Business name', 'Sharma Sweets');
  await phone.fillField('Your name', 'Anil Sharma');
  await phone.press('Create business');
}

/** Starts on an empty Today, and ends on Checkpoints. */
export async function addFirstOutlet(phone) {
  await phone.findByText('Create your first outlet');
  await phone.press('Add outlet');
  await phone.fillField('Outlet name', 'Vijay Nagar');
  await phone.press('Use my current location');
  await phone.findByText('Location set');
  await phone.press('Save outlet');
}

/** Starts on Checkpoints, and ends on the new checkpoint's QR code. */
export async function addFirstCheckpoint(phone) {
  await phone.press('Add checkpoint');
  await phone.fillField('Checkpoint name', 'Front door');
  await phone.press('Create QR code');
  await phone.findByText('Print poster');
}

export async function joinWithInvite(phone, inviteCode: string) {
  await phone.press(/^I was invited/);
  await phone.fillField('Invite code', inviteCode);
  await phone.press('Join');
}
