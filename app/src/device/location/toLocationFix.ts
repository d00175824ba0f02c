import type { LocationObject } from 'expo-location';

import type { LocationFix } from './LocationService';

export function toLocationFix({ coords, mocked, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    isMocked: mocked ?? false,
    // iOS reports fractional milliseconds.
    atMs: Math.floor(timestamp),
  };
}
