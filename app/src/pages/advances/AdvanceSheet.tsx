import { createAdvanceSchema } from '@dinbahi/domain/advances';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, MoneyField, showToast, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useNewId } from '../../hooks/useNewId';
import { useToday } from '../../hooks/useToday';
import { useRecordAdvanceMutation } from '../../services/advancesApi';

interface AdvanceSheetProps {
  staffId: string;
  onClose: () => void;
}

export function AdvanceSheet({ staffId, onClose }: AdvanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const id = useNewId();
  const [recordAdvance] = useRecordAdvanceMutation();

  const form = useApiForm({
    schema: createAdvanceSchema,
    initialValues: {
      id,
      amountPaise: undefined,
      recoverPerMonthPaise: undefined,
      date: today,
      note: '',
    },
    async onSubmit(input) {
      await recordAdvance({ staffId, ...input }).unwrap();
      onClose();
      showToast(t('advances.recorded'));
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('advances.record')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <MoneyField name="amountPaise" label={t('advances.amount')} />
      <MoneyField
        name="recoverPerMonthPaise"
        label={t('advances.recoverPerMonth')}
        hint={t('advances.recoverPerMonthHint')}
      />
      <DateField name="date" label={t('advances.date')} maxDate={today} />
      <TextField name="note" label={t('advances.note')} isOptional />
    </FormSheet>
  );
}
