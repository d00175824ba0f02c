import { readFileText } from '@dinbahi/dev-app/src/fakes/memoryFile';

import { createOwner } from './test';
import { openMoreScreen } from './test/navigation';

it('saves the ZIP from the delete-business screen', async () => {
  const phone = await openMoreScreen(await createOwner(), 'Business settings');
  await phone.press('Delete business');

  await phone.press(/^Export all records/);
  await phone.findByText('Your file is ready');
  await phone.press('Save');
  await phone.findToast('Saved');

  const [file] = phone.device.files.saved;
  expect(file.name).toBe('Sharma Sweets 2026-09-22.zip');
  expect(readFileText(file)).toContain('staff.csv');
});

it('retries an export that failed offline', async () => {
  const phone = await openMoreScreen(await createOwner(), 'Business settings');
  await phone.setNetwork('offline');
  await phone.press(/^Export all records/);
  await phone.findByText('Could not load this');

  await phone.setNetwork('online');
  await phone.press('Try again');

  expect(await phone.findByText('Your file is ready')).toBeOnTheScreen();
});
