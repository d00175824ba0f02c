import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lineHeightRatios, radii, sizes, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { getInitials } from './getInitials';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  size?: number;
  /** Set outside a card, where the tinted circle would merge with the gradient. */
  isOnBackdrop?: boolean;
}

export function Avatar({ name, size = sizes.iconTile, isOnBackdrop }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isOnBackdrop ? colors.surface : colors.primaryContainer;
  const fontSize = Math.round(size * 0.36);
  const initials = getInitials(name);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <AppText
          variant="heading"
          tone="primary"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * lineHeightRatios.indic }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="user" tone="primary" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
