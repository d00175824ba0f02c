import { createOutlet, createOwner, createStaff } from './test';
import { openMoreScreen } from './test/navigation';

function openHolidays(user) {
  return openMoreScreen(user, 'Holidays');
}

async function fillHoliday(phone, name, date) {
  await phone.press('Add holiday');
  await phone.fillField('Holiday name', name);
  await phone.pickDateOrTime('Date', date);
}

async function createOwnerWithHoliday() {
  const owner = await createOwner();
  await owner.api.post(`/businesses/${owner.businessId}/holidays`, {
    name: 'Diwali',
    date: '2026-11-09',
  });
  return owner;
}

it("opens a new holiday's year", async () => {
  const phone = await openHolidays(await createOwner());

  await fillHoliday(phone, 'Republic Day', '2027-01-26');
  await phone.press('Save holiday');

  expect(await phone.findByText('Tuesday, 26 January · All outlets')).toBeOnTheScreen();
});

it('adds a holiday for one outlet', async () => {
  const owner = await createOwner();
  await createOutlet(owner, { name: 'Palasia' });
  const phone = await openHolidays(owner);

  await fillHoliday(phone, 'Local fair', '2026-10-02');
  await phone.press('Applies to');
  await phone.press('Palasia');
  await phone.press('Save holiday');

  expect(await phone.findByText('Friday, 2 October · Palasia')).toBeOnTheScreen();
});

it("adds a manager's holiday to their outlet", async () => {
  const phone = await openHolidays(await createStaff(await createOwner(), { role: 'manager' }));

  await fillHoliday(phone, 'Local fair', '2026-10-02');
  await phone.press('Save holiday');

  expect(await phone.findByText('Friday, 2 October · Vijay Nagar')).toBeOnTheScreen();
});

it('says that a date is already a holiday', async () => {
  const phone = await openHolidays(await createOwnerWithHoliday());

  await fillHoliday(phone, 'Deepavali', '2026-11-09');
  await phone.press('Save holiday');

  expect(await phone.findByText(/^This date is already a holiday/)).toBeOnTheScreen();
});

it('removes a holiday', async () => {
  const phone = await openHolidays(await createOwnerWithHoliday());

  await phone.press('Remove Diwali');
  await phone.press('Remove');

  expect(await phone.findByText('No holidays in 2026')).toBeOnTheScreen();
});
