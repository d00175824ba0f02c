import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palettes';

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

/** `color` has a contrast of at least 4.5 on `container` and on a card. */
interface ToneColors {
  color: string;
  container: string;
}

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  tones: Record<Tone, ToneColors>;
}

/**
 * Both themes extend `DefaultTheme`. Paper's Babel plugin cannot rewrite an import of
 * `MD3DarkTheme`, which would therefore bundle every component.
 */
function buildTheme(palette: Palette): AppTheme {
  return {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      onErrorContainer: palette.error,
    },
    tones: {
      primary: { color: palette.primary, container: palette.primaryContainer },
      success: { color: palette.success, container: palette.successContainer },
      warning: { color: palette.warning, container: palette.warningContainer },
      error: { color: palette.error, container: palette.errorContainer },
      info: { color: palette.info, container: palette.infoContainer },
      neutral: { color: palette.onSurfaceVariant, container: palette.surfaceVariant },
    },
  };
}

export const lightTheme = buildTheme(lightPalette);
export const darkTheme: AppTheme = { ...buildTheme(darkPalette), dark: true };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
