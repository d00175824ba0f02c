import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { api } from '../services/api';
import { selectAccount } from './authSlice';
import { createCoreRuntime } from './createCoreRuntime';
import { startSession } from './session';

const ACCOUNT = { user: { id: 'user-1' }, scopeStaffId: null, memberships: [] };

let nextResult;
let runtime;

const { getSample } = api.injectEndpoints({
  endpoints: (build) => ({ getSample: build.query({ queryFn: () => nextResult }) }),
}).endpoints;

async function startRuntime(device) {
  runtime = createCoreRuntime(device, '');
  await runtime.restored;
}

async function runQuery(key, result) {
  nextResult = result;
  await runtime.store.dispatch(getSample.initiate(key));
  await flushPromises();
  return getSample.select(key)(runtime.store.getState()).data;
}

async function readOfflineAfterRestart(key) {
  await runtime.stop();
  await startRuntime(runtime.device);
  return runQuery(key, { error: { kind: 'network' } });
}

async function getDiskSizeBytes() {
  const { storage } = runtime.device;
  const entries = await storage.multiGet(await storage.getAllKeys());
  return Buffer.byteLength(entries.flat().join(''));
}

/** Fetches 30 responses of 300 kB in UTF-8, keyed 0 to 29. */
async function overfillCache() {
  for (let key = 0; key < 30; key += 1) {
    await runQuery(key, { data: 'क'.repeat(100_000) });
  }
}

beforeEach(async () => {
  await startRuntime(createFakeDevice());
  await runtime.store.dispatch(startSession({ token: 'token-1', ...ACCOUNT }));
});
afterEach(() => runtime.stop());

it('uses under 2 MB of disk after 9 MB of responses', async () => {
  await overfillCache();

  expect(await getDiskSizeBytes()).toBeLessThan(2_000_000);
});

it('evicts the oldest responses first', async () => {
  await overfillCache();

  expect(await readOfflineAfterRestart(23)).toBeUndefined();
  expect(await readOfflineAfterRestart(24)).toHaveLength(100_000);
});

it('never evicts the account', async () => {
  await overfillCache();

  await readOfflineAfterRestart(0);

  expect(selectAccount(runtime.store.getState())).toEqual(ACCOUNT);
});

it('skips a response over 1 MB without evicting others', async () => {
  await runQuery('small', { data: 'kept' });

  await runQuery('large', { data: 'a'.repeat(2_500_000) });

  expect(await readOfflineAfterRestart('large')).toBeUndefined();
  expect(await readOfflineAfterRestart('small')).toBe('kept');
});

it('drops an outdated response when its replacement cannot be written', async () => {
  const { storage } = runtime.device;
  const { setItem } = storage;
  await runQuery('key', { data: 'outdated' });
  storage.setItem = (key, value) =>
    value === '"current"' ? Promise.reject(new Error('Disk is full')) : setItem(key, value);

  await runQuery('key', { data: 'current' });

  expect(await readOfflineAfterRestart('key')).toBeUndefined();
});
