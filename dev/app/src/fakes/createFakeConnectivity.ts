import type { Connectivity } from '@dinbahi/app/src/device/connectivity/Connectivity';

import { createObservable } from './createObservable';

export interface FakeConnectivity extends Connectivity {
  /** Changes the reported state and fails downloads. It does not block the API client's sockets. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const onlineState = createObservable(true);

  return {
    isOnline: async () => onlineState.get(),
    subscribe(listener) {
      listener(onlineState.get());
      return onlineState.subscribe(listener);
    },
    setOnline: onlineState.set,
  };
}
