import type { Unsubscribe } from '../device/Unsubscribe';
import type { AppRuntime } from '../redux/createAppRuntime';
import { fetchNotifications } from './fetchNotifications';

/** Fetches on launch and on each return to the foreground, since a network can block WebSockets. */
export function startNotificationFetching({ device, store }: AppRuntime): Unsubscribe {
  void store.dispatch(fetchNotifications());

  return device.appState.subscribe((isForeground) => {
    if (isForeground) {
      void store.dispatch(fetchNotifications());
    }
  });
}
