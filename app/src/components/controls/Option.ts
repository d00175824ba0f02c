import type { IconName } from '../../theme';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line, shown in a sheet of options. */
  detail?: string;
  icon?: IconName;
}

export interface SelectionProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
