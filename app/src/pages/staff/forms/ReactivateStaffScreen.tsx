import { reactivateStaffSchema, type Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FormScreen } from '../../../components';
import { useEditForm } from '../../../hooks/useEditForm';
import { useToday } from '../../../hooks/useToday';
import { formatDateWithYear } from '../../../i18n';
import type { AppScreenProps } from '../../../navigation';
import { useReactivateStaffMutation } from '../../../services/staffApi';
import { StaffLoader } from '../StaffLoader';

export function ReactivateStaffScreen({ route }: AppScreenProps<'ReactivateStaff'>): ReactElement {
  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => <ReactivateStaffForm staff={staff} />}
    </StaffLoader>
  );
}

function ReactivateStaffForm({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [reactivateStaff] = useReactivateStaffMutation();
  const endDate = staff.endDate ?? today;

  const form = useEditForm({
    schema: reactivateStaffSchema,
    initialValues: { rejoinDate: today },
    saveInput: (input) => reactivateStaff({ ...input, staffId: staff.id }).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.reactivate.title')}
      subtitle={`${staff.name} · ${t(`staff.roles.${staff.role}`)}`}
      submitLabel={t('staff.reactivate.title')}
      submitIcon="userCheck"
    >
      <Card variant="form">
        <DateField
          name="rejoinDate"
          label={t('staff.reactivate.rejoinDate')}
          hint={t('staff.reactivate.rejoinDateHint', { date: formatDateWithYear(t, endDate) })}
          minDate={endDate}
        />
      </Card>
    </FormScreen>
  );
}
