import { createApiClient, generateEmail, startPhone } from './test';
import { buildQrPayload, completeScanAt } from './test/scanning';
import { addFirstCheckpoint, addFirstOutlet, joinWithInvite, signUpOwner } from './test/setupSteps';
import { readInviteCode } from './test/staffSteps';

async function inviteDailyStaff(ownerPhone) {
  await ownerPhone.openTab('Staff');
  await ownerPhone.press('Add staff');
  await ownerPhone.fillField('Name', 'Pooja Verma');
  await ownerPhone.press('Daily');
  await ownerPhone.fillField('Pay for a day', '600');
  await ownerPhone.fillField('Overtime pay for an hour', '100');
  await ownerPhone.press('Save');
  const inviteCode = await readInviteCode(ownerPhone);
  await ownerPhone.press('Done');

  return inviteCode;
}

/** The camera is a fake, so the poster's payload comes from the API. */
async function fetchQrPayload(ownerPhone) {
  const api = createApiClient(await ownerPhone.device.tokenStorage.getToken());
  const { memberships } = await api.get('/me');
  const { outlets } = await api.get(`/businesses/${memberships[0].businessId}/outlets`);
  const { checkpoints } = await api.get(`/outlets/${outlets[0].id}/checkpoints`);

  return buildQrPayload(checkpoints[0]);
}

it("takes a new owner from sign-in to a staff member's first day on Today and its pay on Payroll", async () => {
  const ownerPhone = await startPhone();
  await signUpOwner(ownerPhone);
  await addFirstOutlet(ownerPhone);
  await addFirstCheckpoint(ownerPhone);
  await ownerPhone.press('Back');
  await ownerPhone.press('Back');
  const inviteCode = await inviteDailyStaff(ownerPhone);

  const staffPhone = await startPhone();
  await staffPhone.signIn(generateEmail());
  await joinWithInvite(staffPhone, inviteCode);
  const qrPayload = await fetchQrPayload(ownerPhone);
  await completeScanAt(staffPhone, qrPayload, '2026-09-22T09:00:00+05:30');
  await completeScanAt(staffPhone, qrPayload, '2026-09-22T18:30:00+05:30');

  await ownerPhone.openTab('Today');
  expect(
    await ownerPhone.findByLabelText('Pooja Verma, Left at 18:30 · Full day, 09:00'),
  ).toBeOnTheScreen();

  // One full day at ₹600, and 30 minutes of overtime at ₹100 an hour.
  await ownerPhone.openTab('Payroll');
  expect(await ownerPhone.findByLabelText(/^Pooja Verma, ₹600 a day.*, ₹650$/)).toBeOnTheScreen();
});
