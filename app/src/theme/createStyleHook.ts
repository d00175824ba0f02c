import { StyleSheet } from 'react-native';

import { useAppTheme, type AppTheme } from './themes';

/** Returns a hook that gives the styles for the current theme. `buildStyles` runs once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();

  function getStyles(theme: AppTheme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
