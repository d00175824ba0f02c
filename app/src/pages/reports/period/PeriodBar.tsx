import { getMonth } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayBar, StepperBar } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange, formatMonth } from '../../../i18n';
import { getAdjacentPeriod, type ReportPeriod } from './reportPeriod';

export interface PeriodControlProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodBar({ period, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const { payCycleDay } = useMembership();
  const today = useToday();

  if (period.mode === 'day') {
    return (
      <DayBar
        date={period.from}
        maxDate={today}
        onChange={(date) => onChange({ mode: 'day', from: date, to: date })}
      />
    );
  }

  return (
    <StepperBar
      title={
        period.mode === 'month' ? formatMonth(t, getMonth(period.from)) : formatDateRange(t, period)
      }
      previous={{
        label: t('reports.period.previous'),
        onPress: () => onChange(getAdjacentPeriod(period, -1, payCycleDay)),
      }}
      next={{
        label: t('reports.period.next'),
        onPress: () => onChange(getAdjacentPeriod(period, 1, payCycleDay)),
        isDisabled: period.to >= today,
      }}
    />
  );
}
