import type { LocationFix } from '../location/LocationService';

/** Text of the notification that Android shows for as long as tracking runs. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export type LocationHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationTracker {
  /**
   * Call once from the entry file: `handler` also runs with no screen mounted.
   * Android delivers a fix about every 10 minutes, sometimes early. iOS delivers far more, so
   * `handler` must throttle them.
   */
  defineHandler(handler: LocationHandler): void;
  /** Rejects unless the app is in the foreground and has location permission. */
  start(notification: TrackingNotification): Promise<void>;
  /** Does nothing when tracking is not running. */
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
}
