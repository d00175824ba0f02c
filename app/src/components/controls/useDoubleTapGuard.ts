import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

// Android's ViewConfiguration uses the same interval.
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Returns a press handler that drops the second tap of a double tap. */
export function useDoubleTapGuard(onPress: () => void): (event?: GestureResponderEvent) => void {
  const lastTapMsRef = useRef(-Infinity);

  return (event) => {
    // A press from a keyboard or a screen reader has no touch timestamp.
    const tapMs = event?.nativeEvent.timestamp;
    if (tapMs !== undefined) {
      if (Math.abs(tapMs - lastTapMsRef.current) < DOUBLE_TAP_TIMEOUT_MS) return;
      lastTapMsRef.current = tapMs;
    }

    onPress();
  };
}
