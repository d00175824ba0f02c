import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { LabeledInput, type InputFieldProps } from './LabeledInput';
import { useFormField } from './useFormField';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  oneTimeCode: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps extends InputFieldProps {
  /** Selects the keyboard, capitalisation and autocorrection. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
}

export function TextField({ name, kind = 'text', ...inputProps }: TextFieldProps): ReactElement {
  const field = useFormField<string | null | undefined>(name);

  return (
    <LabeledInput
      {...INPUT_PROPS_BY_KIND[kind]}
      {...inputProps}
      value={field.value ?? ''}
      errorCode={field.errorCode}
      onChangeText={field.setValue}
      onBlur={field.markTouched}
    />
  );
}
