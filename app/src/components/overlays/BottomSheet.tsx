import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SheetFrame, type SheetProps } from './SheetFrame';

export interface BottomSheetProps extends SheetProps {
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({ footer, children, ...sheetProps }: BottomSheetProps): ReactElement {
  return (
    <SheetFrame {...sheetProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.block}>
        {children}
      </ScrollView>
      {footer ? <View style={[styles.block, styles.footer]}>{footer}</View> : null}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: spacing.fieldGap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 4,
    paddingBottom: spacing.cardPadding,
  },
  footer: { gap: spacing.gap },
});
