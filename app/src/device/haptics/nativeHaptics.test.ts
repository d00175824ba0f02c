import { notificationAsync } from 'expo-haptics';

import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics');

it.each(['success', 'warning', 'error'])("plays the system's %s feedback", (pattern) => {
  notificationAsync.mockResolvedValue(undefined);

  nativeHaptics.play(pattern);

  expect(notificationAsync).toHaveBeenLastCalledWith(pattern);
});
