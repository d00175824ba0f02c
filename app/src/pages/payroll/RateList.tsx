import { formatRupees } from '@dinbahi/domain/money';
import type { PayslipRate } from '@dinbahi/domain/payroll';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { formatDateRange } from '../../i18n';
import { formatPayRate } from '../staff/formatPayRate';

export function RateList({ rates }: { rates: readonly PayslipRate[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <GroupedList title={t('payroll.days.rates')}>
      {rates.map((rate) => (
        <Row
          key={rate.from}
          icon="wallet"
          title={formatPayRate(t, rate)}
          detail={describeRate(t, rate)}
        />
      ))}
    </GroupedList>
  );
}

function describeRate(t: TFunction, rate: PayslipRate): string {
  const dates = formatDateRange(t, rate);
  const amount = formatRupees(rate.otRatePerHourPaise);

  return rate.otRatePerHourPaise > 0
    ? `${dates} · ${t('payroll.days.overtimeRate', { amount })}`
    : dates;
}
