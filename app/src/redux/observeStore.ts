import type { Store } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../device/Unsubscribe';
import type { RootState } from './rootReducer';

/**
 * Runs `effect` with the selected value now and after each change. As with `useEffect`, a function
 * that `effect` returns runs before its next call and when the observation ends.
 */
export function observeStore<Value>(
  store: Store<RootState>,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let value = selectValue(store.getState());
  let cleanUp = effect(value);

  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      cleanUp?.();
      cleanUp = effect(value);
    }
  });

  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
