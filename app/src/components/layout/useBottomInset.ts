import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../theme';

/** Returns the height that the home bar covers, plus the floating tab bar's inside a tab. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(TabBarLayoutContext) !== undefined;

  return isInTab ? bottom + sizes.tabBarInset + sizes.tabBarHeight : bottom;
}
