import { deactivateStaffSchema, type Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FormScreen, showToast, useConfirm } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation, type AppScreenProps } from '../../../navigation';
import { useDeactivateStaffMutation } from '../../../services/staffApi';
import { StaffLoader } from '../StaffLoader';
import { LastDaysList } from './LastDaysList';

export function DeactivateStaffScreen({ route }: AppScreenProps<'DeactivateStaff'>): ReactElement {
  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => <DeactivateStaffForm staff={staff} />}
    </StaffLoader>
  );
}

/** For someone who has already left, the form corrects the end date. */
function DeactivateStaffForm({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const [deactivateStaff] = useDeactivateStaffMutation();
  const hasLeft = staff.status === 'inactive';

  function confirmDeactivation(): Promise<boolean> {
    return confirm({
      icon: 'userRemove',
      title: t('staff.deactivate.confirmTitle', { name: staff.name }),
      message: t('staff.deactivate.confirmMessage'),
      confirmLabel: t('staff.deactivate.confirm'),
      isDestructive: true,
    });
  }

  const form = useApiForm({
    schema: deactivateStaffSchema,
    initialValues: { endDate: staff.endDate ?? today },
    async onSubmit(input) {
      if (hasLeft || (await confirmDeactivation())) {
        await deactivateStaff({ ...input, staffId: staff.id }).unwrap();
        showToast(t('common.saved'));
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={hasLeft ? t('staff.deactivate.endDate') : t('staff.deactivate.title')}
      subtitle={staff.name}
      submitLabel={hasLeft ? t('common.save') : t('staff.deactivate.title')}
      submitIcon={hasLeft ? 'check' : 'userRemove'}
      submitVariant={hasLeft ? 'primary' : 'destructive'}
    >
      <Card variant="form">
        <DateField
          name="endDate"
          label={t('staff.deactivate.endDate')}
          hint={t('staff.deactivate.endDateHint')}
          minDate={staff.joinDate < today ? staff.joinDate : today}
          maxDate={today}
        />
      </Card>
      {staff.joinDate <= today && (
        <LastDaysList staffId={staff.id} staffName={staff.name} endDate={form.values.endDate} />
      )}
    </FormScreen>
  );
}
