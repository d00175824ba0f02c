import type { Unsubscribe } from '../Unsubscribe';

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Calls `listener` after each change, for example on return from Settings. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
