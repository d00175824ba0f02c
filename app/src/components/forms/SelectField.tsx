import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Option, OptionValue } from '../controls/Option';
import { OptionSheet } from '../overlays/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useFormField } from './useFormField';

interface SelectFieldProps extends FieldProps {
  options: readonly Option<OptionValue>[];
}

export function SelectField({ name, options, ...labelProps }: SelectFieldProps): ReactElement {
  const { value, errorCode, setValue } = useFormField<OptionValue | undefined>(name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <PickerBox
        {...labelProps}
        valueText={options.find((option) => option.value === value)?.label}
        icon="expand"
        errorCode={errorCode}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue(undefined)}
      />
      <OptionSheet
        title={labelProps.label}
        options={options}
        value={value}
        onChange={setValue}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
