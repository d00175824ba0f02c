import { readFileText } from '@dinbahi/dev-app/src/fakes/memoryFile';

import { createCheckpoint, createOwner, setTime } from './test';
import { openMoreScreen } from './test/navigation';

async function openCheckpoint() {
  const owner = await createOwner();
  const checkpoint = await createCheckpoint(owner);
  const phone = await openMoreScreen(owner, 'Checkpoints');
  await phone.press(/^Front door/);

  return { owner, checkpoint, phone };
}

async function fetchSecret(owner) {
  const { checkpoints } = await owner.api.get(`/outlets/${owner.outletId}/checkpoints`);
  return checkpoints[0].secret;
}

it('prints a poster in English and Hindi', async () => {
  const { phone } = await openCheckpoint();

  await phone.press('Print poster');

  expect(phone.device.printer.printedHtml).toEqual([
    expect.stringMatching(/Scan for attendance.*हाज़िरी के लिए स्कैन करें/),
  ]);
});

it.each([
  ['09:12:30', 'Unlocked for 17:30'],
  ['09:30:00', "Fixed at the outlet's location"],
])('after Allow relocation at 09:00, at %s shows "%s"', async (time, expectedText) => {
  const { phone } = await openCheckpoint();
  await phone.press(/^Allow relocation/);
  await phone.press('Allow for 30 minutes');
  await phone.findByText('Unlocked for 30:00');

  await setTime(`2026-09-22T${time}+05:30`);

  expect(await phone.findByText(expectedText)).toBeOnTheScreen();
});

it('prints a different code after Revoke', async () => {
  const { phone } = await openCheckpoint();
  await phone.press('Print poster');

  await phone.press(/^Revoke code/);
  await phone.press('Revoke');
  await phone.findToast(/^New code ready/);
  await phone.press(/^Share PDF/);

  const newPoster = await readFileText(phone.device.files.shared[0]);
  expect(newPoster).not.toContain(phone.device.printer.printedHtml[0]);
});

it('keeps the secret when Revoke is cancelled', async () => {
  const { owner, checkpoint, phone } = await openCheckpoint();

  await phone.press(/^Revoke code/);
  await phone.press('Cancel');

  expect(await fetchSecret(owner)).toBe(checkpoint.secret);
});

it('renames a checkpoint', async () => {
  const { phone } = await openCheckpoint();

  await phone.press('Rename');
  await phone.fillField('Checkpoint name', 'Back gate');
  await phone.press('Save');

  expect(await phone.findByLabelText('QR code for Back gate')).toBeOnTheScreen();
});

it('removes a checkpoint', async () => {
  const { phone } = await openCheckpoint();

  await phone.press('Remove checkpoint');
  await phone.press('Remove');

  expect(await phone.findByText('Add your first checkpoint')).toBeOnTheScreen();
});
