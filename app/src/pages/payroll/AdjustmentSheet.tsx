import { positivePaiseSchema } from '@dinbahi/domain/money';
import { createAdjustmentSchema, type PayslipDetail } from '@dinbahi/domain/payroll';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField, FormSheet, MoneyField, SwitchField, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useNewId } from '../../hooks/useNewId';
import { useAddAdjustmentMutation } from '../../services/payrollApi';

const DIRECTIONS = ['addition', 'deduction'] as const;

/** A phone's decimal keypad has no minus key, so the form asks for the sign separately. */
const formSchema = createAdjustmentSchema
  .extend({ amountPaise: positivePaiseSchema, direction: z.enum(DIRECTIONS) })
  .transform(({ direction, amountPaise, ...fields }) => ({
    ...fields,
    amountPaise: direction === 'deduction' ? -amountPaise : amountPaise,
  }));

interface AdjustmentSheetProps {
  payslip: PayslipDetail;
  onClose: () => void;
}

export function AdjustmentSheet({ payslip, onClose }: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const id = useNewId();
  const [addAdjustment] = useAddAdjustmentMutation();

  const form = useApiForm({
    schema: formSchema,
    initialValues: {
      id,
      direction: 'addition',
      amountPaise: undefined,
      label: '',
      isRecurring: false,
    },
    async onSubmit(input) {
      await addAdjustment({ staffId: payslip.staffId, month: payslip.month, input }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('payroll.adjustments.add')}
      subtitle={payslip.staffName}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ChoiceField
        name="direction"
        label={t('payroll.adjustments.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`payroll.adjustments.${value}`) }))}
      />
      <MoneyField name="amountPaise" label={t('payroll.adjustments.amount')} />
      <TextField
        name="label"
        label={t('payroll.adjustments.label')}
        hint={t('payroll.adjustments.labelHint')}
      />
      <SwitchField
        name="isRecurring"
        label={t('payroll.adjustments.recurring')}
        hint={t('payroll.adjustments.recurringHint')}
      />
    </FormSheet>
  );
}
