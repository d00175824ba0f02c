import type { AppRuntime } from '../redux/createAppRuntime';
import { syncQueue } from '../redux/queue/syncQueue';
import { fetchNotifications } from '../services/fetchNotifications';

/** Call once at module level of the entry file: the system runs handlers with no screen mounted. */
export function registerBackgroundTasks({ device, restored, store }: AppRuntime): void {
  device.periodicTask.defineHandler(async () => {
    await restored;
    await store.dispatch(syncQueue());
    await store.dispatch(fetchNotifications());
  });

  void device.periodicTask.register();
}
