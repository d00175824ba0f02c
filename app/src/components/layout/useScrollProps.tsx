import { RefreshControl, type ScrollViewProps } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { useExclusiveHandler } from '../controls/useExclusiveHandler';
import { useBottomInset } from './useBottomInset';

interface ScrollOptions {
  hasFooter: boolean;
  onRefresh?: () => unknown;
}

/** Returns the gutters, bottom padding and pull to refresh that every screen's scroll view has. */
export function useScrollProps({
  hasFooter,
  onRefresh,
}: ScrollOptions): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
> {
  const { colors } = useAppTheme();
  const bottomInset = useBottomInset();
  const refresh = useExclusiveHandler(() => onRefresh?.());

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: hasFooter ? spacing.gap : bottomInset + spacing.gutter,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={refresh.callHandler}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
