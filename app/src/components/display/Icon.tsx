import type { ReactElement } from 'react';
import { View } from 'react-native';

import { icons, useAppTheme, type IconName, type Tone } from '../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Takes precedence over `tone`. */
  color?: string;
  isBold?: boolean;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, tone, color, isBold }: IconProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const Glyph = icons[name];
  const toneColor = tone ? tones[tone].color : colors.onSurface;

  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? toneColor} variant={isBold ? 'Bold' : 'Linear'} />
    </View>
  );
}
