import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

export function ScreenFooter({ children }: PropsWithChildren): ReactElement | null {
  const bottomInset = useBottomInset();
  if (!children) return null;

  return <View style={[styles.footer, { marginBottom: bottomInset }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.cardPadding,
  },
});
