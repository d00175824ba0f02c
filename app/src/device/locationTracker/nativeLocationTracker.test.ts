import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { itOnAndroid, itOnIos } from '../test/platformTests';
import { nativeLocationTracker } from './nativeLocationTracker';

jest.mock('expo-location');
jest.mock('expo-task-manager');

async function captureStartOptions() {
  await nativeLocationTracker.start({ title: 'Tracking is on', body: 'Until you check out' });
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

async function runTask(event) {
  const handler = jest.fn();
  nativeLocationTracker.defineHandler(handler);
  await defineTask.mock.lastCall[1](event);
  return handler;
}

itOnAndroid('tracks every 10 minutes in a foreground service', async () => {
  expect(await captureStartOptions()).toMatchObject({
    timeInterval: 600_000,
    distanceInterval: 0,
    foregroundService: {
      notificationTitle: 'Tracking is on',
      notificationBody: 'Until you check out',
    },
  });
});

itOnIos('does not let the system pause tracking', async () => {
  expect((await captureStartOptions()).pausesUpdatesAutomatically).toBe(false);
});

it('passes the locations of a task event to the handler', async () => {
  const location = { coords: { latitude: 22, longitude: 75, accuracy: 30 }, timestamp: 5000 };

  const handler = await runTask({ data: { locations: [location] }, error: null });

  expect(handler).toHaveBeenCalledWith([
    { lat: 22, lng: 75, accuracyM: 30, isMocked: false, atMs: 5000 },
  ]);
});

it('ignores an error event', async () => {
  const handler = await runTask({ data: null, error: { message: 'Location unknown' } });

  expect(handler).not.toHaveBeenCalled();
});

it('does not reject when stopped while not running', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Location.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));

  await expect(nativeLocationTracker.stop()).resolves.toBeUndefined();
});
