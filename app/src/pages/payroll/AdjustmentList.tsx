import {
  type Adjustment,
  findPeriodDifference,
  type ManualAdjustment,
  type PayslipDetail,
} from '@dinbahi/domain/payroll';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupedList, IconButton, Row, SwitchRow } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import {
  useRemoveAdjustmentMutation,
  useSetDismissedDifferenceMutation,
} from '../../services/payrollApi';
import { AdjustmentSheet } from './AdjustmentSheet';
import { describeAdjustment, formatSignedRupees } from './describePayroll';

interface AdjustmentRowProps<Item> {
  payslip: PayslipDetail;
  adjustment: Item;
}

export function AdjustmentList({ payslip }: { payslip: PayslipDetail }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { adjustments } = payslip.breakdown;
  const difference = findPeriodDifference(payslip);

  return (
    <>
      <GroupedList title={t('payroll.adjustments.title')}>
        {difference && <PeriodDifferenceRow payslip={payslip} adjustment={difference} />}
        {adjustments
          .filter((adjustment) => 'id' in adjustment)
          .map((adjustment) => (
            <ManualAdjustmentRow key={adjustment.id} payslip={payslip} adjustment={adjustment} />
          ))}
      </GroupedList>
      <Button label={t('payroll.adjustments.add')} icon="add" onPress={() => setIsAdding(true)} />
      {isAdding && <AdjustmentSheet payslip={payslip} onClose={() => setIsAdding(false)} />}
    </>
  );
}

function PeriodDifferenceRow({
  payslip,
  adjustment,
}: AdjustmentRowProps<Adjustment>): ReactElement {
  const { t } = useTranslation();
  const runAction = useApiAction();
  const [setDismissedDifference] = useSetDismissedDifferenceMutation();
  const { staffId, month } = payslip;

  function setIncluded(isIncluded: boolean): Promise<boolean> {
    const amountPaise = isIncluded ? null : adjustment.amountPaise;

    return runAction(() => setDismissedDifference({ staffId, month, amountPaise }).unwrap());
  }

  return (
    <SwitchRow
      label={describeAdjustment(t, adjustment)}
      hint={t('payroll.adjustments.differenceHint', {
        amount: formatSignedRupees(adjustment.amountPaise),
      })}
      value={payslip.dismissedDifference === null}
      onChange={setIncluded}
    />
  );
}

function ManualAdjustmentRow({
  payslip,
  adjustment,
}: AdjustmentRowProps<ManualAdjustment>): ReactElement {
  const { t } = useTranslation();
  const runIfConfirmed = useConfirmedAction();
  const [removeAdjustment] = useRemoveAdjustmentMutation();
  const { staffId, month } = payslip;
  const { id: adjustmentId, kind, label, amountPaise } = adjustment;

  async function removeIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      title: t('payroll.adjustments.removeTitle', { label }),
      message: kind === 'recurring' ? t('payroll.adjustments.removeRecurring') : undefined,
      confirmLabel: t('payroll.adjustments.remove'),
      isDestructive: true,
      action: () => removeAdjustment({ staffId, month, adjustmentId }).unwrap(),
    });
  }

  return (
    <Row
      icon={amountPaise > 0 ? 'addCircle' : 'minus'}
      tone={amountPaise > 0 ? 'success' : 'error'}
      title={label}
      detail={`${formatSignedRupees(amountPaise)} · ${t(`payroll.adjustments.${kind}`)}`}
      trailing={
        <IconButton
          icon="delete"
          variant="plain"
          label={t('payroll.adjustments.removeLabel', { label })}
          onPress={removeIfConfirmed}
        />
      }
    />
  );
}
