import * as Location from 'expo-location';

import { itOnAndroid } from '../test/platformTests';
import { nativeLocation } from './nativeLocation';

jest.mock('expo-location');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
});

it.each([
  ['granted', { ...GRANTED, android: { accuracy: 'fine' } }],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['approximate', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  ['undetermined', { status: 'undetermined', canAskAgain: true, ios: { accuracy: 'reduced' } }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false }],
])('reports %s for the permission %j', async (expectedAccess, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeLocation.getForegroundAccess()).toBe(expectedAccess);
});

it('reports services_off when the user leaves location services off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings unsatisfied'));

  expect(await nativeLocation.requestForegroundAccess()).toBe('services_off');
});

itOnAndroid('grants access after the prompt turns location services on', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockImplementation(async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  expect(await nativeLocation.requestForegroundAccess()).toBe('granted');
});

it('returns a fix with its mocked flag and whole milliseconds', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 22.7533, longitude: 75.8937, accuracy: 12 },
    mocked: true,
    timestamp: 1000.6,
  });

  expect(await nativeLocation.getFix(10_000)).toEqual({
    lat: 22.7533,
    lng: 75.8937,
    accuracyM: 12,
    isMocked: true,
    atMs: 1000,
  });
});

it('returns null when the timeout elapses', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await nativeLocation.getFix(0)).toBeNull();
});

it('returns null when the position is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await nativeLocation.getFix(10_000)).toBeNull();
});
