import { PAYMENT_METHODS, type PaymentMethod, type PayslipState } from '@dinbahi/domain/payslips';
import type { TFunction } from 'i18next';

import type { Option } from '../../../components';
import type { IconName } from '../../../theme';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  upi: 'phone',
  bank: 'bank',
};

export function listPaymentOptions(t: TFunction): Option<PaymentMethod>[] {
  return PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(`payslips.payment.methods.${method}`),
    icon: PAYMENT_METHOD_ICONS[method],
  }));
}

export function describePayment(t: TFunction, { payment, netPaise }: PayslipState): string {
  if (payment) {
    return t(`payslips.payment.paidBy.${payment.method}`);
  }

  return t(netPaise > 0 ? 'payslips.payment.notMarked' : 'payslips.payment.nothingToPay');
}
