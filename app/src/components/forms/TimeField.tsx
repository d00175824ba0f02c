import type { TimeOfDay } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';

import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldFrame';

interface TimeFieldProps extends FieldProps {
  /** Where the picker opens while the field is empty. */
  defaultTime?: TimeOfDay;
}

export function TimeField({ defaultTime = '09:00', ...fieldProps }: TimeFieldProps): ReactElement {
  return (
    <DateTimeField {...fieldProps} mode="time" defaultValue={defaultTime} formatValue={String} />
  );
}
