import { AppState } from 'react-native';

import type { AppStateMonitor } from './AppStateMonitor';

/** iOS reports `inactive` during a system prompt, which counts as still being in the foreground. */
export const nativeAppState: AppStateMonitor = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') {
        listener(state !== 'background');
      }
    });
    return () => subscription.remove();
  },
};
