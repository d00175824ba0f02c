import { formatRupees, parseRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';

import { LabeledInput, type InputFieldProps } from './LabeledInput';
import { useNumberInput, type NumberFormat } from './useNumberInput';

const RUPEE_FORMAT: NumberFormat = {
  parseText: parseRupees,
  formatValue: (amountPaise) => formatRupees(amountPaise).replace('₹', ''),
  parseErrorCode: 'invalid_amount',
};

/** The user types rupees; the Formik value is integer paise. */
export function MoneyField({ name, ...inputProps }: InputFieldProps): ReactElement {
  const numberProps = useNumberInput(name, RUPEE_FORMAT);

  return <LabeledInput prefix="₹" keyboardType="decimal-pad" {...inputProps} {...numberProps} />;
}
