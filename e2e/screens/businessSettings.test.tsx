import { createOwner } from './test';
import { openMoreScreen } from './test/navigation';

function openSettings(owner) {
  return openMoreScreen(owner, 'Business settings');
}

async function submitDeletion(phone, confirmationName) {
  await phone.press('Delete business');
  await phone.fillField('Type the business name to confirm', confirmationName);
  await phone.press('Delete everything');
}

it('saves the name and the pay cycle day', async () => {
  const owner = await createOwner();
  const phone = await openSettings(owner);

  await phone.fillField('Business name', 'Sharma Foods');
  await phone.fillField('Salary month starts on day', '7');
  await phone.press('Save');

  await phone.findToast('Saved');
  expect(await owner.api.get(`/businesses/${owner.businessId}`)).toMatchObject({
    name: 'Sharma Foods',
    payCycleDay: 7,
  });
});

it('refuses deletion with another name', async () => {
  const phone = await openSettings(await createOwner());

  await submitDeletion(phone, 'Sharma');

  expect(await phone.findByText(/^That is not the name of this business/)).toBeOnTheScreen();
});

it('returns to the welcome screen after the only business is deleted', async () => {
  const phone = await openSettings(await createOwner());

  await submitDeletion(phone, 'Sharma Sweets');

  expect(await phone.findByText('I own a business')).toBeOnTheScreen();
});
