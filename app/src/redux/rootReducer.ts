import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '../device/storage/KeyValueStorage';
import { api } from '../services/api';
import { authSlice, type AuthState } from './authSlice';
import { inboxSlice, type InboxState } from './inboxSlice';
import { notificationsSlice, type NotificationsState } from './notificationsSlice';
import { preferencesSlice, type PreferencesState } from './preferencesSlice';
import { queueSlice, type QueueState } from './queue/queueSlice';
import { readCacheSlice, type ReadCacheState } from './readCacheSlice';
import { scanContextSlice, type ScanContextState } from './scanContextSlice';
import { trackingSlice, type TrackingState } from './tracking/trackingSlice';

export type RootState = {
  api: ReturnType<typeof api.reducer>;
  auth: AuthState;
  inbox: InboxState;
  notifications: NotificationsState;
  preferences: PreferencesState;
  queue: QueueState;
  readCache: ReadCacheState;
  scanContext: ScanContextState;
  tracking: TrackingState;
};

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  /** Stores a slice under its own key, without the fields in `blacklist`. */
  function persistSlice<State>(
    { name, reducer }: { name: string; reducer: Reducer<State> },
    blacklist: string[] = [],
  ): Reducer<State> {
    // After a timeout, redux-persist would overwrite the stored state with the initial one.
    const config = { key: name, storage, blacklist, timeout: 0 };

    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return combineReducers({
    api: api.reducer,
    auth: persistSlice(authSlice, ['token', 'isSessionExpired']),
    inbox: persistSlice(inboxSlice),
    notifications: persistSlice(notificationsSlice),
    preferences: persistSlice(preferencesSlice),
    queue: queueSlice.reducer,
    readCache: persistSlice(readCacheSlice),
    scanContext: persistSlice(scanContextSlice),
    tracking: persistSlice(trackingSlice, ['status', 'reportKey', 'isStarted']),
  });
}
