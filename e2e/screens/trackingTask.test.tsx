import { createAppRuntime, type AppRuntime } from '@dinbahi/app/src/redux/createAppRuntime';
import { registerBackgroundTasks } from '@dinbahi/app/src/tasks/registerBackgroundTasks';

import { getServer, setTime } from './test';
import { startNetworkProxy, type NetworkProxy } from './test/startNetworkProxy';
import { syncScan } from './test/syncScan';
import { emitFixes, fetchPingCount, startTrackedPhone, toTestInstant } from './test/tracking';

let runtime: AppRuntime;
let network: NetworkProxy;

afterEach(async () => {
  await runtime.stop();
  await network.stop();
});

/** Closes a tracking app, then loads its entry file as the system does for a task. */
async function startHeadlessApp() {
  const workplace = await startTrackedPhone();
  await workplace.phone.closeApp();
  workplace.phone.device.appState.setForeground(false);

  network = await startNetworkProxy(getServer().url);
  runtime = createAppRuntime(workplace.phone.device, network.url);
  registerBackgroundTasks(runtime);

  return workplace;
}

it('sends pings with no screen mounted', async () => {
  const workplace = await startHeadlessApp();

  await emitFixes(workplace.phone, ['09:10', '09:20']);

  expect(await fetchPingCount(workplace)).toBe(3);
});

it('fetches notifications after each upload', async () => {
  const { phone } = await startHeadlessApp();
  await emitFixes(phone, ['09:10']);
  network.requests.length = 0;

  await emitFixes(phone, ['09:20']);

  expect(network.requests).toEqual(
    expect.arrayContaining(['POST /location-pings/sync', 'GET /notifications/undelivered']),
  );
});

it("stops at the first fix after the workday's end", async () => {
  const { phone } = await startHeadlessApp();
  await emitFixes(phone, ['23:55']);
  await setTime('2026-09-23T00:05:00+05:30');

  await phone.device.locationTracker.emitFix();

  expect(await phone.device.locationTracker.isRunning()).toBe(false);
});

it.each([
  ['a deactivation', ({ owner, staff }) => owner.api.post(`/staff/${staff.staffId}/deactivate`)],
  [
    'the removal of the field flag',
    ({ owner, staff }) => owner.api.patch(`/staff/${staff.staffId}`, { isField: false }),
  ],
  [
    'a check-out on another phone',
    ({ staff, checkpoint }) => syncScan(staff, checkpoint, toTestInstant('13:00')),
  ],
  [
    'a corrected out time',
    ({ owner, staff }) =>
      owner.api.put(`/staff/${staff.staffId}/attendance/2026-09-22/correction`, {
        inTime: '09:00',
        outTime: '13:00',
        reason: 'Went home',
      }),
  ],
])('stops at the first ping after %s', async (_case, endDuty) => {
  const workplace = await startHeadlessApp();
  await emitFixes(workplace.phone, ['12:55']);
  await endDuty(workplace);

  await emitFixes(workplace.phone, ['13:05']);

  expect(await workplace.phone.device.locationTracker.isRunning()).toBe(false);
});

it('tells the owner from the periodic task that location was switched off', async () => {
  const { phone, owner } = await startHeadlessApp();
  await emitFixes(phone, ['09:10']);
  phone.device.location.setForegroundAccess('services_off');

  await phone.device.periodicTask.run();

  expect(await owner.api.get(`/outlets/${owner.outletId}/field-staff`)).toMatchObject({
    entries: [{ trackingStatus: 'services_off' }],
  });
});
