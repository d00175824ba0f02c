import { readFileBytes } from '@dinbahi/dev-app/src/fakes/memoryFile';

import {
  createCheckpoint,
  createOutlet,
  createOwner,
  createStaff,
  inviteStaff,
  setTime,
} from './test';
import { openMoreScreen } from './test/navigation';
import { syncScan } from './test/syncScan';
import { waitForOnlyItem } from './test/waitForOnlyItem';

/** Ravi joins on Monday 21 September and works 09:24–19:24. It is now 08:00 on Tuesday. */
async function createWorkedDay() {
  await setTime('2026-09-21T08:00:00+05:30');
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const checkpoint = await createCheckpoint(owner);
  await syncScan(staff, checkpoint, '2026-09-21T09:24:00+05:30');
  await syncScan(staff, checkpoint, '2026-09-21T19:24:00+05:30');
  await setTime('2026-09-22T08:00:00+05:30');

  return { owner, staff };
}

function openReports(user) {
  return openMoreScreen(user, 'Reports');
}

async function readSharedFile(phone) {
  const file = await waitForOnlyItem(phone.device.files.shared);

  return { name: file.name, text: Buffer.from(readFileBytes(file)).toString() };
}

it('shows the times of an earlier day', async () => {
  const phone = await openReports((await createWorkedDay()).owner);
  await phone.press(/^Daily attendance/);

  await phone.press('Previous day');

  expect(
    await phone.findByLabelText(
      'Ravi Kumar, 09:24–19:24 · Late by 24 min · Overtime 1 h, Full day',
    ),
  ).toBeOnTheScreen();
});

it('charts the late arrivals of a week', async () => {
  const phone = await openReports((await createWorkedDay()).owner);
  await phone.press(/^Late arrivals/);

  await phone.press('By week');

  expect(await phone.findByText('21–27 September')).toBeOnTheScreen();
  expect(await phone.findByText('Highest: 24 min on 21 September')).toBeOnTheScreen();
});

it('shows a correction on return from a person’s day', async () => {
  const { owner, staff } = await createWorkedDay();
  const phone = await openReports(owner);
  await phone.press(/^Overtime/);
  await phone.press('Ravi Kumar, 1 day, 1 h');
  await phone.press('Monday, 21 September, 1 h');
  await phone.findByLabelText('21 September, Full day');
  await owner.api.put(`/staff/${staff.staffId}/attendance/2026-09-21/correction`, {
    inTime: '09:00',
    outTime: '20:00',
    reason: 'Stock-taking',
  });

  await phone.press('Back');

  expect(await phone.findByLabelText('Ravi Kumar, 1 day, 2 h')).toBeOnTheScreen();
});

it('refuses a range of more than 31 days', async () => {
  const phone = await openReports(await createOwner());
  await phone.press(/^Muster roll/);
  await phone.press('Choose dates');
  await phone.pickDateOrTime('First day', '2026-08-01');

  await phone.press('Show report');

  expect(
    await phone.findByText('These dates are too far apart. Choose fewer days'),
  ).toBeOnTheScreen();
});

it('shares the wage register of the chosen outlet as CSV', async () => {
  const { owner } = await createWorkedDay();
  const { id: outletId } = await createOutlet(owner, { name: 'Palasia' });
  await inviteStaff(owner, { outletId, name: 'Meena Joshi' });
  const phone = await openReports(owner);
  await phone.press('Outlet');
  await phone.press('Vijay Nagar');
  await phone.press(/^Wage register/);

  await phone.press('Share CSV');

  const { name, text } = await readSharedFile(phone);
  expect(name).toBe('wage-register 2026-09-01_2026-09-30 Vijay Nagar.csv');
  expect(text.trim().split('\r\n').slice(1)).toEqual([
    'Ravi Kumar,Draft,Monthly,30000,1,600,60,1000,0,0,0,0,1000',
    'Total,,,,1,600,60,1000,0,0,0,0,1000',
  ]);
});

it('shares the muster roll as PDF', async () => {
  const phone = await openReports((await createWorkedDay()).owner);
  await phone.press(/^Muster roll/);

  await phone.press('Share PDF');

  expect((await readSharedFile(phone)).text).toMatch(/^%PDF-/);
});

it('switches the weekly report on', async () => {
  const owner = await createOwner();
  const phone = await openReports(owner);

  await phone.press('Weekly report');

  await phone.findByRole('switch', { name: 'Weekly report', checked: true });
  expect(await owner.api.get(`/businesses/${owner.businessId}/weekly-report`)).toEqual({
    isEnabled: true,
    language: 'en',
    email: owner.email,
  });
});

it('offers a manager no wage register', async () => {
  const phone = await openReports(await createStaff(await createOwner(), { role: 'manager' }));

  expect(await phone.findByText('Muster roll')).toBeOnTheScreen();
  expect(phone.queryByText('Wage register')).toBeNull();
});
