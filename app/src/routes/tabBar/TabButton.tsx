import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Touchable } from '../../components';
import { useAppTheme } from '../../theme';

const ICON_SIZE = 23;

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  isNarrow: boolean;
  onPress: () => void;
}

export function TabButton({
  options,
  isSelected,
  isNarrow,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  const { title = '', tabBarIcon, tabBarBadge = 0 } = options;
  const count = Number(tabBarBadge);
  const color = isSelected ? colors.onTabBarSelected : colors.onTabBar;

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      aria-valuetext={count > 0 ? t('common.newCount', { count }) : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      {tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
      <Badge count={count} style={styles.badge} />
      <AppText
        variant={isSelected ? 'chip' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={isNarrow && styles.narrowLabel}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  badge: { position: 'absolute', top: 6, left: '50%', marginLeft: 3 },
  narrowLabel: { fontSize: 11 },
});
