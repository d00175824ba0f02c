import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyleHook,
  radii,
  sizes,
  slideAnimation,
  spacing,
  useIsMotionReduced,
} from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { ModalToastHost } from '../feedback/ToastHost';
import { ConfirmDialogHost, useCancelOpenDialog } from './ConfirmProvider';

const SLIDE_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Called by the close button, a press outside the sheet and the hardware back button. */
  onClose: () => unknown;
}

interface SheetFrameProps extends SheetProps {
  /** Must scroll, because the sheet shrinks to fit above the keyboard. */
  children: ReactNode;
}

export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const cancelOpenDialog = useCancelOpenDialog();
  if (!props.isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancelOpenDialog ?? props.onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => props.onClose()} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.window}
      >
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
      <ConfirmDialogHost />
      <ModalToastHost />
    </Modal>
  );
}

function SheetPanel({ title, subtitle, onClose, children }: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, { ...slideAnimation, toValue: 0 });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      style={[
        styles.panel,
        { marginTop: top + spacing.gutter, paddingBottom: bottom, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" tone="neutral">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  window: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.statusCard,
    borderTopRightRadius: radii.statusCard,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 6,
    paddingTop: spacing.gap,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
}));
