import type { DeviceServices } from '@dinbahi/app/src/device/DeviceServices';

import { createFakeAppState, type FakeAppState } from './createFakeAppState';
import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeLinking, type FakeLinking } from './createFakeLinking';
import { createFakeLocale, type FakeLocale } from './createFakeLocale';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import { createFakeLocationTracker, type FakeLocationTracker } from './createFakeLocationTracker';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakePeriodicTask, type FakePeriodicTask } from './createFakePeriodicTask';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTokenStorage } from './createFakeTokenStorage';
import { FakeMapView } from './FakeMapView';
import {
  createFakeHaptics,
  createFakePdfService,
  createFakePrinter,
  createFakeSpeech,
  createFakeSplash,
  type FakeHaptics,
  type FakePdfService,
  type FakePrinter,
  type FakeSpeech,
  type FakeSplash,
} from './recordingFakes';
import { samplePhoto } from './samplePhoto';

/** Device services with controls and records. Each fake device has its own storage. */
export interface FakeDevice extends DeviceServices {
  appState: FakeAppState;
  camera: FakeCamera;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  dateTimePicker: FakeDateTimePicker;
  filePicker: FakeFilePicker;
  files: FakeFiles;
  haptics: FakeHaptics;
  linking: FakeLinking;
  locale: FakeLocale;
  location: FakeLocation;
  locationTracker: FakeLocationTracker;
  notifications: FakeNotifications;
  pdf: FakePdfService;
  periodicTask: FakePeriodicTask;
  printer: FakePrinter;
  speech: FakeSpeech;
  splash: FakeSplash;
}

/** Starts online, in the foreground, in English and with every permission granted. */
export function createFakeDevice(clock: FakeClock = createFakeClock()): FakeDevice {
  const appState = createFakeAppState();
  const connectivity = createFakeConnectivity();
  const location = createFakeLocation(clock);

  return {
    appState,
    camera: createFakeCamera(),
    clock,
    connectivity,
    dateTimePicker: createFakeDateTimePicker(),
    filePicker: createFakeFilePicker(),
    files: createFakeFiles(connectivity),
    haptics: createFakeHaptics(),
    identity: { createUuid: () => crypto.randomUUID(), getDeviceModel: () => 'Redmi 9A' },
    images: { resize: async (image) => image, captureView: async () => samplePhoto },
    linking: createFakeLinking(),
    locale: createFakeLocale(),
    location,
    locationTracker: createFakeLocationTracker(location, appState),
    map: { isAvailable: true, MapView: FakeMapView },
    notifications: createFakeNotifications(),
    pdf: createFakePdfService(),
    periodicTask: createFakePeriodicTask(),
    printer: createFakePrinter(),
    speech: createFakeSpeech(),
    splash: createFakeSplash(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
  };
}
