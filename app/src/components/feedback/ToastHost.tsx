import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastProps,
  type ToastShowParams,
} from 'react-native-toast-message';

import {
  createStyleHook,
  floatingShadow,
  radii,
  sizes,
  spacing,
  useIsMotionReduced,
} from '../../theme';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import type { ToastTone } from './showToast';
import { TONE_ICONS } from './toneIcons';

// Clears the tab bar, and a pinned footer button.
const BOTTOM_OFFSET = sizes.tabBarInset + sizes.tabBarHeight + spacing.gap;

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard {...toast} tone="success" />,
  error: (toast) => <ToastCard {...toast} tone="error" />,
  info: (toast) => <ToastCard {...toast} tone="info" />,
};

const INSTANT_ANIMATION: ToastProps['animationConfig'] = { type: 'timing', duration: 0 };

function AppToast(props: ToastProps): ReactElement {
  const animationConfig = useIsMotionReduced() ? INSTANT_ANIMATION : undefined;

  return <Toast {...props} config={TOAST_CONFIG} animationConfig={animationConfig} />;
}

/** Displays what `showToast` is given. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return <AppToast position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}

/**
 * Displays toasts inside a native modal, which covers `ToastHost`. The library uses the host that
 * mounted last. A toast that is visible when the modal closes moves to the previous host.
 */
export function ModalToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const visibleToast = useRef<ToastShowParams | undefined>(undefined);

  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <AppToast
      topOffset={top + spacing.gap}
      onShow={(toast) => (visibleToast.current = toast)}
      onHide={() => (visibleToast.current = undefined)}
    />
  );
}

interface ToastCardProps {
  tone: ToastTone;
  text1?: string;
  isVisible: boolean;
}

function ToastCard({ tone, text1, isVisible }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  if (!text1) return null;

  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={32} />
      <AppText variant="rowTitle" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    maxWidth: '90%',
    padding: spacing.gap,
    paddingRight: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, color: colors.onTabBarSelected },
}));
