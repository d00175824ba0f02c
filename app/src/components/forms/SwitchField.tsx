import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LabeledSwitch, type LabeledSwitchProps } from '../controls/LabeledSwitch';
import { FieldError } from './FieldFrame';
import { useFormField } from './useFormField';

interface SwitchFieldProps extends Omit<LabeledSwitchProps, 'value' | 'onChange'> {
  name: string;
}

export function SwitchField({ name, ...switchProps }: SwitchFieldProps): ReactElement {
  const { value = false, errorCode, setValue } = useFormField<boolean | undefined>(name);

  return (
    <View>
      <LabeledSwitch {...switchProps} value={value} onChange={setValue} />
      {errorCode && <FieldError code={errorCode} />}
    </View>
  );
}
