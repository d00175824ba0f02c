import type { Unsubscribe } from '../device/Unsubscribe';
import { selectIsSignedIn } from '../redux/authSlice';
import type { AppRuntime } from '../redux/createAppRuntime';
import { observeStore } from '../redux/observeStore';
import { revokePendingToken } from '../redux/session';

/** While nobody is signed in, removes the last user's files, notifications and token. */
export function startSignOutCleanup({ device, store }: AppRuntime): Unsubscribe {
  return observeStore(store, selectIsSignedIn, (isSignedIn) => {
    if (isSignedIn) {
      return undefined;
    }

    void device.files.clearCache();
    void device.notifications.cancelAll();

    function retryRevocation(mayBeReachable: boolean): void {
      if (mayBeReachable) {
        void store.dispatch(revokePendingToken());
      }
    }

    const unsubscribeFromConnectivity = device.connectivity.subscribe(retryRevocation);
    const unsubscribeFromAppState = device.appState.subscribe(retryRevocation);

    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromAppState();
    };
  });
}
