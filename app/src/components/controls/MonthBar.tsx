import { addMonths, type Month } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth } from '../../i18n';
import { StepperBar } from './StepperBar';

interface MonthBarProps {
  month: Month;
  onChange: (month: Month) => void;
  maxMonth: Month;
}

export function MonthBar({ month, onChange, maxMonth }: MonthBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <StepperBar
      title={formatMonth(t, month)}
      previous={{
        label: t('common.previousMonth'),
        onPress: () => onChange(addMonths(month, -1)),
      }}
      next={{
        label: t('common.nextMonth'),
        onPress: () => onChange(addMonths(month, 1)),
        isDisabled: month >= maxMonth,
      }}
    />
  );
}
