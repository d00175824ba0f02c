import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { Backdrop } from './Backdrop';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScrollProps } from './useScrollProps';

// Room below the caret for the rest of the field, its error and a button.
const KEYBOARD_OFFSET = 120;

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Enables pull to refresh. The spinner shows until a returned promise settles. */
  onRefresh?: () => unknown;
  /** Centres the content vertically when it is shorter than the screen. */
  isCentered?: boolean;
  /** Set to false for content that handles its own gestures, such as a map. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  footer,
  onRefresh,
  isCentered,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const scrollProps = useScrollProps({ hasFooter: Boolean(footer), onRefresh });
  const contentStyle = [
    scrollProps.contentContainerStyle,
    styles.content,
    isCentered && styles.centered,
  ];

  return (
    <Backdrop>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={KEYBOARD_OFFSET}
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[contentStyle, styles.fixed]}>{children}</View>
      )}
      <ScreenFooter>{footer}</ScreenFooter>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  centered: { justifyContent: 'center' },
  fixed: { flex: 1 },
});
