import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticPattern, Haptics } from './Haptics';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  play(pattern) {
    // Haptics only repeat what is on screen, so a failure is not reported.
    PLAYERS[pattern]().catch(() => undefined);
  },
};
