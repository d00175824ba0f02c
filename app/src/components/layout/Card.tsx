import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  /** `status` has the larger radius of summary cards; `form` spaces its children as fields. */
  variant?: 'plain' | 'status' | 'form';
  /** Makes the whole card a button with this accessibility label. */
  action?: { label: string; onPress: () => unknown };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'plain', action, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, variant !== 'plain' && styles[variant], style];

  return action ? (
    <Touchable {...action} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  status: { borderRadius: radii.statusCard },
  form: { gap: spacing.fieldGap },
}));
