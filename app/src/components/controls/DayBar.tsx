import { addDays, type LocalDate } from '@dinbahi/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../device/DeviceProvider';
import { formatDateWithWeekday, formatDateWithYear } from '../../i18n';
import { StepperBar } from './StepperBar';

interface DayBarProps {
  date: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Steps by a day. Its title opens the date picker. */
export function DayBar({ date, maxDate, onChange }: DayBarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { dateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInLatestYear = date.slice(0, 4) === maxDate.slice(0, 4);

  function confirmDate(pickedDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <View>
      <StepperBar
        title={isInLatestYear ? formatDateWithWeekday(t, date) : formatDateWithYear(t, date)}
        onTitlePress={() => setIsPickerOpen(true)}
        previous={{ label: t('common.previousDay'), onPress: () => onChange(addDays(date, -1)) }}
        next={{
          label: t('common.nextDay'),
          onPress: () => onChange(addDays(date, 1)),
          isDisabled: date >= maxDate,
        }}
      />
      {isPickerOpen && (
        <dateTimePicker.Dialog
          mode="date"
          initialValue={date}
          maxDate={maxDate}
          languageCode={i18n.language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
