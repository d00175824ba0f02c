import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';

import { createStyleHook, radii, slideAnimation, useIsMotionReduced } from '../../theme';

interface TabIndicatorProps {
  index: number;
  tabWidth: number;
  /** Distance from the edges of the pill that contains the indicator. */
  inset: number;
}

export function TabIndicator({ index, tabWidth, inset }: TabIndicatorProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const offset = index * tabWidth;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : slideAnimation.duration;
    const animation = Animated.timing(translateX, { ...slideAnimation, duration, toValue: offset });
    animation.start();
    return () => animation.stop();
  }, [translateX, offset, isMotionReduced]);

  return (
    <Animated.View
      style={[
        styles.indicator,
        { top: inset, bottom: inset, left: inset, width: tabWidth, transform: [{ translateX }] },
      ]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  indicator: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.highlight },
}));
