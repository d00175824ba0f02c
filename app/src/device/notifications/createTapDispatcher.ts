import type { Notifications, NotificationTap } from './Notifications';

interface TapDispatcher {
  dispatchTap(tap: NotificationTap): void;
  subscribeToTaps: Notifications['subscribeToTaps'];
}

/** Buffers taps that arrive before the navigator has mounted and subscribed. */
export function createTapDispatcher(): TapDispatcher {
  const listeners = new Set<(tap: NotificationTap) => void>();
  const pendingTaps: NotificationTap[] = [];

  return {
    dispatchTap(tap) {
      if (listeners.size === 0) {
        pendingTaps.push(tap);
      }
      listeners.forEach((listener) => listener(tap));
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      pendingTaps.splice(0).forEach((tap) => listener(tap));
      return () => void listeners.delete(listener);
    },
  };
}
