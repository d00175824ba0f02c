import type { Clock } from '@dinbahi/domain/time';

import type { AppStateMonitor } from './appState/AppStateMonitor';
import type { Camera } from './camera/Camera';
import type { Connectivity } from './connectivity/Connectivity';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { FilePicker } from './filePicker/FilePicker';
import type { Files } from './files/Files';
import type { Haptics } from './haptics/Haptics';
import type { Identity } from './identity/Identity';
import type { Images } from './images/Images';
import type { Linking } from './linking/Linking';
import type { Locale } from './locale/Locale';
import type { LocationService } from './location/LocationService';
import type { LocationTracker } from './locationTracker/LocationTracker';
import type { MapService } from './map/MapService';
import type { Notifications } from './notifications/Notifications';
import type { PdfService } from './pdf/PdfService';
import type { PeriodicTask } from './periodicTask/PeriodicTask';
import type { Printer } from './printer/Printer';
import type { Speech } from './speech/Speech';
import type { Splash } from './splash/Splash';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TokenStorage } from './tokenStorage/TokenStorage';

/** The services that both the phone and the owner's web version provide. */
export interface CoreDeviceServices {
  clock: Clock;
  linking: Pick<Linking, 'openWebPage'>;
  locale: Locale;
  printer: Printer;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}

export interface DeviceServices extends CoreDeviceServices {
  appState: AppStateMonitor;
  camera: Camera;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  identity: Identity;
  images: Images;
  linking: Linking;
  location: LocationService;
  locationTracker: LocationTracker;
  map: MapService;
  notifications: Notifications;
  pdf: PdfService;
  periodicTask: PeriodicTask;
  speech: Speech;
  splash: Splash;
}
