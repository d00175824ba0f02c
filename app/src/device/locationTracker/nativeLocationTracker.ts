import { PING_INTERVAL_MS } from '@dinbahi/domain/locations';
import { MINUTE_MS } from '@dinbahi/domain/time';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { toLocationFix } from '../location/toLocationFix';
import type { LocationTracker } from './LocationTracker';

const TASK_NAME = 'field-tracking';

const ANDROID_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: PING_INTERVAL_MS,
  // The default distance filter would report nothing while the person stays in one place.
  distanceInterval: 0,
};

// iOS has no update interval and measures continuously, so it uses the accuracy that needs no GPS.
const IOS_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  // In the background, this runs the task once a minute instead of once a fix.
  deferredUpdatesInterval: MINUTE_MS,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function isRunning(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

export const nativeLocationTracker: LocationTracker = {
  defineHandler(handler) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      // An error event carries no locations, and the system keeps the task running.
      if (!error) {
        await handler(data.locations.map(toLocationFix));
      }
    });
  },
  start({ title, body }) {
    const foregroundService = { notificationTitle: title, notificationBody: body };
    const options =
      Platform.OS === 'android' ? { ...ANDROID_OPTIONS, foregroundService } : IOS_OPTIONS;
    return Location.startLocationUpdatesAsync(TASK_NAME, options);
  },
  async stop() {
    if (await isRunning()) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
  isRunning,
};
