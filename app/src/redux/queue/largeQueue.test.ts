import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';

import { selectPendingCount } from './queueSelectors';
import { enqueueItem } from './queueThunks';
import { launchQueue, NETWORK_FAILURE, pendingPunch } from './test/launchQueue';

const PUNCHES = Array.from({ length: 500 }, (_, index) => ({
  ...pendingPunch,
  id: `punch-${index}`,
  atMs: pendingPunch.atMs - index,
}));

async function launchFailingQueue() {
  const device = createFakeDevice();
  const responses = { punch: NETWORK_FAILURE };
  const { store } = await launchQueue({ items: PUNCHES, responses, device });

  return { device, store };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

it('writes only the new item when 500 are queued', async () => {
  const { device, store } = await launchFailingQueue();
  const setItem = jest.spyOn(device.storage, 'setItem');

  await store.dispatch(enqueueItem(pendingPunch));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`queue:${pendingPunch.id}`]);
});

it('updates the store once for a new item when 500 are queued', async () => {
  const { store } = await launchFailingQueue();
  const onUpdate = jest.fn();
  store.subscribe(onUpdate);

  await store.dispatch(enqueueItem(pendingPunch));

  expect(onUpdate).toHaveBeenCalledTimes(1);
});

it('sends 500 punches in 5 requests', async () => {
  const results = Array(100).fill({ status: 'valid', kind: 'in' });
  const responses = { punch: { data: { results } } };

  const { requests, store } = await launchQueue({ items: PUNCHES, responses });

  expect(requests).toHaveLength(5);
  expect(selectPendingCount(store.getState())).toBe(0);
});
