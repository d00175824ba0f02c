import { hasDeliveryProblem, isUnpaid, type PayslipState } from '@dinbahi/domain/payslips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row, type RowProps } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { formatDateTime } from '../../i18n';
import { describeDelivery } from './delivery/describeDelivery';
import { describePayment, PAYMENT_METHOD_ICONS } from './payments/describePayment';
import { EditablePaymentRow } from './payments/EditablePaymentRow';

/** Shows the payment. The owner can change it, and also sees the delivery. */
export function PayslipStatusList({ payslip }: { payslip: PayslipState }): ReactElement {
  const { t } = useTranslation();
  const { role, timeZone } = useMembership();
  const { payment } = payslip;
  const isOwner = role === 'owner';

  const title = describePayment(t, payslip);
  const paymentRow: RowProps = payment
    ? {
        title,
        detail: t('payslips.payment.markedOn', {
          date: formatDateTime(t, payment.paidAt, timeZone),
        }),
        icon: PAYMENT_METHOD_ICONS[payment.method],
        tone: 'success',
      }
    : { title, icon: 'wallet', tone: isUnpaid(payslip) ? 'warning' : 'neutral' };

  return (
    <GroupedList>
      {isOwner && payslip.netPaise > 0 ? (
        <EditablePaymentRow
          payslip={payslip}
          detail={t('payslips.payment.markPaid')}
          {...paymentRow}
        />
      ) : (
        <Row {...paymentRow} />
      )}
      {isOwner && (
        <Row
          icon="send"
          tone={hasDeliveryProblem(payslip) ? 'error' : 'info'}
          title={describeDelivery(t, payslip)}
          detail={payslip.email ?? undefined}
        />
      )}
    </GroupedList>
  );
}
