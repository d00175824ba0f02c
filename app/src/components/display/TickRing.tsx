import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';

const TICKS_PER_RING = 48;

// Radii in a view box of 100 by 100 that is centred on the origin.
const INNER_RADIUS = 39;
const OUTER_RADIUS = 48;

const TICK_PATHS = Array.from({ length: TICKS_PER_RING }, (_, index) => {
  const angle = (2 * Math.PI * index) / TICKS_PER_RING;
  return `M${formatPoint(angle, INNER_RADIUS)}L${formatPoint(angle, OUTER_RADIUS)}`;
});

interface TickRingProps {
  value: number;
  total: number;
  /** The large text in the centre. */
  label: string;
  caption?: string;
  tone?: Tone;
  /** The ring shrinks below this diameter to fit its parent. */
  size?: number;
}

export function TickRing({
  value,
  total,
  label,
  caption,
  tone = 'success',
  size = 104,
}: TickRingProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const filledCount = total > 0 && value > 0 ? Math.ceil((TICKS_PER_RING * value) / total) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={caption ? `${label} ${caption}` : label}
      style={[styles.ring, { width: size }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="-50 -50 100 100"
        strokeWidth={2.7}
        strokeLinecap="round"
      >
        <Path d={TICK_PATHS.slice(filledCount).join('')} stroke={colors.outlineVariant} />
        <Path d={TICK_PATHS.slice(0, filledCount).join('')} stroke={tones[tone].color} />
      </Svg>
      <View style={styles.center}>
        <AppText
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {label}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

/** `angle` is in radians, clockwise from the top. */
function formatPoint(angle: number, radius: number): string {
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

const styles = StyleSheet.create({
  ring: { maxWidth: '100%', aspectRatio: 1 },
  center: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '14%',
    right: '14%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The label is Latin digits in every language, so it needs no room for vowel signs.
  label: { lineHeight: 26 },
});
