import { createMemoryFile, readFileText } from '@dinbahi/dev-app/src/fakes/memoryFile';
import { samplePhoto } from '@dinbahi/dev-app/src/fakes/samplePhoto';
import { waitFor } from '@testing-library/react-native';

import { createOwner, createStaff } from './test';
import { startPhoneOnTab } from './test/navigation';

const samplePdf = createMemoryFile('scan.pdf', 'application/pdf', '%PDF-1.7');

async function openAddForm() {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const phone = await startPhoneOnTab(owner, 'Staff');
  await phone.press(/^Ravi Kumar/);
  await phone.press('Documents');
  await phone.press('Add a document');

  return { phone, staff };
}

async function fillForm(phone, sourceLabel, file) {
  await phone.press('Aadhaar');
  phone.device.filePicker.enqueueFile(file);
  await phone.press(sourceLabel);
}

async function addAndOpenDocument(sourceLabel, file) {
  const { phone, staff } = await openAddForm();
  await fillForm(phone, sourceLabel, file);
  await phone.press('Save');
  await phone.press(/^Aadhaar, /);

  return { phone, staff };
}

it('shows a photo that was taken with the camera', async () => {
  const { phone } = await addAndOpenDocument('Take a photo', samplePhoto);

  const image = await phone.findByRole('img', { name: 'Aadhaar' });

  expect(image.props.source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

it('shares a PDF under the names of the person and the document', async () => {
  const { phone } = await addAndOpenDocument('Choose a PDF', samplePdf);
  const { shared } = phone.device.files;

  await phone.press('Share');

  await waitFor(() => expect(shared).toMatchObject([{ name: 'Ravi Kumar - Aadhaar.pdf' }]));
  expect(readFileText(shared[0])).toBe('%PDF-1.7');
});

it('deletes a document after asking', async () => {
  const { phone } = await addAndOpenDocument('Choose from gallery', samplePhoto);

  await phone.press('Delete');
  await phone.findByText('Delete Aadhaar?');
  await phone.press('Delete');

  expect(await phone.findByText('No documents yet')).toBeOnTheScreen();
});

it('lets the person view their own document but not delete it', async () => {
  const { staff } = await addAndOpenDocument('Choose a PDF', samplePdf);
  const phone = await startPhoneOnTab(staff, 'Me');
  await phone.press('My documents');

  await phone.press('Aadhaar, PDF · 1 KB · 22 Sep 2026');
  await phone.press('View or print');

  await waitFor(() => expect(phone.device.pdf.printedFiles).toHaveLength(1));
  expect(phone.queryByLabelText('Delete')).not.toBeOnTheScreen();
});

it('refuses a PDF over 10 MB when it is picked', async () => {
  const { phone } = await openAddForm();

  await fillForm(phone, 'Choose a PDF', { ...samplePdf, sizeBytes: 10_485_761 });

  expect(await phone.findToast(/^This file is larger than 10 MB/)).toBeOnTheScreen();
});

it('explains a denied camera', async () => {
  const { phone } = await openAddForm();
  phone.device.camera.setPermission('denied');

  await phone.press('Take a photo');

  expect(await phone.findByText('Camera is not allowed')).toBeOnTheScreen();
});

it('keeps the name and the file for a retry after a failed upload', async () => {
  const { phone } = await openAddForm();
  await fillForm(phone, 'Choose a PDF', samplePdf);
  await phone.setNetwork('offline');
  await phone.press('Save');
  await phone.findByRole('alert');

  await phone.setNetwork('online');
  await phone.press('Save');

  expect(await phone.findByText('1 document')).toBeOnTheScreen();
});
