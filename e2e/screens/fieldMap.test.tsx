import { randomUUID } from 'node:crypto';

import { createOwner, createStaff, OUTLET_POSITION, setTime } from './test';
import { openMoreScreen } from './test/navigation';
import { syncScan } from './test/syncScan';
import { createFieldWorkplace, toTestInstant } from './test/tracking';

/** 0.01 degrees of latitude are 1,112 m. */
async function syncPing(staff, time: string, latOffset: number) {
  const at = toTestInstant(time);
  const position = { ...OUTLET_POSITION, lat: OUTLET_POSITION.lat + latOffset, accuracyM: 10 };

  await setTime(at);
  await staff.api.post('/location-pings/sync', {
    pings: [{ id: randomUUID(), staffId: staff.staffId, at, ...position }],
  });
}

async function createTrail() {
  const workplace = await createFieldWorkplace();
  await syncScan(workplace.staff, workplace.checkpoint, toTestInstant('09:00'));
  await syncPing(workplace.staff, '09:10', 0.01);
  await syncPing(workplace.staff, '09:50', 0.03);

  return workplace;
}

function openFieldMap(user, prepareDevice = undefined) {
  return openMoreScreen(user, 'Field map', prepareDevice);
}

it('shows the age of the latest point, and updates it live', async () => {
  const { owner, staff } = await createTrail();
  await setTime(toTestInstant('10:30'));
  const phone = await openFieldMap(owner);
  await phone.findByLabelText('Arif Sheikh, 40 min ago, No update');

  await syncPing(staff, '10:31', 0.04);

  expect(await phone.findByLabelText('Arif Sheikh, Just now, On duty')).toBeVisible();
});

it("shows a manager a day's trail with its distance and its gap", async () => {
  const { owner } = await createTrail();
  const phone = await openFieldMap(await createStaff(owner, { role: 'manager' }));

  await phone.press(/^Arif Sheikh, /);

  expect(await phone.findByText('3.3 km')).toBeVisible();
  expect(phone.getByLabelText('No location for 40 min, 09:10–09:50')).toBeVisible();
  expect(phone.getAllByTestId('map-dashed-segment')).toHaveLength(1);
});

it('shows the trail of a picked day', async () => {
  const { owner } = await createTrail();
  await setTime('2026-09-25T10:00:00+05:30');
  const phone = await openFieldMap(owner);
  await phone.press(/^Arif Sheikh, /);
  await phone.findByText('No trail on this day');

  await phone.pickDateOrTime('Fri, 25 September', '2026-09-22');

  expect(await phone.findByText('3.3 km')).toBeVisible();
});

it('draws the trail above its points, and mounts no map, without a Maps key', async () => {
  const { owner } = await createTrail();
  const MapView = jest.fn();
  const phone = await openFieldMap(owner, (device) => {
    device.map = { isAvailable: false, MapView };
  });

  await phone.press(/^Arif Sheikh, /);

  expect(await phone.findByRole('img', { name: '09:50' })).toBeVisible();
  expect(phone.getByText('22.78330, 75.89370 · ±10 m')).toBeVisible();
  expect(MapView).not.toHaveBeenCalled();
});

it('requests a selfie', async () => {
  const { owner, staff } = await createTrail();
  const phone = await openFieldMap(owner);

  await phone.press('Request selfie');
  await phone.waitForRemoval('Field map');

  expect(phone.requests).toContain(`POST /staff/${staff.staffId}/selfie-requests`);
});

it('leads an owner with no field staff to the staff list', async () => {
  const phone = await openFieldMap(await createOwner());

  await phone.press('Open Staff');

  expect(await phone.findByRole('tab', { name: 'Staff', selected: true })).toBeVisible();
});

it("sums a trail's distance in the movement report", async () => {
  const phone = await openMoreScreen((await createTrail()).owner, 'Reports');

  await phone.press(/^Movement/);

  expect(await phone.findByLabelText(/^Arif Sheikh, 1 day.*3\.3 km$/)).toBeVisible();
});
