import { createMemoryFile, readFileText } from '@dinbahi/dev-app/src/fakes/memoryFile';

import { createOwner, inviteStaff } from './test';
import { startPhoneOnTab } from './test/navigation';
import { waitForOnlyItem } from './test/waitForOnlyItem';

async function openImport(owner, buttonName = 'Import staff') {
  const phone = await startPhoneOnTab(owner, 'Staff');
  await phone.press(buttonName);
  return phone;
}

async function chooseFile(phone, content) {
  phone.device.filePicker.enqueueFile(createMemoryFile('staff.csv', 'text/csv', content));
  await phone.press(/^Choose (a|the) file/);
}

it('imports from the empty state and goes on to an invite', async () => {
  const phone = await openImport(await createOwner(), 'Import from Excel');

  await chooseFile(phone, 'Name;Mobile;Salary\nAsha Devi;+91 98765-43210;15,000\nMohan;;500/day');
  await phone.press('Add 2 people');
  await phone.findByText('2 people added');
  await phone.press(/^Asha Devi.*Invite$/);

  expect(await phone.findByText('Invite code')).toBeOnTheScreen();
});

it('shows an error by row and column', async () => {
  const phone = await openImport(await createOwner());

  await chooseFile(phone, 'Staff list\n\nName,Mobile,Salary\nAsha,9.87654E+09,15000');

  expect(await phone.findByText('Row 4 · Asha')).toBeOnTheScreen();
  expect(phone.getByText('Column B (Mobile): “9.87654E+09”')).toBeOnTheScreen();
  expect(phone.getByText(/^Excel shortened this number/)).toBeOnTheScreen();
  expect(phone.queryByText('Add 1 person')).toBeNull();
});

it('accepts the corrected file after an error', async () => {
  const phone = await openImport(await createOwner());
  await chooseFile(phone, 'Staff list\n\nName,Mobile,Salary\nAsha,9.87654E+09,15000');
  await phone.findByText('Row 4 · Asha');

  await chooseFile(phone, 'Name,Mobile,Salary\nAsha,9876543210,15000');

  expect(await phone.findByText('Add 1 person')).toBeOnTheScreen();
});

it('reads the rows again with the chosen pay type', async () => {
  const phone = await openImport(await createOwner());
  await chooseFile(phone, 'Name,Rate\nMohan,500');

  await phone.press(/^Pay type for 1 row/);
  await phone.press('Daily');

  expect(await phone.findByText(/₹500 a day/)).toBeOnTheScreen();
});

it('shows ignored columns and people who are already added', async () => {
  const owner = await createOwner();
  await inviteStaff(owner);
  const phone = await openImport(owner);

  await chooseFile(phone, 'Name,Salary,Address\nRavi Kumar,30000,Indore');

  expect(await phone.findByText('Everyone in this file is already added')).toBeOnTheScreen();
  expect(phone.getByText('Not used: Address')).toBeOnTheScreen();
});

it('says that a file is not UTF-8', async () => {
  const phone = await openImport(await createOwner());

  await chooseFile(phone, Buffer.from('Name,Salary\nRené,15000', 'latin1'));

  expect(await phone.findByText(/^This file is not Excel or UTF-8 text/)).toBeOnTheScreen();
});

it('shares the template', async () => {
  const phone = await openImport(await createOwner());

  await phone.press('Share a blank template');

  const file = await waitForOnlyItem(phone.device.files.shared);
  expect(readFileText(file)).toContain('Name,Phone,Salary,');
});
