import { CHANGE_TOPICS } from '@dinbahi/domain/realtime';
import { setupListeners } from '@reduxjs/toolkit/query/react';

import type { Unsubscribe } from '../device/Unsubscribe';
import type { AppRuntime } from '../redux/createAppRuntime';
import { api } from './api';

/**
 * Refetches the mounted reads when the app returns to the foreground and when connectivity changes.
 * Offline, that refetch fails, which makes the screens show their "Not updated" note.
 */
export function startRefetchTriggers({ device, store }: AppRuntime): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    let wasOnline = true;

    const unsubscribeFromAppState = device.appState.subscribe((isForeground) => {
      dispatch(isForeground ? actions.onFocus() : actions.onFocusLost());
    });
    const unsubscribeFromConnectivity = device.connectivity.subscribe((isOnline) => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(isOnline ? actions.onOnline() : api.util.invalidateTags([...CHANGE_TOPICS]));
      }
    });

    return () => {
      unsubscribeFromAppState();
      unsubscribeFromConnectivity();
    };
  });
}
