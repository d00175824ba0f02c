import { formatRupees } from '@dinbahi/domain/money';
import type { PayslipRate } from '@dinbahi/domain/payroll';
import { countDays, type DateRange } from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { formatDateRange, joinParts } from '../../i18n';
import { formatPayRate } from '../staff/formatPayRate';

interface RateListProps {
  rates: readonly PayslipRate[];
  period: DateRange;
}

export function RateList({ rates, period }: RateListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <GroupedList title={t('payroll.days.rates')}>
      {rates.map((rate) => (
        <Row
          key={rate.from}
          icon="wallet"
          title={formatPayRate(t, rate)}
          detail={describeRate(t, rate, countDays(period))}
        />
      ))}
    </GroupedList>
  );
}

function describeRate(t: TFunction, rate: PayslipRate, periodDayCount: number): string {
  const dayRate = {
    dayCount: periodDayCount,
    amount: formatRupees(Math.round(rate.ratePaise / periodDayCount)),
  };
  const overtimeRate = { amount: formatRupees(rate.otRatePerHourPaise) };

  return joinParts([
    formatDateRange(t, rate),
    rate.payType === 'monthly' && t('payroll.days.dayRate', dayRate),
    rate.otRatePerHourPaise > 0 && t('payroll.days.overtimeRate', overtimeRate),
  ]);
}
