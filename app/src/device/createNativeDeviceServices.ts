import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeAppState } from './appState/nativeAppState';
import { nativeCamera } from './camera/nativeCamera';
import { createNativeConnectivity } from './connectivity/createNativeConnectivity';
import { nativeDateTimePicker } from './dateTimePicker/nativeDateTimePicker';
import type { DeviceServices } from './DeviceServices';
import { nativeFilePicker } from './filePicker/nativeFilePicker';
import { nativeFiles } from './files/nativeFiles';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeIdentity } from './identity/nativeIdentity';
import { nativeImages } from './images/nativeImages';
import { nativeLinking } from './linking/nativeLinking';
import { nativeLocale } from './locale/nativeLocale';
import { nativeLocation } from './location/nativeLocation';
import { nativeLocationTracker } from './locationTracker/nativeLocationTracker';
import { createNativeMap } from './map/createNativeMap';
import { createNativeNotifications } from './notifications/createNativeNotifications';
import { nativePdf } from './pdf/nativePdf';
import { nativePeriodicTask } from './periodicTask/nativePeriodicTask';
import { nativePrinter } from './printer/nativePrinter';
import { nativeSpeech } from './speech/nativeSpeech';
import { createNativeSplash } from './splash/createNativeSplash';
import { nativeTokenStorage } from './tokenStorage/nativeTokenStorage';

/** Call once, at module level in the entry file. */
export function createNativeDeviceServices(): DeviceServices {
  return {
    appState: nativeAppState,
    camera: nativeCamera,
    clock: { now: () => new Date() },
    connectivity: createNativeConnectivity(),
    dateTimePicker: nativeDateTimePicker,
    filePicker: nativeFilePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    identity: nativeIdentity,
    images: nativeImages,
    linking: nativeLinking,
    locale: nativeLocale,
    location: nativeLocation,
    locationTracker: nativeLocationTracker,
    map: createNativeMap(),
    notifications: createNativeNotifications(),
    pdf: nativePdf,
    periodicTask: nativePeriodicTask,
    printer: nativePrinter,
    speech: nativeSpeech,
    splash: createNativeSplash(),
    storage: AsyncStorage,
    tokenStorage: nativeTokenStorage,
  };
}
