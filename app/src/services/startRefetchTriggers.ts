import { setupListeners } from '@reduxjs/toolkit/query/react';

import type { Unsubscribe } from '../device/Unsubscribe';
import type { AppRuntime } from '../redux/createAppRuntime';

/** Refetches the mounted reads when the app returns to the foreground or the network returns. */
export function startRefetchTriggers({ device, store }: AppRuntime): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    let wasOnline = true;

    const unsubscribeFromAppState = device.appState.subscribe((isForeground) => {
      dispatch(isForeground ? actions.onFocus() : actions.onFocusLost());
    });
    const unsubscribeFromConnectivity = device.connectivity.subscribe((isOnline) => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(isOnline ? actions.onOnline() : actions.onOffline());
      }
    });

    return () => {
      unsubscribeFromAppState();
      unsubscribeFromConnectivity();
    };
  });
}
