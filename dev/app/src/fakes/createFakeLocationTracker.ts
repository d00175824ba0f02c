import type { AppStateMonitor } from '@dinbahi/app/src/device/appState/AppStateMonitor';
import type { LocationService } from '@dinbahi/app/src/device/location/LocationService';
import type {
  LocationHandler,
  LocationTracker,
  TrackingNotification,
} from '@dinbahi/app/src/device/locationTracker/LocationTracker';

export interface FakeLocationTracker extends LocationTracker {
  /** Returns null while tracking is stopped. */
  getNotification(): TrackingNotification | null;
  /** Passes the current position and time to the handler. Does nothing while tracking is stopped. */
  emitFix(): Promise<void>;
}

export function createFakeLocationTracker(
  location: LocationService,
  appState: AppStateMonitor,
): FakeLocationTracker {
  let locationHandler: LocationHandler | null = null;
  let activeNotification: TrackingNotification | null = null;

  return {
    defineHandler(handler) {
      locationHandler = handler;
    },
    async start(notification) {
      const access = await location.getForegroundAccess();
      const isForeground = appState.isForeground();
      if (!isForeground || ['undetermined', 'denied', 'blocked'].includes(access)) {
        throw new Error(`Cannot start tracking with access=${access} isForeground=${isForeground}`);
      }
      activeNotification = notification;
    },
    async stop() {
      activeNotification = null;
    },
    isRunning: async () => activeNotification !== null,
    getNotification: () => activeNotification,
    async emitFix() {
      const fix = await location.getFix(0);
      if (activeNotification && fix) {
        await locationHandler?.([fix]);
      }
    },
  };
}
