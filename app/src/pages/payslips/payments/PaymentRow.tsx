import { formatRupees } from '@dinbahi/domain/money';
import { isUnpaid, type PayslipState } from '@dinbahi/domain/payslips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describePayment } from './describePayment';
import { EditablePaymentRow } from './EditablePaymentRow';

export function PaymentRow({ payslip }: { payslip: PayslipState }): ReactElement {
  const { t } = useTranslation();

  return (
    <EditablePaymentRow
      payslip={payslip}
      avatarName={payslip.staffName}
      title={payslip.staffName}
      detail={isUnpaid(payslip) ? t('payslips.payment.markPaid') : describePayment(t, payslip)}
      value={formatRupees(payslip.netPaise)}
    />
  );
}
