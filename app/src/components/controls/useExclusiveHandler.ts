import { useRef, useState } from 'react';

interface ExclusiveHandler {
  callHandler: () => void;
  isPending: boolean;
}

/** Wraps `handler` so that calls are ignored while a promise that it returned is pending. */
export function useExclusiveHandler(handler: () => unknown): ExclusiveHandler {
  // State alone would admit a second call that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updateIsPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function callHandler(): void {
    if (isPendingRef.current) return;

    const result = handler();
    if (result instanceof Promise) {
      updateIsPending(true);
      void result.finally(() => updateIsPending(false));
    }
  }

  return { callHandler, isPending };
}
