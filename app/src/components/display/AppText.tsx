import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import {
  lineHeightRatios,
  typography,
  useAppTheme,
  type TextVariant,
  type Tone,
} from '../../theme';

// The Unicode blocks from Devanagari to Malayalam.
const INDIC_CHARACTER = /[\u0904-\u0D7F]/;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the muted colour of secondary text. */
  tone?: Tone;
  /** For text on a filled surface. Takes precedence over `tone`. */
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  tone,
  color,
  align,
  style,
  children,
  'aria-live': ariaLive,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { i18n } = useTranslation();

  const font = typography[variant];
  const scriptStyle =
    i18n.language === 'hi' || hasIndicText(children)
      ? { lineHeight: Math.ceil(font.fontSize * lineHeightRatios.indic), letterSpacing: 0 }
      : { lineHeight: Math.round(font.fontSize * lineHeightRatios.latin) };
  const toneColor = tone ? tones[tone].color : colors.onSurface;

  return (
    <Text
      {...textProps}
      // React Native maps `aria-live` on a View, and ignores it on a Text.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      style={[font, scriptStyle, { color: color ?? toneColor, textAlign: align }, style]}
    >
      {children}
    </Text>
  );
}

function hasIndicText(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && INDIC_CHARACTER.test(child),
  );
}
