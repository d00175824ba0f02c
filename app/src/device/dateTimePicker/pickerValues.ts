import moment from 'moment';

import type { DateTimeDialogProps } from './DateTimePicker';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The pickers show a `Date` in the phone's time zone, so both conversions use that zone. */
export function toPickerDates({
  mode,
  initialValue,
  minDate,
  maxDate,
}: DateTimeDialogProps): PickerDates {
  return {
    value: new Date(mode === 'date' ? `${initialValue}T12:00:00` : `2000-01-01T${initialValue}:00`),
    minimumDate: minDate ? new Date(`${minDate}T00:00:00`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59`) : undefined,
  };
}

export function formatPickerDate(date: Date, mode: DateTimeDialogProps['mode']): string {
  // moment's Hindi locale would format Devanagari digits.
  return moment(date)
    .locale('en')
    .format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}
