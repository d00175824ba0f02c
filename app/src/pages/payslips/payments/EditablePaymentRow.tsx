import { formatRupees } from '@dinbahi/domain/money';
import type { PaymentMethod, PayslipState } from '@dinbahi/domain/payslips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, OptionSheet, Row, type RowProps } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useSetPaymentMutation } from '../../../services/payslipsApi';
import { listPaymentOptions } from './describePayment';

/** A row that opens a sheet in which the owner marks `payslip` paid or unpaid. */
export function EditablePaymentRow({
  payslip,
  ...rowProps
}: RowProps & { payslip: PayslipState }): ReactElement {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const [setPayment] = useSetPaymentMutation();

  const options: Option<PaymentMethod | null>[] = listPaymentOptions(t);
  if (payslip.payment) {
    options.push({ value: null, label: t('payslips.payment.markUnpaid'), icon: 'close' });
  }

  return (
    <>
      <Row {...rowProps} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <OptionSheet
          isOpen
          title={t('payslips.payment.question')}
          subtitle={`${payslip.staffName} · ${formatRupees(payslip.netPaise)}`}
          options={options}
          value={payslip.payment?.method}
          onChange={(method) =>
            runAction(() => setPayment({ payslipId: payslip.id, method }).unwrap())
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
