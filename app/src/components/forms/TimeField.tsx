import type { TimeOfDay } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';

import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldFrame';

/** Where the picker opens while the field is empty. */
const DEFAULT_TIME: TimeOfDay = '09:00';

export function TimeField(props: FieldProps): ReactElement {
  return <DateTimeField {...props} mode="time" defaultValue={DEFAULT_TIME} formatValue={String} />;
}
