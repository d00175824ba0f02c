import { encodeJoinCode } from '@dinbahi/domain/auth';
import { act } from '@testing-library/react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { createOwner, createStaff, createUser, inviteStaff, setTime, startPhone } from './test';
import { startPhoneOnTab } from './test/navigation';

async function readJoinPayload(ownerPhone) {
  const image = await ownerPhone.findByLabelText('Joining code for Ravi Kumar');
  return image.findByType(QrCodeSvg).props.value;
}

/** `rowTitle` is the row of the person's detail screen that leads to "Join by QR". */
async function openJoinQr(owner, rowTitle) {
  const ownerPhone = await startPhoneOnTab(owner, 'Staff');
  await ownerPhone.press('Ravi Kumar');
  await ownerPhone.press(rowTitle);
  await ownerPhone.press('Join by QR');
  return ownerPhone;
}

async function showInviteQr() {
  const owner = await createOwner();
  await inviteStaff(owner);
  const ownerPhone = await openJoinQr(owner, 'Not using the app yet');
  return { ownerPhone, payload: await readJoinPayload(ownerPhone) };
}

async function createJoinPayload() {
  const owner = await createOwner();
  const { id, inviteCode } = await inviteStaff(owner);
  const sharedCode = await owner.api.post(`/staff/${id}/sign-in-code`);
  return { inviteCode, payload: encodeJoinCode({ ...sharedCode, inviteCode }) };
}

async function openScanner(prepareDevice = undefined) {
  const phone = await startPhone(undefined, prepareDevice);
  await phone.press('Join by QR');
  return phone;
}

it("signs in a new person who scans the owner's screen, and tells the owner", async () => {
  const { ownerPhone, payload } = await showInviteQr();
  const phone = await openScanner();

  await phone.scanQrCode(payload);

  expect(await phone.findByText('Hello, Ravi')).toBeOnTheScreen();
  expect(await ownerPhone.findByText('Ravi Kumar has joined')).toBeOnTheScreen();
});

it("returns the owner to the person's record with one Done", async () => {
  const { ownerPhone, payload } = await showInviteQr();
  await (await openScanner()).scanQrCode(payload);
  await ownerPhone.findByText('Ravi Kumar has joined');

  await ownerPhone.press('Done');

  expect(await ownerPhone.findByLabelText('Edit and manage')).toBeOnTheScreen();
});

it('offers the QR code once a person with no phone number is given one', async () => {
  const owner = await createOwner();
  await inviteStaff(owner, { phone: undefined });
  const ownerPhone = await startPhoneOnTab(owner, 'Staff');
  await ownerPhone.press('Ravi Kumar');
  await ownerPhone.press('Edit and manage');
  await ownerPhone.press('Send invite');

  await ownerPhone.press(/Needed to join by QR/);
  await ownerPhone.fillField('Phone number', '9826012345');
  await ownerPhone.press('Save');

  expect(await ownerPhone.findByText('Join by QR')).toBeOnTheScreen();
});

it('signs in an active person on a new phone', async () => {
  const owner = await createOwner();
  await createStaff(owner);
  const payload = await readJoinPayload(await openJoinQr(owner, 'Edit and manage'));
  const phone = await openScanner();

  await phone.scanQrCode(payload);

  expect(await phone.findByText('Hello, Ravi')).toBeOnTheScreen();
});

it('lets the owner replace a code after 10 minutes', async () => {
  const { ownerPhone } = await showInviteQr();
  await setTime('2026-09-22T09:10:00+05:30');

  await ownerPhone.press('Show a new code');

  expect(await ownerPhone.findByText('Works once, until 09:20')).toBeOnTheScreen();
});

it('uses up the invite', async () => {
  const { inviteCode, payload } = await createJoinPayload();
  const phone = await openScanner();

  await phone.scanQrCode(payload);
  await phone.findByText('Hello, Ravi');

  const stranger = await createUser();
  await expect(stranger.api.post('/invites/accept', { inviteCode })).rejects.toThrow('status=404');
});

it('sends one sign-in however many frames decode', async () => {
  const { payload } = await createJoinPayload();
  const phone = await openScanner();
  await phone.findByTestId('qr-scanner');

  await act(async () => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      phone.device.camera.emitQrFrame(payload);
    }
  });
  await phone.findByText('Hello, Ravi');

  expect(phone.countRequests(/^POST \/auth\/verify$/)).toBe(1);
});

it('asks for a new code when the scanned one has expired', async () => {
  const { payload } = await createJoinPayload();
  await setTime('2026-09-22T09:11:00+05:30');
  const phone = await openScanner();

  await phone.scanQrCode(payload);

  expect(await phone.findByText(/Ask your employer to show a new one/)).toBeOnTheScreen();
});

it('keeps scanning after a foreign QR code', async () => {
  const phone = await openScanner();

  await phone.scanQrCode('upi://pay?pa=shop@bank');

  expect(await phone.findByText(/This is not a joining code/)).toBeOnTheScreen();
  expect(phone.getByTestId('qr-scanner')).toBeOnTheScreen();
});

it('opens Settings when the camera is blocked', async () => {
  const phone = await openScanner((device) => device.camera.setPermission('blocked'));

  await phone.press('Open Settings');

  expect(phone.device.linking.opened).toEqual([{ type: 'settings' }]);
});

it('explains a camera prompt that was dismissed without an answer', async () => {
  const phone = await openScanner((device) =>
    device.camera.setPermission('undetermined', 'undetermined'),
  );

  expect(await phone.findByText('Camera is not allowed')).toBeOnTheScreen();
});

it('starts the camera although the location is blocked', async () => {
  const phone = await openScanner((device) => device.location.setForegroundAccess('blocked'));

  expect(await phone.findByTestId('qr-scanner')).toBeOnTheScreen();
});
