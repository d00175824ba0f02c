import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createStyleHook, floatingShadow, radii, sizes, spacing } from '../../theme';
import { TabButton } from './TabButton';
import { TabIndicator } from './TabIndicator';

const MAX_BAR_WIDTH = 480;

// Below this window width, five labels fit only with tighter spacing.
const MIN_REGULAR_WIDTH = 375;
const REGULAR_SPACING = { margin: sizes.tabBarInset, gap: spacing.gap, padding: 6 };
const NARROW_SPACING = { margin: 8, gap: 4, padding: 4 };

/** A floating pill of tabs, with the last tab in a circle of its own. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useSafeAreaFrame();

  const isNarrow = windowWidth < MIN_REGULAR_WIDTH;
  const { margin, gap, padding } = isNarrow ? NARROW_SPACING : REGULAR_SPACING;
  const pillWidth = Math.min(windowWidth - 2 * margin, MAX_BAR_WIDTH) - gap - sizes.tabBarHeight;

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <TabButton
        key={route.key}
        options={descriptors[route.key]?.options ?? {}}
        isSelected={isSelected}
        isNarrow={isNarrow}
        onPress={selectTab}
      />
    );
  });
  const lastIndex = tabs.length - 1;

  return (
    <View role="tablist" style={[styles.bar, { gap, bottom: insets.bottom + sizes.tabBarInset }]}>
      <TabPill
        tabs={tabs.slice(0, lastIndex)}
        selectedIndex={state.index}
        width={pillWidth}
        padding={padding}
      />
      <TabPill
        tabs={tabs.slice(lastIndex)}
        selectedIndex={state.index - lastIndex}
        width={sizes.tabBarHeight}
        padding={padding}
      />
    </View>
  );
}

interface TabPillProps {
  tabs: ReactElement[];
  /** Outside the range of `tabs` when the selected tab is in the other pill. */
  selectedIndex: number;
  width: number;
  padding: number;
}

function TabPill({ tabs, selectedIndex, width, padding }: TabPillProps): ReactElement {
  const styles = useStyles();
  const tabWidth = (width - 2 * padding) / tabs.length;

  return (
    <View style={[styles.pill, { width, paddingHorizontal: padding }]}>
      {tabs[selectedIndex] && (
        <TabIndicator index={selectedIndex} tabWidth={tabWidth} inset={padding} />
      )}
      {tabs}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { position: 'absolute', flexDirection: 'row', alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    height: sizes.tabBarHeight,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: floatingShadow,
  },
}));
