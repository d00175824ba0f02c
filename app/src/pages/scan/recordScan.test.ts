import { selectPunchItems } from '../../redux/queue/queueSelectors';
import {
  launchQueue,
  NO_RESPONSE,
  pendingLeaveRequest,
  pendingPing,
  pendingPunch,
  pendingSelfie,
} from '../../redux/queue/test/launchQueue';
import { recordScan } from './recordScan';

/** Returns a mock that is called once the scan can be confirmed. */
function startScan(store) {
  const { staffId, atMs, payload } = pendingPunch;
  const code = { checkpointId: payload.checkpointId, secret: payload.secret };
  const onRecorded = jest.fn();
  void store.dispatch(recordScan({ staffId, code, atMs, fix: payload })).then(onRecorded);

  return onRecorded;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

it('resolves after 2 seconds when the connection hangs', async () => {
  const { store } = await launchQueue({ items: [], responses: { punch: NO_RESPONSE } });

  const onRecorded = startScan(store);
  await jest.advanceTimersByTimeAsync(2000);

  expect(onRecorded).toHaveBeenCalled();
});

it.each([pendingLeaveRequest, pendingSelfie, pendingPing])(
  "resolves with the server's answer while the request of a $kind hangs",
  async (item) => {
    const { store } = await launchQueue({ items: [item], responses: { [item.kind]: NO_RESPONSE } });

    const onRecorded = startScan(store);
    await jest.advanceTimersByTimeAsync(0);

    expect(onRecorded).toHaveBeenCalled();
    expect(selectPunchItems(store.getState())).toMatchObject([{ status: 'received' }]);
  },
);
