import { canControlAccess, updateStaffSchema, type Staff } from '@dinbahi/domain/staff';
import { formatPhone } from '@dinbahi/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, FormScreen } from '../../../components';
import { useEditForm } from '../../../hooks/useEditForm';
import { useMembership } from '../../../hooks/useMembership';
import type { AppScreenProps } from '../../../navigation';
import { useUpdateStaffMutation } from '../../../services/staffApi';
import { StaffLoader } from '../StaffLoader';
import { ContactFields } from './ContactFields';
import { JobFields } from './JobFields';
import { NameField } from './NameField';

export function EditStaffScreen({ route }: AppScreenProps<'EditStaff'>): ReactElement {
  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => <EditStaffForm staff={staff} />}
    </StaffLoader>
  );
}

function EditStaffForm({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const [updateStaff] = useUpdateStaffMutation();
  const { name, phone, email, joinDate, isField } = staff;

  const form = useEditForm({
    schema: updateStaffSchema,
    initialValues: {
      name,
      phone: phone ? formatPhone(phone) : '',
      email: email ?? '',
      joinDate,
      isField,
    },
    saveInput: (input) => updateStaff({ ...input, staffId: staff.id }).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.form.edit')}
      subtitle={name}
      submitLabel={t('common.save')}
    >
      <Card variant="form">
        <NameField />
        {canControlAccess(role, staff) ? (
          <ContactFields
            phoneHint={phone ? t('staff.form.phoneChangeHint') : t('staff.form.phoneHint')}
          />
        ) : (
          <Banner icon="lock" message={t('staff.form.contactOwnerOnly')} />
        )}
      </Card>
      <Card variant="form">
        <JobFields maxJoinDate={staff.endDate ?? undefined} />
      </Card>
    </FormScreen>
  );
}
