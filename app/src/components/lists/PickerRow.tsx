import { useState, type ReactElement } from 'react';

import type { IconName } from '../../theme';
import type { Option } from '../controls/Option';
import { OptionSheet } from '../overlays/OptionSheet';
import { Row } from './Row';

interface PickerRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A menu row that shows a setting and opens its options in a sheet. */
export function PickerRow<Value extends string>({
  icon,
  ...pickerProps
}: PickerRowProps<Value>): ReactElement {
  const { title, options, value } = pickerProps;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon={icon}
        title={title}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
