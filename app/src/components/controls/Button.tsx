import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, useAppTheme, type AppTheme, type IconName } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { ScalePressable } from './ScalePressable';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useExclusiveHandler } from './useExclusiveHandler';

type ButtonVariant = 'primary' | 'dark' | 'tonal' | 'neutral' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  /** With an icon the label sits at the left; without one it is centred. */
  icon?: IconName;
  variant?: ButtonVariant;
  /** A secondary action inside a card: 48 high, with its icon beside the centred label. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Tells apart buttons that share a `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { callHandler, isPending } = useExclusiveHandler(onPress);
  const handlePress = useDoubleTapGuard(callHandler);

  const { color, ...containerColors } = getVariantColors(colors)[variant];
  const isBusy = isLoading || isPending;
  const hasIconTile = icon !== undefined && !isCompact;
  const indicator = isBusy ? (
    <ActivityIndicator color={color} />
  ) : (
    icon && <Icon name={icon} color={color} size={18} isBold={hasIconTile} />
  );

  return (
    <ScalePressable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        hasIconTile && styles.withIconTile,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        containerColors,
        style,
      ]}
    >
      {!hasIconTile && indicator}
      <AppText
        variant={isCompact ? 'rowTitle' : 'button'}
        color={color}
        style={hasIconTile ? styles.leftLabel : styles.centeredLabel}
      >
        {label}
      </AppText>
      {hasIconTile && (
        <View style={[styles.iconTile, { backgroundColor: colors.highlight }]}>{indicator}</View>
      )}
    </ScalePressable>
  );
}

function getVariantColors(
  colors: AppTheme['colors'],
): Record<ButtonVariant, { backgroundColor: string; borderColor?: string; color: string }> {
  return {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    dark: { backgroundColor: colors.darkButton, color: colors.onTabBarSelected },
    tonal: {
      backgroundColor: colors.primaryContainer,
      borderColor: colors.primaryOutline,
      color: colors.primary,
    },
    neutral: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
    destructive: {
      backgroundColor: colors.errorContainer,
      borderColor: colors.errorOutline,
      color: colors.error,
    },
    text: { backgroundColor: 'transparent', color: colors.primary },
  };
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
  withIconTile: { paddingRight: 12 },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 6, borderRadius: radii.tile },
  disabled: { opacity: 0.45 },
  leftLabel: { flex: 1 },
  centeredLabel: { flexShrink: 1, textAlign: 'center' },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
