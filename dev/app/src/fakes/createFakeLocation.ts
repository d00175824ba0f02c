import type {
  LocationAccess,
  LocationFix,
  LocationService,
} from '@dinbahi/app/src/device/location/LocationService';
import type { PermissionStatus } from '@dinbahi/app/src/device/PermissionStatus';
import type { Clock } from '@dinbahi/domain/time';

import { createFakePermission, type FakePermission } from './createFakePermission';

type Position = Omit<LocationFix, 'atMs'>;

/** The demo outlet in Vijay Nagar, Indore. */
export const DEFAULT_POSITION: Position = {
  lat: 22.7533,
  lng: 75.8937,
  accuracyM: 10,
  isMocked: false,
};

export interface FakeLocation extends LocationService {
  setForegroundAccess: FakePermission<LocationAccess>['set'];
  setBackgroundPermission: FakePermission<PermissionStatus>['set'];
  setPosition(changes: Partial<Position>): void;
  /** While false, `getFix` resolves to null at once, as it does after its timeout. */
  setFixAvailable(isAvailable: boolean): void;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const foregroundAccess = createFakePermission<LocationAccess>();
  const backgroundPermission = createFakePermission<PermissionStatus>();
  let position = DEFAULT_POSITION;
  let isFixAvailable = true;

  return {
    getForegroundAccess: foregroundAccess.get,
    requestForegroundAccess: foregroundAccess.request,
    getBackgroundPermission: backgroundPermission.get,
    requestBackgroundPermission: backgroundPermission.request,
    async getFix() {
      const isPermitted = ['granted', 'approximate'].includes(await foregroundAccess.get());
      return isPermitted && isFixAvailable ? { ...position, atMs: clock.now().getTime() } : null;
    },
    setForegroundAccess: foregroundAccess.set,
    setBackgroundPermission: backgroundPermission.set,
    setPosition(changes) {
      position = { ...position, ...changes };
    },
    setFixAvailable(isAvailable) {
      isFixAvailable = isAvailable;
    },
  };
}
