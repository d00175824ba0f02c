import { createMemoryFile } from '@dinbahi/dev-app/src/fakes/memoryFile';
import { waitFor } from '@testing-library/react-native';

import { setTime } from './test';
import { openSelfieRequest, takePhoto } from './test/selfies';

it("counts down by the server's clock when the phone's is an hour slow", async () => {
  const { phone } = await openSelfieRequest(({ clock }) =>
    clock.setTime('2026-09-22T08:00:00+05:30'),
  );

  phone.device.clock.setTime('2026-09-22T08:05:00+05:30');

  expect(await phone.findByText('10:00 left')).toBeOnTheScreen();
});

it("offers a pending request on Home when the phone's clock is an hour fast", async () => {
  const { phone } = await openSelfieRequest(({ clock }) =>
    clock.setTime('2026-09-22T10:00:00+05:30'),
  );

  expect(await phone.findByText('15:00 left')).toBeOnTheScreen();
});

it('stamps a retaken photo with its own time and place', async () => {
  const { phone } = await openSelfieRequest();
  await takePhoto(phone);
  await setTime('2026-09-22T09:06:00+05:30');
  phone.device.location.setPosition({ lat: 22.7196, lng: 75.8577, accuracyM: 12 });

  await phone.press('Retake');
  await takePhoto(phone);

  expect(phone.getByText('22 Sep 2026, 09:06')).toBeOnTheScreen();
  expect(phone.getByText('22.71960, 75.85770 · ±12 m')).toBeOnTheScreen();
});

it('sends an offline selfie after a restart, and then deletes its file', async () => {
  const { phone, fetchRequest } = await openSelfieRequest();
  await phone.setNetwork('offline');
  await takePhoto(phone);
  await phone.press('Send');
  await phone.findByText('Saved on this phone');

  await phone.restartApp();
  await phone.setNetwork('online');

  await waitFor(async () => expect((await fetchRequest()).status).toBe('done'));
  await waitFor(() => expect(phone.device.files.persistedPhotos.size).toBe(0));
});

it('closes the camera when the time is over', async () => {
  const { phone } = await openSelfieRequest();
  await phone.findByTestId('selfie-camera');

  await setTime('2026-09-22T09:15:00+05:30');

  expect(await phone.findByText('Time is over')).toBeOnTheScreen();
  expect(phone.queryByTestId('selfie-camera')).toBeNull();
});

it('still sends a photo that was taken before the time was over', async () => {
  const { phone } = await openSelfieRequest();
  await takePhoto(phone);

  await setTime('2026-09-22T09:16:00+05:30');
  await phone.press('Send');

  expect(await phone.findByText('Selfie sent late')).toBeOnTheScreen();
});

it('keeps the photo on screen when it cannot be saved', async () => {
  const { phone } = await openSelfieRequest();
  jest.spyOn(phone.device.files, 'persistPhoto').mockRejectedValue(new Error('ENOSPC'));
  await takePhoto(phone);

  await phone.press('Send');

  expect(await phone.findToast(/^Your selfie is not saved/)).toBeOnTheScreen();
  expect(phone.getByLabelText('Your selfie')).toBeOnTheScreen();
});

it('takes another photo after the server refuses one', async () => {
  const { phone } = await openSelfieRequest();
  const corruptPhoto = createMemoryFile('photo.jpg', 'image/jpeg', 'not an image');
  jest.spyOn(phone.device.images, 'captureView').mockResolvedValueOnce(corruptPhoto);
  await takePhoto(phone);
  await phone.press('Send');
  await phone.findByText('Your last photo was not accepted');

  await takePhoto(phone);
  await phone.press('Send');

  expect(await phone.findByText('Selfie sent')).toBeOnTheScreen();
});

it('opens the camera once it is allowed in Settings', async () => {
  const { phone } = await openSelfieRequest(({ camera }) => camera.setPermission('blocked'));
  await phone.findByText('Dinbahi needs the camera to take your selfie. Allow it in Settings.');

  await phone.setForeground(false);
  phone.device.camera.setPermission('granted');
  await phone.setForeground(true);

  expect(await phone.findByTestId('selfie-camera')).toBeOnTheScreen();
});

it('takes no photo while location is denied', async () => {
  const { phone } = await openSelfieRequest(({ location }) =>
    location.setForegroundAccess('blocked'),
  );

  expect(await phone.findByText(/^A selfie needs your location/)).toBeOnTheScreen();
  expect(phone.queryByTestId('selfie-camera')).toBeNull();
});

it('asks for another photo when there is no position', async () => {
  const { phone } = await openSelfieRequest(({ location }) => location.setFixAvailable(false));

  await phone.press('Take photo');

  expect(await phone.findByText('Could not find your location')).toBeOnTheScreen();
});
