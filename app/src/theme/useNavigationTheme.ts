import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppTheme } from './themes';

export function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.badge,
      },
    }),
    [dark, colors],
  );
}
