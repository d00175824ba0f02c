import { readFileText } from '@dinbahi/dev-app/src/fakes/memoryFile';

import {
  createBusiness,
  createOwner,
  createStaff,
  inviteStaff,
  OUTLET_POSITION,
  startPhone,
} from './test';
import { openMoreScreen } from './test/navigation';
import { addFirstCheckpoint, addFirstOutlet, signUpOwner } from './test/setupSteps';

function openOutlets(user) {
  return openMoreScreen(user, 'Outlets');
}

async function openOutlet(user) {
  const phone = await openOutlets(user);
  await phone.press(/^Vijay Nagar, 09:00/);
  return phone;
}

async function openNewOutletForm(owner) {
  const phone = await openOutlets(owner);
  await phone.press('Add outlet');
  await phone.fillField('Outlet name', 'Palasia');
  return phone;
}

it('acceptance check 1: a new owner creates an outlet and a checkpoint, and prints its QR code to PDF', async () => {
  const phone = await startPhone();
  await signUpOwner(phone);

  await addFirstOutlet(phone);
  await addFirstCheckpoint(phone);
  expect(await phone.findByLabelText('QR code for Front door')).toBeOnTheScreen();

  await phone.press(/^Share PDF/);
  const { shared } = phone.device.files;
  expect(shared).toMatchObject([{ name: 'QR Front door.pdf', mimeType: 'application/pdf' }]);
  expect(await readFileText(shared[0])).toMatch(/Sharma Sweets.*<svg.*Front door.*Vijay Nagar/s);
});

describe('new outlet', () => {
  it("stores the phone's position and a 60-minute break", async () => {
    const owner = await createBusiness();
    const phone = await openNewOutletForm(owner);

    await phone.press('Use my current location');
    await phone.press('Do staff scan out for a break?');
    await phone.press('Save outlet');

    await phone.findByText('Add your first checkpoint');
    const { outlets } = await owner.api.get(`/businesses/${owner.businessId}/outlets`);
    expect(outlets).toMatchObject([{ ...OUTLET_POSITION, radiusM: 150, breakMin: 60 }]);
  });

  it('stores the entered address, radius and shift times', async () => {
    const owner = await createBusiness();
    const phone = await openNewOutletForm(owner);

    await phone.press('Use my current location');
    await phone.fillField('Address', '12 MG Road');
    await phone.fillField('Scan distance', '80');
    await phone.pickDateOrTime('Shift starts', '16:00');
    await phone.pickDateOrTime('Shift ends', '01:00');
    await phone.press('Save outlet');

    await phone.findByText('Add your first checkpoint');
    const { outlets } = await owner.api.get(`/businesses/${owner.businessId}/outlets`);
    expect(outlets).toMatchObject([
      { address: '12 MG Road', radiusM: 80, shiftStart: '16:00', shiftEnd: '01:00' },
    ]);
  });

  it('is not saved without a location', async () => {
    const phone = await openNewOutletForm(await createBusiness());

    await phone.press('Save outlet');

    expect(await phone.findByRole('alert', { name: 'Location not set' })).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Dinbahi needs your location'],
    ['blocked', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['services_off', "Your phone's location is off"],
  ])('explains location access %s', async (access, expectedText) => {
    const phone = await openNewOutletForm(await createBusiness());
    phone.device.location.setForegroundAccess(access, access);

    await phone.press('Use my current location');

    expect(await phone.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [40, 'Location set'],
    [100, 'Location set, but the signal is weak'],
    [101, 'The signal is too weak here'],
  ])('describes accuracyM=%i as "%s"', async (accuracyM, expectedText) => {
    const phone = await openNewOutletForm(await createBusiness());
    phone.device.location.setPosition({ ...OUTLET_POSITION, accuracyM });

    await phone.press('Use my current location');

    expect(await phone.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a location timeout', async () => {
    const phone = await openNewOutletForm(await createBusiness());
    phone.device.location.setFixAvailable(false);

    await phone.press('Use my current location');

    expect(await phone.findByText('Could not find your location')).toBeOnTheScreen();
  });
});

describe('editing an outlet', () => {
  async function createOwnerWithNextSchedule() {
    const owner = await createOwner();
    await owner.api.patch(`/outlets/${owner.outletId}`, {
      shiftStart: '10:00',
      effectiveFrom: '2026-10-01',
    });
    return owner;
  }

  it('schedules a new shift from the chosen date', async () => {
    const phone = await openOutlet(await createOwner());

    await phone.press('Edit outlet');
    await phone.pickDateOrTime('Shift starts', '10:00');
    await phone.pickDateOrTime('New shift applies from', '2026-10-01');
    await phone.press('Save outlet');

    expect(await phone.findByText('Shift changes on 1 October')).toBeOnTheScreen();
  });

  it('keeps a scheduled shift change when only the name is edited', async () => {
    const phone = await openOutlet(await createOwnerWithNextSchedule());

    await phone.press('Edit outlet');
    await phone.fillField('Outlet name', 'Rajwada');
    await phone.press('Save outlet');

    await phone.findByRole('heading', { name: 'Rajwada' });
    expect(phone.getByText('Shift changes on 1 October')).toBeOnTheScreen();
  });

  it('cancels a scheduled shift change', async () => {
    const owner = await createOwnerWithNextSchedule();
    const phone = await openOutlet(owner);

    await phone.press('Cancel this change');

    await phone.waitForRemoval('Shift changes on 1 October');
    expect(await owner.api.get(`/outlets/${owner.outletId}`)).toMatchObject({ nextSchedule: null });
  });

  it('warns when the new centre is outside the saved radius', async () => {
    const phone = await openOutlet(await createOwner());
    phone.device.location.setPosition({ ...OUTLET_POSITION, lat: OUTLET_POSITION.lat + 0.019 });

    await phone.press('Edit outlet');
    await phone.press('Use my current location');

    expect(await phone.findByText('This is 2.1 km from the saved location')).toBeOnTheScreen();
  });
});

describe('deleting an outlet', () => {
  it('removes an outlet that has no staff', async () => {
    const phone = await openOutlet(await createOwner());

    await phone.press('Delete outlet');
    await phone.press('Delete');

    expect(await phone.findByText('Create your first outlet')).toBeOnTheScreen();
  });

  it('says to transfer the staff first', async () => {
    const owner = await createOwner();
    await inviteStaff(owner);
    const phone = await openOutlet(owner);

    await phone.press('Delete outlet');
    await phone.press('Delete');

    expect(await phone.findToast(/^This outlet has staff/)).toBeOnTheScreen();
  });

  it('is not offered to a manager', async () => {
    const phone = await openOutlet(await createStaff(await createOwner(), { role: 'manager' }));

    await phone.findByText('Edit outlet');

    expect(phone.queryByText('Delete outlet')).toBeNull();
  });
});
