import { formatRupees } from '@dinbahi/domain/money';
import type { PayslipDetail } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useSetAdvanceRecoveryMutation } from '../../services/payrollApi';

/** Renders nothing unless the payslip's deductions pass half of its wages. */
export function DeductionCapNotice({ payslip }: { payslip: PayslipDetail }): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [setAdvanceRecovery] = useSetAdvanceRecoveryMutation();
  const { staffId, month, breakdown } = payslip;

  const amountPaise = breakdown.cappedRecoveryPaise;
  if (amountPaise === null) {
    return null;
  }

  return (
    <>
      <Banner tone="warning" message={t('payroll.cap.message')} detail={t('payroll.cap.detail')} />
      {payslip.status === 'draft' && amountPaise < payslip.advanceDeductionPaise && (
        <Button
          label={t('payroll.cap.lower', { amount: formatRupees(amountPaise) })}
          variant="tonal"
          isCompact
          onPress={() =>
            runAction(() => setAdvanceRecovery({ staffId, month, amountPaise }).unwrap())
          }
        />
      )}
    </>
  );
}
