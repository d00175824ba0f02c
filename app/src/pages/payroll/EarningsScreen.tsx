import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { formatDateRange } from '../../i18n';
import { useGetEarningsQuery } from '../../services/payrollApi';
import { AmountCard } from './AmountCard';
import { DayAmountList } from './DayAmountList';
import { RateList } from './RateList';
import { WageLineList } from './WageLineList';

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetEarningsQuery(useMembership().staffId);
  const period = getQueryData(query)?.period;

  return (
    <QueryScreen
      title={t('payroll.earnings.title')}
      subtitle={period && formatDateRange(t, period)}
      query={query}
    >
      {(earnings) => (
        <>
          <AmountCard label={t('payroll.earnings.note')} amountPaise={earnings.earnedPaise}>
            <WageLineList lines={earnings} totals={earnings.totals} rates={earnings.rates} />
          </AmountCard>
          <RateList rates={earnings.rates} period={earnings.period} />
          <DayAmountList days={earnings.days} lines={earnings} />
        </>
      )}
    </QueryScreen>
  );
}
