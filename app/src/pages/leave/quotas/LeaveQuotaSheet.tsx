import { leaveQuotaFormSchema, type LeaveType } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, IntegerField, showToast, SwitchField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useUpdateLeaveTypeMutation } from '../../../services/leaveApi';

interface LeaveQuotaSheetProps {
  leaveType: LeaveType;
  onClose: () => void;
}

export function LeaveQuotaSheet({ leaveType, onClose }: LeaveQuotaSheetProps): ReactElement {
  const { id, businessId, name, yearlyQuota } = leaveType;
  const { t } = useTranslation();
  const [updateLeaveType] = useUpdateLeaveTypeMutation();
  const form = useApiForm({
    schema: leaveQuotaFormSchema,
    initialValues: { isOffered: yearlyQuota !== 0, yearlyQuota: yearlyQuota || undefined },
    async onSubmit(input) {
      await updateLeaveType({ id, businessId, ...input }).unwrap();
      onClose();
      showToast(t('common.saved'));
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t(`leave.names.${name}`)}
      subtitle={t('leave.types.editHint')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <SwitchField name="isOffered" label={t('leave.types.isOffered')} />
      {form.values.isOffered && (
        <IntegerField name="yearlyQuota" label={t('leave.types.yearlyQuota')} />
      )}
    </FormSheet>
  );
}
