import type { Unsubscribe } from '../../device/Unsubscribe';
import { scanApi } from '../../services/scanApi';
import type { AppRuntime } from '../createAppRuntime';
import { observeStore } from '../observeStore';
import type { RootState } from '../rootReducer';
import { reportTrackingStatus } from './reportTrackingStatus';
import { selectFieldMemberships, selectFieldSpans } from './trackingSelectors';
import { selectTracking } from './trackingSlice';
import { updateTracker } from './updateTracker';

/** Keeps the tracker running exactly while the signed-in user is field staff and checked in. */
export function startTrackerUpdates({ device, store }: AppRuntime): Unsubscribe {
  function getNowMs(): number {
    return device.clock.now().getTime();
  }

  function selectEndMs(state: RootState): number | null {
    const spans = selectFieldSpans(state, getNowMs());

    return spans.length > 0 ? Math.max(...spans.map(({ endMs }) => endMs)) : null;
  }

  function selectFieldStaffKey(state: RootState): string {
    return selectFieldMemberships(state)
      .map(({ staffId }) => staffId)
      .join();
  }

  /** Changes with everything in the state that `updateTracker` depends on. */
  function selectTrackerKey(state: RootState): string {
    const staffKey = selectFieldStaffKey(state);
    const { disclosureAnswer, isStarted } = selectTracking(state);

    return [staffKey, selectEndMs(state), disclosureAnswer, isStarted, state.queue.isLoaded].join();
  }

  function refreshTracker(): void {
    void store.dispatch(updateTracker()).then(() => store.dispatch(reportTrackingStatus()));
  }

  function scheduleStop(endMs: number): Unsubscribe {
    // Android pauses timers in the background, where the next fix stops the tracker instead.
    const timer = setTimeout(refreshTracker, endMs - getNowMs());

    return () => clearTimeout(timer);
  }

  /** No screen reads the scans of an unselected business, or a manager's until they open Home. */
  function subscribeToScanContexts(): Unsubscribe {
    const queries = selectFieldMemberships(store.getState()).map(({ staffId }) =>
      store.dispatch(scanApi.endpoints.getScanContext.initiate(staffId)),
    );

    return () => queries.forEach((query) => query.unsubscribe());
  }

  const subscriptions = [
    observeStore(store, selectFieldStaffKey, subscribeToScanContexts),
    observeStore(store, selectTrackerKey, refreshTracker),
    observeStore(store, selectEndMs, (endMs) => (endMs === null ? undefined : scheduleStop(endMs))),
    device.appState.subscribe(refreshTracker),
    device.connectivity.subscribe(refreshTracker),
  ];

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
