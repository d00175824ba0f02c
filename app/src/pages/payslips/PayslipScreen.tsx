import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { formatDateRange, formatMonth } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { useGetPayslipQuery, useMarkPayslipReadMutation } from '../../services/payslipsApi';
import { AmountCard } from '../payroll/AmountCard';
import { ChangedDayList } from '../payroll/ChangedDayList';
import { DayAmountList } from '../payroll/DayAmountList';
import { PayslipLines } from '../payroll/PayslipLines';
import { RateList } from '../payroll/RateList';
import { PayslipPdfButtons } from './PayslipPdfButtons';
import { PayslipStatusList } from './PayslipStatusList';

export function PayslipScreen({ route }: AppScreenProps<'Payslip'>): ReactElement {
  const { t } = useTranslation();
  const { payslipId } = route.params;
  const { staffId } = useMembership();
  const [markPayslipRead] = useMarkPayslipReadMutation();
  const query = useGetPayslipQuery(payslipId);
  const data = getQueryData(query);
  const isOwnUnread = data?.staffId === staffId && !data.isRead;

  // Each successful read retries a mark that failed offline.
  useEffect(() => {
    if (isOwnUnread) {
      void markPayslipRead(payslipId);
    }
  }, [isOwnUnread, markPayslipRead, payslipId, query.fulfilledTimeStamp]);

  return (
    <QueryScreen
      title={t('payslips.title')}
      subtitle={data && `${formatMonth(t, data.month)} · ${data.staffName}`}
      query={query}
      footer={data && <PayslipPdfButtons payslip={data} />}
    >
      {(payslip) => (
        <>
          <AmountCard
            label={`${t('payslips.netPay')} · ${formatDateRange(t, payslip.period)}`}
            amountPaise={payslip.netPaise}
          >
            <PayslipLines payslip={payslip} />
          </AmountCard>
          <PayslipStatusList payslip={payslip} />
          <RateList rates={payslip.breakdown.rates} period={payslip.period} />
          <DayAmountList days={payslip.days} lines={payslip} />
          <ChangedDayList payslip={payslip} />
        </>
      )}
    </QueryScreen>
  );
}
