import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { useAppTheme } from '../../theme';

const MAX_COUNT = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<TextStyle>;
}

export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (count === 0) return null;

  return (
    <PaperBadge
      size={18}
      allowFontScaling={false}
      style={[styles.badge, { backgroundColor: colors.badge, color: colors.onBadge }, style]}
    >
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'auto',
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
    paddingHorizontal: 5,
  },
});
