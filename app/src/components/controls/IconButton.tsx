import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useAppTheme, type IconName, type Tone } from '../../theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => unknown;
  /** `surface` and `primary` are circles for a header; `plain` is the bare icon for a card. */
  variant?: 'surface' | 'primary' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, variant !== 'plain' && { backgroundColor: colors[variant] }]}>
        <Icon
          name={icon}
          tone={tone}
          color={variant === 'primary' ? colors.onPrimary : undefined}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: (sizes.touchTarget - sizes.iconButton) / 2,
  },
  disabled: { opacity: 0.3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
