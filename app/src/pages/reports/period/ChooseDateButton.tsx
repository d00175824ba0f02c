import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import { useToday } from '../../../hooks/useToday';
import type { PeriodControlProps } from './PeriodBar';

export function ChooseDateButton({ period, onChange }: PeriodControlProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { dateTimePicker } = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange({ mode: 'day', from: date, to: date });
  }

  return (
    <>
      <IconButton
        icon="calendar"
        label={t('reports.period.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <dateTimePicker.Dialog
          mode="date"
          initialValue={period.from}
          maxDate={today}
          languageCode={i18n.language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
