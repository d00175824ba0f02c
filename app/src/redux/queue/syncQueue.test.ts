import { selectUnsentItems } from './queueSelectors';
import { QUEUE_SENDERS } from './queueSenders';
import { enqueueItem } from './queueThunks';
import {
  ITEMS_V1,
  launchQueue,
  NETWORK_FAILURE,
  NO_RESPONSE,
  pendingLeaveRequest,
  pendingPing,
  pendingPunch,
  pendingSelfie,
} from './test/launchQueue';

const STAFF_ID = '9a4e7b21-3c6d-4e8f-b102-7d5a1c3e9f20';

function listKinds(entries) {
  return entries.map(({ kind }) => kind);
}

async function getFirstRequest(item) {
  const { requests } = await launchQueue({ items: [item] });

  return requests[0];
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

describe('items stored in format version 1', () => {
  it('include every kind', () => {
    expect(new Set(listKinds(ITEMS_V1))).toEqual(new Set(listKinds(QUEUE_SENDERS)));
  });

  it('send a punch', async () => {
    const { data } = await getFirstRequest(pendingPunch);

    expect(data.punches).toEqual([
      {
        id: '0b1f6c1e-7c52-4a0e-9d55-000000000003',
        staffId: STAFF_ID,
        checkpointId: 'c7d2e914-5a3b-4c6d-9e0f-1a2b3c4d5e30',
        secret: 'front-door-secret',
        at: '2026-09-22T12:30:00.000Z',
        lat: 22.7533,
        lng: 75.8937,
        accuracyM: 12,
        isMocked: false,
        deviceModel: 'Redmi 9A',
        installationId: expect.any(String),
      },
    ]);
  });

  it('send a leave request', async () => {
    const { data } = await getFirstRequest(pendingLeaveRequest);

    expect(data).toEqual({
      id: '0b1f6c1e-7c52-4a0e-9d55-000000000004',
      staffId: STAFF_ID,
      leaveTypeId: 'e3b8a6f0-2d41-4c7a-8f95-4b6c0d2e7a40',
      from: '2026-09-28',
      to: '2026-09-29',
      halfDay: false,
      reason: 'Family wedding',
    });
  });

  it('send a selfie', async () => {
    const { url, data } = await getFirstRequest(pendingSelfie);

    expect(url).toBe('/selfie-requests/0b1f6c1e-7c52-4a0e-9d55-000000000005/photo');
    expect(Object.fromEntries(data)).toMatchObject({
      takenAt: '2026-09-22T12:40:00.000Z',
      lat: '22.7196',
      lng: '75.8577',
      accuracyM: '18',
      isMocked: 'false',
    });
  });

  it('send a ping', async () => {
    const { data } = await getFirstRequest(pendingPing);

    expect(data.pings).toEqual([
      {
        id: '0b1f6c1e-7c52-4a0e-9d55-000000000006',
        staffId: STAFF_ID,
        at: '2026-09-22T12:20:00.000Z',
        lat: 22.7244,
        lng: 75.8839,
        accuracyM: 25,
        isMocked: false,
      },
    ]);
  });
});

describe('the order of kinds', () => {
  it('sends nothing else while a punch is unsent', async () => {
    const responses = { punch: NETWORK_FAILURE };
    const { requests } = await launchQueue({ items: ITEMS_V1, responses });

    await jest.advanceTimersByTimeAsync(20_000);

    expect(listKinds(requests)).toEqual(['punch', 'punch', 'punch']);
  });

  it('sends the other kinds once a retry has sent the punch', async () => {
    const responses = { punch: NETWORK_FAILURE };
    const { store } = await launchQueue({ items: ITEMS_V1, responses });

    delete responses.punch;
    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectUnsentItems(store.getState())).toEqual([]);
  });

  it.each([
    ['leaveRequest', 'fails', NETWORK_FAILURE],
    ['selfie', 'fails', NETWORK_FAILURE],
    ['selfie', 'hangs', NO_RESPONSE],
  ])('sends every other kind while a %s %s', async (kind, _description, response) => {
    const { store } = await launchQueue({ items: ITEMS_V1, responses: { [kind]: response } });

    expect(listKinds(selectUnsentItems(store.getState()))).toEqual([kind]);
  });

  it('retries a punch while a selfie upload hangs', async () => {
    const responses = { selfie: NO_RESPONSE, punch: NETWORK_FAILURE };
    const { requests, store } = await launchQueue({ items: [pendingSelfie], responses });

    await store.dispatch(enqueueItem(pendingPunch));
    await jest.advanceTimersByTimeAsync(15_000);

    expect(listKinds(requests)).toEqual(['selfie', 'punch', 'punch']);
  });
});
