import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { Icon } from '../../components';
import type { IconName } from '../../theme';

interface Tab {
  title: string;
  icon: IconName;
  badgeCount?: number;
}

/** Returns the screen options that `FloatingTabBar` reads. */
export function buildTabOptions({ title, icon, badgeCount }: Tab): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={icon} color={color} size={size} isBold={focused} />
    ),
  };
}
