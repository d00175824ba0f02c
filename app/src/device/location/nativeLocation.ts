import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { toPermissionStatus } from '../toPermissionStatus';
import type { LocationAccess, LocationFix, LocationService } from './LocationService';
import { toLocationFix } from './toLocationFix';

async function getForegroundAccess(): Promise<LocationAccess> {
  // Checked first because iOS reports the permission as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'services_off';
  }

  const permission = await Location.getForegroundPermissionsAsync();
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return permission.granted && isApproximate ? 'approximate' : toPermissionStatus(permission);
}

async function requestForegroundAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();

  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    // Rejects when the user declines, which the result below reports as `services_off`.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  return getForegroundAccess();
}

function getFix(timeoutMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);

    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then((location) => resolve(toLocationFix(location)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationService = {
  getForegroundAccess,
  requestForegroundAccess,
  getBackgroundPermission: async () =>
    toPermissionStatus(await Location.getBackgroundPermissionsAsync()),
  requestBackgroundPermission: async () =>
    toPermissionStatus(await Location.requestBackgroundPermissionsAsync()),
  getFix,
};
