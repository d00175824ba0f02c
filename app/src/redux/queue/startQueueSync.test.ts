import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { configureStore } from '@reduxjs/toolkit';

import { signedIn } from '../authSlice';
import { createRootReducer } from '../rootReducer';
import { createMutex } from './createMutex';
import { selectPendingCount } from './queueSelectors';
import { createQueueStorage } from './queueStorage';
import { startQueueSync } from './startQueueSync';
import recordsV1 from './test/queue-v1.json';

const [receivedPunch, , pendingPunch] = Object.values(recordsV1).map((record) => record.item);
const NETWORK_FAILURE = { error: { kind: 'network' } };
const ACCEPTANCE = { data: { results: [{ id: pendingPunch.id, status: 'valid', kind: 'out' }] } };

/** Launches with one pending punch on disk. Fake timers rule out real sockets, so HTTP is faked. */
async function launchQueue({ response, device = createFakeDevice(), scopeStaffId = null }) {
  const requests = [];
  const httpClient = {
    async send({ data }) {
      requests.push({ data, elapsedS: Date.now() / 1000 });
      return response;
    },
  };

  const queueStorage = createQueueStorage(device.storage);
  await queueStorage.saveItems([receivedPunch, pendingPunch]);

  const extraArgument = { device, httpClient, queueStorage, syncMutex: createMutex() };
  const store = configureStore({
    reducer: createRootReducer(device.storage),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument } }),
  });
  const account = { user: { id: pendingPunch.userId }, scopeStaffId };
  store.dispatch(signedIn({ token: 'token', account }));

  await startQueueSync({ device, store });
  await jest.advanceTimersByTimeAsync(0);

  return { requests, store, queueStorage };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

it('retries with a doubling delay, and then every minute', async () => {
  const { requests } = await launchQueue({ response: NETWORK_FAILURE });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(requests.map((request) => request.elapsedS)).toEqual([0, 5, 15, 35, 75, 135, 195]);
});

it('stops retrying once everything is sent', async () => {
  const { requests } = await launchQueue({ response: ACCEPTANCE });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(requests).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ['reconnect', (device) => device.connectivity.setOnline],
  ['return to the foreground', (device) => device.appState.setForeground],
])('retries at once on %s', async (_description, getSetter) => {
  const device = createFakeDevice();
  const { requests } = await launchQueue({ response: NETWORK_FAILURE, device });

  getSetter(device)(false);
  getSetter(device)(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toHaveLength(2);
});

it('sends the device model and the same installation id after each launch', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.identity, 'createUuid').mockReturnValueOnce('first-uuid');
  await launchQueue({ response: NETWORK_FAILURE, device });

  const { requests } = await launchQueue({ response: NETWORK_FAILURE, device });

  expect(requests[0].data.punches).toMatchObject([
    { deviceModel: 'Redmi 9A', installationId: 'first-uuid' },
  ]);
});

it.each([null, { login: 'required' }, { results: [] }])(
  'keeps a punch pending after the 200 body %j',
  async (data) => {
    const { store } = await launchQueue({ response: { data } });

    expect(selectPendingCount(store.getState())).toBe(1);
  },
);

it('sends nothing in a session that is scoped to another staff record', async () => {
  const { requests } = await launchQueue({ response: ACCEPTANCE, scopeStaffId: 'another-record' });

  expect(requests).toEqual([]);
});

it('deletes a received punch at the first sync 48 hours after it', async () => {
  const device = createFakeDevice();
  device.clock.setTime('2026-09-24T09:02:00+05:30');

  const { queueStorage } = await launchQueue({ response: ACCEPTANCE, device });

  expect(await queueStorage.loadItems()).toMatchObject([
    { id: pendingPunch.id, status: 'received' },
  ]);
});
