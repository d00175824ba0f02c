import { createOwner, createStaff, setTime, startPhone } from './test';
import { startPhoneOnTab } from './test/navigation';
import { tapOnlyNotification } from './test/notifications';
import { takePhoto } from './test/selfies';

/** Requests a selfie at 09:00 from Staff detail. The staff member's app is closed. */
async function requestSelfie() {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const ownerPhone = await startPhoneOnTab(owner, 'Staff');
  await ownerPhone.press(/^Ravi Kumar/);
  await ownerPhone.press('Request selfie');
  await ownerPhone.findByText('Has not reached the phone');

  return { staff, ownerPhone };
}

describe('acceptance check 9: selfie request', () => {
  it('shows the owner the photo with a map pin', async () => {
    const { staff, ownerPhone } = await requestSelfie();
    const staffPhone = await startPhone(staff);

    await tapOnlyNotification(staffPhone);
    await takePhoto(staffPhone);
    await staffPhone.press('Send');

    expect(await staffPhone.findByText('Selfie sent')).toBeOnTheScreen();
    expect(await ownerPhone.findByLabelText('Selfie of Ravi Kumar')).toBeOnTheScreen();
    expect(ownerPhone.getByTestId('map-marker')).toHaveAccessibleName('Ravi Kumar');
  });

  it('expires an unanswered request after 15 minutes', async () => {
    const { ownerPhone } = await requestSelfie();
    await setTime('2026-09-22T09:14:59+05:30');
    await ownerPhone.findByLabelText('00:01 left');

    await setTime('2026-09-22T09:15:00+05:30');

    expect(await ownerPhone.findByText('Request expired')).toBeOnTheScreen();
  });
});

it('shows when the request reaches the phone', async () => {
  const { staff, ownerPhone } = await requestSelfie();

  await setTime('2026-09-22T09:04:00+05:30');
  await startPhone(staff);

  expect(await ownerPhone.findByLabelText('Reached the phone, 09:04')).toBeOnTheScreen();
});

it('offers a call', async () => {
  const { staff, ownerPhone } = await requestSelfie();

  await ownerPhone.press('Call');

  expect(ownerPhone.device.linking.opened).toMatchObject([{ phone: staff.phone }]);
});

it('offers an SMS with the deadline', async () => {
  const { staff, ownerPhone } = await requestSelfie();

  await ownerPhone.press('SMS');

  expect(ownerPhone.device.linking.opened).toMatchObject([
    {
      phone: staff.phone,
      body: 'Please turn on the internet, open Dinbahi and send a selfie by 09:15.',
    },
  ]);
});

it('labels a selfie that was taken offline and uploaded late with both times', async () => {
  const { staff, ownerPhone } = await requestSelfie();
  const staffPhone = await startPhone(staff);
  await ownerPhone.findByText('Reached the phone');
  await staffPhone.setNetwork('offline');
  await setTime('2026-09-22T09:05:00+05:30');
  await tapOnlyNotification(staffPhone);
  await takePhoto(staffPhone);
  await staffPhone.press('Send');
  await staffPhone.findByText('Saved on this phone');

  await setTime('2026-09-22T09:40:00+05:30');
  await staffPhone.setNetwork('online');

  expect(
    await ownerPhone.findByText('Taken 22 September, 09:05 Received 22 September, 09:40'),
  ).toBeOnTheScreen();
  expect(await staffPhone.findByText('Selfie sent late')).toBeOnTheScreen();
});

it('shows an expiry in the list of earlier selfies without a refresh', async () => {
  const { ownerPhone } = await requestSelfie();
  await ownerPhone.press('Back');
  await ownerPhone.press('Earlier selfies');
  await ownerPhone.findByText('Waiting');

  await setTime('2026-09-22T09:15:00+05:30');

  expect(await ownerPhone.findByText('Expired')).toBeOnTheScreen();
});

it('warns of a mocked location on an earlier selfie', async () => {
  const { staff, ownerPhone } = await requestSelfie();
  await ownerPhone.press('Back');
  const staffPhone = await startPhone(staff, ({ location }) =>
    location.setPosition({ isMocked: true }),
  );
  await tapOnlyNotification(staffPhone);
  await takePhoto(staffPhone);
  await staffPhone.press('Send');

  await ownerPhone.press('Earlier selfies');
  await ownerPhone.press('Today, 09:00, Asked by Anil Sharma, Received');

  expect(await ownerPhone.findByText('This location may be fake')).toBeOnTheScreen();
});
