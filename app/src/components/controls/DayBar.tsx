import { getYear } from '@dinbahi/domain/leave';
import { addDays, type LocalDate } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateWithWeekday, formatDateWithYear } from '../../i18n';
import { DateTimeDialog } from '../overlays/DateTimeDialog';
import { StepperBar } from './StepperBar';

interface DayBarProps {
  date: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Steps by a day. Its title opens the date picker. */
export function DayBar({ date, maxDate, onChange }: DayBarProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInLatestYear = getYear(date) === getYear(maxDate);

  function confirmDate(pickedDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <View>
      <StepperBar
        title={
          isInLatestYear ? formatDateWithWeekday(t, date, 'short') : formatDateWithYear(t, date)
        }
        onTitlePress={() => setIsPickerOpen(true)}
        previous={{ label: t('common.previousDay'), onPress: () => onChange(addDays(date, -1)) }}
        next={{
          label: t('common.nextDay'),
          onPress: () => onChange(addDays(date, 1)),
          isDisabled: date >= maxDate,
        }}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="date"
          initialValue={date}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
