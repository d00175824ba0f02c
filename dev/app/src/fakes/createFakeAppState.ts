import type { AppStateMonitor } from '@dinbahi/app/src/device/appState/AppStateMonitor';

import { createObservable } from './createObservable';

export interface FakeAppState extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const { get, set, subscribe } = createObservable(true);
  return { isForeground: get, setForeground: set, subscribe };
}
