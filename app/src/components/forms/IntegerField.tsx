import { toLatinDigits } from '@dinbahi/domain/text';
import type { ReactElement } from 'react';

import { LabeledInput, type InputFieldProps } from './LabeledInput';
import { useNumberInput, type NumberFormat } from './useNumberInput';

const INTEGER = /^-?\d+(,\d{3})*$/;

const INTEGER_FORMAT: NumberFormat = {
  parseText: parseInteger,
  formatValue: String,
  parseErrorCode: 'invalid',
};

export function IntegerField({ name, ...inputProps }: InputFieldProps): ReactElement {
  const numberProps = useNumberInput(name, INTEGER_FORMAT);

  return <LabeledInput keyboardType="number-pad" {...inputProps} {...numberProps} />;
}

function parseInteger(text: string): number | null {
  const digits = toLatinDigits(text).trim();

  return INTEGER.test(digits) ? Number(digits.replaceAll(',', '')) : null;
}
