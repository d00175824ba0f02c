import { Easing } from 'react-native';

/** `Animated.timing` settings for the tab indicator and bottom sheets. */
export const slideAnimation = {
  duration: 200,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};
