import type { PayslipDetail } from '@dinbahi/domain/payroll';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryScreen } from '../../components/query';
import { type PayslipKey, useGetPayslipDetailQuery } from '../../services/payrollApi';
import { AmountCard } from './AmountCard';
import { describeRun } from './describePayroll';
import { PayslipLines } from './PayslipLines';

interface PayslipQueryScreenProps {
  payslipKey: PayslipKey;
  children: (payslip: PayslipDetail) => ReactNode;
}

/** A screen that starts with one person's net pay and its lines. */
export function PayslipQueryScreen({
  payslipKey,
  children,
}: PayslipQueryScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetPayslipDetailQuery(payslipKey);
  const header = getQueryData(query);

  return (
    <QueryScreen
      title={header?.staffName ?? t('payroll.title')}
      subtitle={header && describeRun(t, header)}
      query={query}
    >
      {(payslip) => (
        <>
          <AmountCard label={t('payroll.toPay')} amountPaise={payslip.netPaise}>
            <PayslipLines payslip={payslip} />
          </AmountCard>
          {children(payslip)}
        </>
      )}
    </QueryScreen>
  );
}
