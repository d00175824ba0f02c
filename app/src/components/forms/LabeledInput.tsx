import type { FieldErrorCode } from '@dinbahi/domain/api';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../theme';
import { AppTextInput, type AppTextInputProps } from '../controls/AppTextInput';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface LabeledInputProps extends FieldLabelProps, Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconName;
  prefix?: string;
  /** A unit, such as "min". */
  suffix?: string;
  errorCode?: FieldErrorCode;
  onBlur?: () => void;
}

/** The props of an input whose value, error and handlers come from Formik. */
export type InputFieldProps = { name: string } & Omit<
  LabeledInputProps,
  'value' | 'errorCode' | 'onChangeText' | 'onBlur'
>;

export function LabeledInput({
  label,
  hint,
  isOptional,
  icon,
  prefix,
  suffix,
  errorCode,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const styles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorCode={errorCode}>
      <View
        style={[
          styles.box,
          icon && styles.withIconTile,
          isFocused && styles.focused,
          errorCode && styles.invalid,
        ]}
      >
        {icon && <IconTile icon={icon} />}
        {prefix ? (
          <AppText variant="button" tone="neutral">
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={hint}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
        {suffix ? <AppText tone="neutral">{suffix}</AppText> : null}
      </View>
    </FieldFrame>
  );
}
