import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type IconName, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 28,
  },
  title: { marginTop: 8 },
  button: { width: '100%', maxWidth: 300, marginTop: 14 },
});
