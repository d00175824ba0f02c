import type { PayslipState } from '@dinbahi/domain/payslips';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type StatusChipProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { describeDelivery } from './describeDelivery';

export function DeliveryRow({ payslip }: { payslip: PayslipState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Row
      avatarName={payslip.staffName}
      title={payslip.staffName}
      detail={describeDelivery(t, payslip)}
      chip={getChip(t, payslip)}
      onPress={() => navigation.navigate('Payslip', { payslipId: payslip.id })}
    />
  );
}

function getChip(t: TFunction, payslip: PayslipState): StatusChipProps | undefined {
  if (payslip.isUnreachable) {
    return { label: t('payslips.delivery.unreachableChip'), tone: 'warning' };
  }

  return payslip.emailStatus === 'failed'
    ? { label: t('payslips.delivery.failedChip'), tone: 'error' }
    : undefined;
}
