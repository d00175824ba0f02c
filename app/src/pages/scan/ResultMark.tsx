import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { Icon } from '../../components';
import { radii, useAppTheme, useIsMotionReduced, type IconName, type Tone } from '../../theme';

const INITIAL_SCALE = 0.4;

interface ResultMarkProps {
  icon: IconName;
  tone: Tone;
}

export function ResultMark({ icon, tone }: ResultMarkProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : INITIAL_SCALE));

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, bounciness: 12, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View
      style={[styles.mark, { backgroundColor: tones[tone].color, transform: [{ scale }] }]}
    >
      <Icon name={icon} size={68} color={colors.surface} isBold />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: radii.pill,
  },
});
