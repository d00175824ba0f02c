import type { FieldErrorCode } from '@dinbahi/domain/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { ScalePressable } from '../controls/ScalePressable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface PickerBoxProps extends FieldLabelProps {
  valueText: string | undefined;
  icon: IconName;
  errorCode?: FieldErrorCode;
  onOpen: () => void;
  /** Offered while an optional field has a value. */
  onClear: () => void;
}

/** A field that opens a picker in place of the keyboard. */
export function PickerBox({
  valueText,
  icon,
  onOpen,
  onClear,
  ...frameProps
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const { label, isOptional, errorCode } = frameProps;

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.line}>
        <ScalePressable
          label={label}
          aria-valuetext={valueText}
          onPress={openPicker}
          style={[boxStyles.box, styles.fill, errorCode && boxStyles.invalid]}
        >
          <AppText variant="bodyLarge" tone={valueText ? undefined : 'neutral'} style={styles.fill}>
            {valueText ?? t('common.choose')}
          </AppText>
          <Icon name={icon} tone="primary" size={18} />
        </ScalePressable>
        {isOptional && valueText !== undefined && (
          <IconButton
            icon="close"
            label={t('common.clear', { label })}
            variant="plain"
            tone="neutral"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
