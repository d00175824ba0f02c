import type { Unsubscribe } from '@dinbahi/app/src/device/Unsubscribe';

interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  /** Calls `listener` on every `set`, also when the value is unchanged. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
