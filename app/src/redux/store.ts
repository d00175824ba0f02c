import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import type { CoreDeviceServices, DeviceServices } from '../device/DeviceServices';
import { api } from '../services/api';
import { createHttpClient, type HttpClient } from '../services/httpClient';
import { createMutex, type Mutex } from './queue/createMutex';
import type { QueueItem } from './queue/queueItem';
import { createQueueStorage, type QueueStorage } from './queue/queueStorage';
import { addReadCacheListeners } from './readCacheListeners';
import { createRootReducer, type RootState } from './rootReducer';
import { addSessionListeners } from './session';

interface ThunkExtra<Device> {
  device: Device;
  apiUrl: string;
  i18n: I18n;
  httpClient: HttpClient;
  queueStorage: QueueStorage;
  syncMutexes: Record<QueueItem['kind'], Mutex>;
  trackerMutex: Mutex;
}

export type AppDispatch<Device = DeviceServices> = ThunkDispatch<
  RootState,
  ThunkExtra<Device>,
  UnknownAction
>;

export type AppStore<Device = DeviceServices> = {
  dispatch: AppDispatch<Device>;
} & Store<RootState>;

export type AppThunk<Result = void, Device = DeviceServices> = ThunkAction<
  Result,
  RootState,
  ThunkExtra<Device>,
  UnknownAction
>;

/** A thunk that also runs in the web version. */
export type CoreThunk<Result = void> = AppThunk<Result, CoreDeviceServices>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch<CoreDeviceServices>,
  ThunkExtra<CoreDeviceServices>
>;

export function createStore<Device extends CoreDeviceServices>(
  device: Device,
  apiUrl: string,
  i18n: I18n,
): AppStore<Device> {
  const extra: ThunkExtra<Device> = {
    device,
    apiUrl,
    i18n,
    httpClient: createHttpClient(apiUrl),
    queueStorage: createQueueStorage(device.storage),
    syncMutexes: {
      punch: createMutex(),
      leaveRequest: createMutex(),
      selfie: createMutex(),
      ping: createMutex(),
    },
    trackerMutex: createMutex(),
  };

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch<CoreDeviceServices>,
    ThunkExtra<CoreDeviceServices>
  >({ extra });
  addSessionListeners(listeners.startListening);
  addReadCacheListeners(listeners.startListening);

  return configureStore({
    reducer: createRootReducer(device.storage),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on each action, which stalls a list of 1,000 staff.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, which a background task never gets.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
