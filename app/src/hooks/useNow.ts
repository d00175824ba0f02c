import { MINUTE_MS } from '@dinbahi/domain/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { useCoreDevice } from '../device/CoreDeviceProvider';

/** Returns the device's time in epoch milliseconds, rounded down to a multiple of `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const { clock } = useCoreDevice();
  const store = useStore();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;

      function scheduleTick(): void {
        const delayMs = intervalMs - (clock.now().getTime() % intervalMs);
        timer = setTimeout(() => {
          onChange();
          scheduleTick();
        }, delayMs);
      }

      scheduleTick();
      // Timers pause in the background. The return to the foreground dispatches an action.
      const unsubscribe = store.subscribe(onChange);

      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, intervalMs, store],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.now().getTime() / intervalMs) * intervalMs,
  );
}
