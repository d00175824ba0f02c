export { createStyleHook } from './createStyleHook';
export { icons, type IconName } from './icons';
export { floatingShadow, radii, sizes, spacing } from './measurements';
export { useIsMotionReduced } from './ReducedMotionProvider';
export { slideAnimation } from './slideAnimation';
export { ThemeProvider, type ThemePreference } from './ThemeProvider';
export { useAppTheme, type AppTheme, type Tone } from './themes';
export { lineHeightRatios, typography, type TextVariant } from './typography';
export { useNavigationTheme } from './useNavigationTheme';
