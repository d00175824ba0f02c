import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimeDialogProps } from '../../device/dateTimePicker/DateTimePicker';
import { DateTimeDialog } from '../overlays/DateTimeDialog';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useFormField } from './useFormField';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimeDialogProps, 'mode' | 'minDate' | 'maxDate'> {
  /** Where the picker opens while the field is empty. */
  defaultValue: string;
  formatValue: (value: string) => string;
  onChange?: (value: string) => void;
}

export function DateTimeField({
  name,
  mode,
  minDate,
  maxDate,
  defaultValue,
  formatValue,
  onChange,
  ...labelProps
}: DateTimeFieldProps): ReactElement {
  const { value, errorCode, setValue } = useFormField<string | null | undefined>(name);
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(nextValue: string): void {
    setIsOpen(false);
    setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <View>
      <PickerBox
        {...labelProps}
        valueText={value ? formatValue(value) : undefined}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        errorCode={errorCode}
        onOpen={() => setIsOpen(true)}
        onClear={() => setValue(undefined)}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          initialValue={value || defaultValue}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
