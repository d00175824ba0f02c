import { DEFAULT_TIME_ZONE, toLocalDate, type LocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceProvider';
import { formatDateWithYear } from '../../i18n';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldFrame';

interface DateFieldProps extends FieldProps {
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Called after the user picks a date, to update fields that depend on it. */
  onChange?: (date: LocalDate) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();

  // This only positions the picker of an empty field, so the business's time zone is not needed.
  const today = toLocalDate(clock.now().getTime(), DEFAULT_TIME_ZONE);

  return (
    <DateTimeField
      {...props}
      mode="date"
      defaultValue={clampDate(today, props.minDate, props.maxDate)}
      formatValue={(date) => formatDateWithYear(t, date)}
    />
  );
}

function clampDate(date: LocalDate, minDate = date, maxDate = date): LocalDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}
