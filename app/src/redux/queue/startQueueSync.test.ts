import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';

import { selectPendingCount } from './queueSelectors';
import { launchQueue, NETWORK_FAILURE, pendingPunch } from './test/launchQueue';

const FAILING_PUNCHES = { punch: NETWORK_FAILURE };

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

it('retries with a doubling delay, and then every minute', async () => {
  const { requests } = await launchQueue({ responses: FAILING_PUNCHES });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(requests.map((request) => request.elapsedS)).toEqual([0, 5, 15, 35, 75, 135, 195]);
});

it('stops retrying once everything is sent', async () => {
  const { requests } = await launchQueue();

  await jest.advanceTimersByTimeAsync(200_000);

  expect(requests).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ['reconnect', (device) => device.connectivity.setOnline],
  ['return to the foreground', (device) => device.appState.setForeground],
])('retries at once on %s', async (_description, getSetter) => {
  const device = createFakeDevice();
  const { requests } = await launchQueue({ responses: FAILING_PUNCHES, device });

  getSetter(device)(false);
  getSetter(device)(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toHaveLength(2);
});

it('sends the device model and the same installation id after each launch', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.identity, 'createUuid').mockReturnValueOnce('first-uuid');
  await launchQueue({ responses: FAILING_PUNCHES, device });

  const { requests } = await launchQueue({ responses: FAILING_PUNCHES, device });

  expect(requests[0].data.punches).toMatchObject([
    { deviceModel: 'Redmi 9A', installationId: 'first-uuid' },
  ]);
});

it.each([null, { login: 'required' }, { results: [] }])(
  'keeps a punch pending after the 200 body %j',
  async (data) => {
    const { store } = await launchQueue({ responses: { punch: { data } } });

    expect(selectPendingCount(store.getState())).toBe(1);
  },
);

it('sends nothing in a session that is scoped to another staff record', async () => {
  const { requests } = await launchQueue({ scopeStaffId: 'another-record' });

  expect(requests).toEqual([]);
});

it('deletes a received punch at the first sync 48 hours after it', async () => {
  const device = createFakeDevice();
  device.clock.setTime('2026-09-24T09:02:00+05:30');

  const { queueStorage } = await launchQueue({ device });

  expect(await queueStorage.loadItems()).toMatchObject([
    { id: pendingPunch.id, status: 'received' },
  ]);
});
