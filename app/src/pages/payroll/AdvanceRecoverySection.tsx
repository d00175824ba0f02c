import { formatRupees } from '@dinbahi/domain/money';
import { advanceRecoverySchema, type PayslipDetail } from '@dinbahi/domain/payroll';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, GroupedList, MoneyField, Row } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useApiForm } from '../../hooks/useApiForm';
import { useSetAdvanceRecoveryMutation } from '../../services/payrollApi';

interface RecoverySheetProps {
  payslip: PayslipDetail;
  onClose: () => void;
}

/** Renders nothing for someone with no advance to recover. */
export function AdvanceRecoverySection({
  payslip,
}: {
  payslip: PayslipDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [isEditing, setIsEditing] = useState(false);
  const [setAdvanceRecovery] = useSetAdvanceRecoveryMutation();
  const { staffId, month, breakdown } = payslip;

  if (getOpeningBalancePaise(payslip) === 0) {
    return null;
  }

  return (
    <>
      <GroupedList title={t('payroll.recovery.title')}>
        <Row
          icon="edit"
          title={t('payroll.recovery.label')}
          detail={t('payroll.recovery.balanceAfter', {
            balance: formatRupees(breakdown.advanceBalancePaise),
          })}
          value={formatRupees(payslip.advanceDeductionPaise)}
          onPress={() => setIsEditing(true)}
        />
        {payslip.recoveryOverridePaise !== null && (
          <Row
            icon="refresh"
            tone="neutral"
            title={t('payroll.recovery.reset')}
            onPress={() =>
              runAction(() => setAdvanceRecovery({ staffId, month, amountPaise: null }).unwrap())
            }
          />
        )}
      </GroupedList>
      {isEditing && <RecoverySheet payslip={payslip} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function RecoverySheet({ payslip, onClose }: RecoverySheetProps): ReactElement {
  const { t } = useTranslation();
  const [setAdvanceRecovery] = useSetAdvanceRecoveryMutation();
  const { staffId, month } = payslip;

  const form = useApiForm({
    schema: advanceRecoverySchema,
    initialValues: { amountPaise: payslip.advanceDeductionPaise },
    async onSubmit({ amountPaise }) {
      await setAdvanceRecovery({ staffId, month, amountPaise }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('payroll.recovery.label')}
      subtitle={payslip.staffName}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <MoneyField
        name="amountPaise"
        label={t('payroll.adjustments.amount')}
        hint={t('payroll.recovery.hint', {
          balance: formatRupees(getOpeningBalancePaise(payslip)),
        })}
      />
    </FormSheet>
  );
}

function getOpeningBalancePaise({ advanceDeductionPaise, breakdown }: PayslipDetail): number {
  return advanceDeductionPaise + breakdown.advanceBalancePaise;
}
