import type { Unsubscribe } from '../Unsubscribe';

/** Reports whether a network is connected, which does not guarantee that the API is reachable. */
export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls `listener` with the current state and after each change. A value may repeat. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
