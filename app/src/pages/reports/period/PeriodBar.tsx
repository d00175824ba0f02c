import { getMonth } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperBar } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange, formatDateWithWeekday, formatMonth } from '../../../i18n';
import { getAdjacentPeriod, type ReportPeriod } from './reportPeriod';

export interface PeriodControlProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodBar({ period, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const { payCycleDay } = useMembership();
  const today = useToday();

  return (
    <StepperBar
      title={formatPeriod(t, period)}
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

function formatPeriod(t: TFunction, period: ReportPeriod): string {
  switch (period.mode) {
    case 'day':
      return formatDateWithWeekday(t, period.from);
    case 'month':
      return formatMonth(t, getMonth(period.from));
    default:
      return formatDateRange(t, period);
  }
}
