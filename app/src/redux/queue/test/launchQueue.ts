import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { configureStore } from '@reduxjs/toolkit';

import { signedIn } from '../../authSlice';
import { createRootReducer } from '../../rootReducer';
import { createMutex } from '../createMutex';
import { QUEUE_SENDERS } from '../queueSenders';
import { createQueueStorage } from '../queueStorage';
import { startQueueSync } from '../startQueueSync';
import recordsV1 from './queue-v1.json';

export const ITEMS_V1 = Object.values(recordsV1).map((record) => record.item);
export const [receivedPunch, , pendingPunch, pendingLeaveRequest, pendingSelfie, pendingPing] =
  ITEMS_V1;

export const NETWORK_FAILURE = { error: { kind: 'network' } };
export const NO_RESPONSE = new Promise(() => {});

const KIND_BY_RESOURCE = {
  punches: 'punch',
  'leave-requests': 'leaveRequest',
  'selfie-requests': 'selfie',
  'location-pings': 'ping',
};

const SUCCESS_RESPONSES = {
  punch: { data: { results: [{ status: 'valid', kind: 'out' }] } },
  leaveRequest: { data: { id: pendingLeaveRequest.id } },
  selfie: { data: { id: pendingSelfie.id } },
  ping: { data: { discardedCount: 0 } },
};

/**
 * Launches with `items` on disk. Fake timers rule out real sockets, so HTTP is faked: a request
 * succeeds unless `responses` has an entry for its kind of item.
 */
export async function launchQueue({
  items = [receivedPunch, pendingPunch],
  responses = {},
  device = createFakeDevice(),
  scopeStaffId = null,
} = {}) {
  const requests = [];
  const httpClient = {
    async send({ url, data }) {
      const kind = KIND_BY_RESOURCE[url.split('/')[1]];
      requests.push({ kind, url, data, elapsedS: Date.now() / 1000 });
      return responses[kind] ?? SUCCESS_RESPONSES[kind];
    },
  };

  const queueStorage = createQueueStorage(device.storage);
  await queueStorage.saveItems(items);

  const syncMutexes = Object.fromEntries(QUEUE_SENDERS.map(({ kind }) => [kind, createMutex()]));
  const extraArgument = { device, httpClient, queueStorage, syncMutexes };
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
