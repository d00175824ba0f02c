import type { AppRuntime } from '../redux/createAppRuntime';
import { syncQueue } from '../redux/queue/syncQueue';
import { recordFixes } from '../redux/tracking/recordFixes';
import { reportTrackingStatus } from '../redux/tracking/reportTrackingStatus';
import { updateTracker } from '../redux/tracking/updateTracker';
import { fetchNotifications } from '../services/fetchNotifications';

/** Call once at module level of the entry file: the system runs handlers with no screen mounted. */
export function registerBackgroundTasks({ device, restored, store }: AppRuntime): void {
  device.locationTracker.defineHandler(async (fixes) => {
    await restored;
    await store.dispatch(recordFixes(fixes));
  });

  device.periodicTask.defineHandler(async () => {
    await restored;
    await store.dispatch(syncQueue());
    await store.dispatch(fetchNotifications());
    // No fix arrives once location is switched off, so only this task can report that.
    await store.dispatch(updateTracker());
    await store.dispatch(reportTrackingStatus());
  });

  void device.periodicTask.register();
}
