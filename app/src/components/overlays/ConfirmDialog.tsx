import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';

import { createStyleHook, radii, spacing, type IconName } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Delete outlet". */
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  icon = isDestructive ? 'danger' : 'info',
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('common.close')}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={48} />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText tone="neutral">{message}</AppText> : null}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
          style={styles.confirmButton}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={() => onAnswer(false)}
        />
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radii.statusCard,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.gap, padding: 20 },
  confirmButton: { marginTop: 8 },
}));
