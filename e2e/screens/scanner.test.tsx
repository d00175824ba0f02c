import { act, waitFor } from '@testing-library/react-native';

import { setTime } from './test';
import { fetchAttendanceDay } from './test/attendance';
import { POSITION_2_KM_AWAY, SCAN_BUTTON, scanCode, startStaffPhone } from './test/scanning';

/** Holds every location fix until the returned function is called. */
function delayFixes({ device: { location } }) {
  const { getFix } = location;
  let releaseFixes;
  const released = new Promise((resolve) => (releaseFixes = resolve));
  location.getFix = (timeoutMs) => released.then(() => getFix(timeoutMs));

  return () => act(async () => releaseFixes());
}

describe('camera', () => {
  it('makes one punch however many frames decode', async () => {
    const { phone, qrPayload, staff } = await startStaffPhone();
    await phone.press(SCAN_BUTTON);
    await phone.findByTestId('qr-scanner');

    await act(async () => Array(30).fill(qrPayload).forEach(phone.device.camera.emitQrFrame));
    await phone.findByText('Received');

    expect((await fetchAttendanceDay(staff)).punches).toHaveLength(1);
  });

  it('explains a foreign QR code and keeps scanning', async () => {
    const { phone } = await startStaffPhone();

    await scanCode(phone, 'upi://pay?pa=shop@example');

    expect(await phone.findByText(/This is not a Dinbahi code/)).toBeVisible();
    expect(phone.device.camera.isScannerMounted()).toBe(true);
  });

  it('turns the torch on', async () => {
    const { phone } = await startStaffPhone();
    await phone.press(SCAN_BUTTON);

    await phone.press('Turn torch on');

    expect(phone.device.camera.isTorchOn()).toBe(true);
  });

  it('says when the camera cannot start', async () => {
    const { phone } = await startStaffPhone();
    await phone.press(SCAN_BUTTON);
    await phone.findByTestId('qr-scanner');

    await act(async () => phone.device.camera.emitScannerError());

    expect(phone.getByText('Camera did not start')).toBeVisible();
  });
});

describe('permissions', () => {
  it('asks for the camera and the location at the first scan', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    phone.device.camera.setPermission('undetermined');
    phone.device.location.setForegroundAccess('undetermined');

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Received')).toBeVisible();
  });

  it('explains a refused camera prompt', async () => {
    const { phone } = await startStaffPhone();
    phone.device.camera.setPermission('undetermined', 'denied');

    await phone.press(SCAN_BUTTON);

    expect(await phone.findByText('Camera is not allowed')).toBeVisible();
  });

  it('opens Settings from the Scan button while the camera is denied', async () => {
    const { phone } = await startStaffPhone();
    phone.device.camera.setPermission('blocked');
    await phone.leaveAndReturn();

    await phone.press('Allow the camera to scan');

    expect(phone.device.linking.opened).toEqual([{ type: 'settings' }]);
  });

  it.each([
    ['denied', 'Location is not allowed'],
    ['blocked', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['services_off', 'Location is off'],
  ])('refuses to scan when location access is %s', async (access, expectedTitle) => {
    const { phone } = await startStaffPhone();
    phone.device.location.setForegroundAccess(access);

    await phone.press(SCAN_BUTTON);

    expect(await phone.findByText(expectedTitle)).toBeVisible();
    expect(phone.device.camera.isScannerMounted()).toBe(false);
  });

  it('asks for the location once a refused camera is allowed in Settings', async () => {
    const { phone } = await startStaffPhone();
    const { camera, location } = phone.device;
    camera.setPermission('undetermined', 'denied');
    location.setForegroundAccess('undetermined');
    await phone.press(SCAN_BUTTON);
    await phone.findByText('Camera is not allowed');

    camera.setPermission('granted');
    await phone.leaveAndReturn();

    expect(await phone.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  it('starts the camera once location is allowed in Settings', async () => {
    const { phone } = await startStaffPhone();
    phone.device.location.setForegroundAccess('blocked');
    await phone.press(SCAN_BUTTON);
    await phone.press('Open Settings');

    phone.device.location.setForegroundAccess('granted');
    await phone.leaveAndReturn();

    expect(await phone.findByTestId('qr-scanner')).toBeVisible();
  });
});

describe('location fix', () => {
  it('starts as the camera opens', async () => {
    const { phone } = await startStaffPhone();
    const getFix = jest.spyOn(phone.device.location, 'getFix');

    await phone.press(SCAN_BUTTON);

    await waitFor(() => expect(getFix).toHaveBeenCalledWith(15_000));
  });

  it('can be retried after a timeout', async () => {
    const { phone, qrPayload, staff } = await startStaffPhone();
    phone.device.location.setFixAvailable(false);
    await scanCode(phone, qrPayload);
    await phone.findByText('Could not find your location');
    phone.device.location.setFixAvailable(true);

    await phone.press('Try again');
    await phone.scanQrCode(qrPayload);
    await phone.findByText('Received');

    expect((await fetchAttendanceDay(staff)).punches).toMatchObject([{ kind: 'in' }]);
  });

  it('is taken again if the camera opened minutes ago at another place', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    const getFix = jest.spyOn(phone.device.location, 'getFix');
    await phone.press(SCAN_BUTTON);
    await waitFor(() => expect(getFix).toHaveBeenCalled());
    await setTime('2026-09-22T09:05:00+05:30');
    phone.device.location.setPosition(POSITION_2_KM_AWAY);

    await phone.scanQrCode(qrPayload);

    expect(await phone.findByText(/too far from where this code belongs/)).toBeVisible();
  });

  it('is not used if it arrives minutes after the code was read', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    const releaseFixes = delayFixes(phone);
    await scanCode(phone, qrPayload);

    await setTime('2026-09-22T09:20:00+05:30');
    await releaseFixes();

    expect(await phone.findByText('Could not find your location')).toBeVisible();
  });

  it('makes no punch if the user goes back before it arrives', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    const releaseFixes = delayFixes(phone);
    await scanCode(phone, qrPayload);

    await phone.press('Back');
    await releaseFixes();
    await phone.restartApp();

    expect(await phone.findByText('Not checked in yet')).toBeVisible();
  });
});
