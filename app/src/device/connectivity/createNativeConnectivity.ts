import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

/** An unknown state counts as online, so that requests are still attempted. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNativeConnectivity(): Connectivity {
  // On iOS, NetInfo would otherwise poll a Google address for a value that the app never reads.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isOnlineState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnlineState(state))),
  };
}
