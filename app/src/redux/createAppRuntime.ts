import type { DeviceServices } from '../device/DeviceServices';
import type { Unsubscribe } from '../device/Unsubscribe';
import { startLiveUpdates } from '../services/startLiveUpdates';
import { startNotificationFetching } from '../services/startNotificationFetching';
import { startRefetchTriggers } from '../services/startRefetchTriggers';
import { startSignOutCleanup } from '../services/startSignOutCleanup';
import { createCoreRuntime, type CoreRuntime } from './createCoreRuntime';
import { startQueueSync } from './queue/startQueueSync';
import { startTrackerUpdates } from './tracking/startTrackerUpdates';

export type AppRuntime = CoreRuntime<DeviceServices>;

/** Starts work that needs no screen, and returns the function that stops it. */
type StartService = (runtime: AppRuntime) => Unsubscribe | Promise<Unsubscribe>;

/** These start once the state is restored. `restored` also waits for each of them. */
const SERVICES: StartService[] = [
  startLiveUpdates,
  startNotificationFetching,
  startQueueSync,
  startRefetchTriggers,
  startSignOutCleanup,
  startTrackerUpdates,
];

/** Builds everything that the phone's screens and background tasks share. */
export function createAppRuntime(device: DeviceServices, apiUrl: string): AppRuntime {
  const coreRuntime = createCoreRuntime(device, apiUrl);
  const servicesStarted = coreRuntime.restored.then(() =>
    Promise.all(SERVICES.map(async (startService) => startService(coreRuntime))),
  );

  return {
    ...coreRuntime,
    restored: servicesStarted.then(() => undefined),
    async stop() {
      for (const stopService of await servicesStarted) {
        stopService();
      }
      await coreRuntime.stop();
    },
  };
}
