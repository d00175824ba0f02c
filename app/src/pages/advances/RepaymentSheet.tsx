import { type Advance, createRepaymentSchema } from '@dinbahi/domain/advances';
import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, MoneyField, showToast } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useNewId } from '../../hooks/useNewId';
import { useToday } from '../../hooks/useToday';
import { useRecordRepaymentMutation } from '../../services/advancesApi';

interface RepaymentSheetProps {
  advance: Advance;
  onClose: () => void;
}

export function RepaymentSheet({ advance, onClose }: RepaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const id = useNewId();
  const [recordRepayment] = useRecordRepaymentMutation();

  const form = useApiForm({
    schema: createRepaymentSchema,
    initialValues: { id, amountPaise: undefined, date: today },
    async onSubmit(input) {
      await recordRepayment({ advanceId: advance.id, ...input }).unwrap();
      onClose();
      showToast(t('advances.repay.done'));
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('advances.repay.action')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <MoneyField
        name="amountPaise"
        label={t('advances.repay.amount')}
        hint={t('advances.repay.hint', { balance: formatRupees(advance.balancePaise) })}
      />
      <DateField name="date" label={t('advances.date')} minDate={advance.date} maxDate={today} />
    </FormSheet>
  );
}
