import { createHolidaySchema, type Holiday, type Outlet } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, SelectField, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useMembership';
import { useCreateHolidayMutation } from '../../services/holidaysApi';
import { buildOutletOptions } from '../outlets/buildOutletOptions';

interface AddHolidaySheetProps {
  outlets: readonly Outlet[];
  onAdded: (holiday: Holiday) => void;
  onClose: () => void;
}

export function AddHolidaySheet({ outlets, onAdded, onClose }: AddHolidaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { businessId, outletId, role } = useMembership();
  const [createHoliday] = useCreateHolidayMutation();
  const form = useApiForm({
    schema: createHolidaySchema,
    initialValues: { name: '', date: undefined, outletId },
    async onSubmit(input) {
      onAdded(await createHoliday({ businessId, ...input }).unwrap());
      onClose();
    },
  });

  const outletOptions = [
    { value: null, label: t('common.allOutlets') },
    ...buildOutletOptions(outlets),
  ];

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('holidays.add')}
      submitLabel={t('holidays.save')}
      onClose={onClose}
    >
      <TextField name="name" label={t('holidays.name')} icon="holiday" />
      <DateField name="date" label={t('holidays.date')} />
      {role === 'owner' && outlets.length > 1 && (
        <SelectField name="outletId" label={t('holidays.outlet')} options={outletOptions} />
      )}
    </FormSheet>
  );
}
