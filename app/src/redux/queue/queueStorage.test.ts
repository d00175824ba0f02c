import { createFakeStorage } from '@dinbahi/dev-app/src/fakes/createFakeStorage';

import { createQueueStorage } from './queueStorage';
import recordsV1 from './test/queue-v1.json';

const pendingPunch = {
  id: '0b1f6c1e-7c52-4a0e-9d55-000000000003',
  userId: '5d0c3a52-1b7e-4f0a-8a41-6f2e9c7d1a10',
  staffId: '9a4e7b21-3c6d-4e8f-b102-7d5a1c3e9f20',
  atMs: 1790080200000,
  status: 'pending',
  reason: null,
  kind: 'punch',
  payload: {
    checkpointId: 'c7d2e914-5a3b-4c6d-9e0f-1a2b3c4d5e30',
    secret: 'front-door-secret',
    lat: 22.7533,
    lng: 75.8937,
    accuracyM: 12,
    isMocked: false,
    offlineRejection: null,
    receivedKind: null,
  },
};

// The fixture is what installed apps have on disk. If this test fails, change the code, not it.
it('loads every item stored in format version 1', async () => {
  const storage = createFakeStorage();
  for (const [key, record] of Object.entries(recordsV1)) {
    await storage.setItem(key, JSON.stringify(record));
  }

  const items = await createQueueStorage(storage).loadItems();

  expect(items).toMatchObject([
    { status: 'received', payload: { receivedKind: 'in' } },
    { status: 'rejected', reason: 'moved' },
    pendingPunch,
    { kind: 'leaveRequest', payload: { from: '2026-09-28', to: '2026-09-29' } },
    { kind: 'selfie', payload: { lat: 22.7196, lng: 75.8577 } },
    { kind: 'ping', payload: { lat: 22.7244, lng: 75.8839 } },
  ]);
});

it.each([
  ['truncated', '{"formatVersion":1,"item":{"id"'],
  ['of a later format', '{"formatVersion":99,"item":{}}'],
])('skips a record that is %s, and leaves it on disk', async (_description, json) => {
  const storage = createFakeStorage();
  const queueStorage = createQueueStorage(storage);
  await storage.setItem('queue:unreadable', json);
  await queueStorage.saveItems([pendingPunch]);

  expect(await queueStorage.loadItems()).toEqual([pendingPunch]);
  expect(await storage.getItem('queue:unreadable')).toBe(json);
});

it('applies a slow write before a later delete', async () => {
  const storage = createFakeStorage();
  const queueStorage = createQueueStorage({
    ...storage,
    setItem: (key, value) => new Promise(setImmediate).then(() => storage.setItem(key, value)),
  });

  await Promise.all([
    queueStorage.saveItems([pendingPunch]),
    queueStorage.deleteItems([pendingPunch.id]),
  ]);

  expect(await queueStorage.loadItems()).toEqual([]);
});

it('accepts a write after a failed one', async () => {
  const storage = createFakeStorage();
  const queueStorage = createQueueStorage(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(queueStorage.saveItems([pendingPunch])).rejects.toThrow('SQLITE_FULL');

  await queueStorage.saveItems([pendingPunch]);

  expect(await queueStorage.loadItems()).toEqual([pendingPunch]);
});
