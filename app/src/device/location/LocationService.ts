import type { PermissionStatus } from '../PermissionStatus';

/**
 * `approximate`: permitted, but without precise location.
 * `services_off`: the phone's location switch is off.
 */
export type LocationAccess = PermissionStatus | 'approximate' | 'services_off';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Only Android reports mocked locations. */
  isMocked: boolean;
  /** Epoch milliseconds at which the position was measured. */
  atMs: number;
}

export interface LocationService {
  getForegroundAccess(): Promise<LocationAccess>;
  /** Shows the permission prompt and, on Android, the prompt that turns location services on. */
  requestForegroundAccess(): Promise<LocationAccess>;
  getBackgroundPermission(): Promise<PermissionStatus>;
  /** Needs foreground access first. Android 11 and later open a Settings page for it. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Resolves to null when the position is unavailable or `timeoutMs` elapses. Never rejects. */
  getFix(timeoutMs: number): Promise<LocationFix | null>;
}
