import {
  getDefaultEffectiveFrom,
  transferStaffSchema,
  type StaffDetail,
} from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, DateField, FormScreen } from '../../../components';
import { useEditForm } from '../../../hooks/useEditForm';
import { useToday } from '../../../hooks/useToday';
import type { AppScreenProps } from '../../../navigation';
import { useTransferStaffMutation } from '../../../services/staffApi';
import { StaffLoader } from '../StaffLoader';
import { HistoryList } from './HistoryList';
import { OutletField } from './OutletField';

export function TransferStaffScreen({ route }: AppScreenProps<'TransferStaff'>): ReactElement {
  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => <TransferStaffForm staff={staff} />}
    </StaffLoader>
  );
}

function TransferStaffForm({ staff }: { staff: StaffDetail }): ReactElement {
  const { t } = useTranslation();
  const effectiveFrom = getDefaultEffectiveFrom(staff.joinDate, useToday());
  const [transferStaff] = useTransferStaffMutation();

  const form = useEditForm({
    schema: transferStaffSchema,
    initialValues: { outletId: '', effectiveFrom },
    saveInput: (input) => transferStaff({ ...input, staffId: staff.id }).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.transfer.submit')}
      subtitle={`${staff.name} · ${staff.outletName}`}
      submitLabel={t('staff.transfer.submit')}
      submitIcon="transfer"
    >
      <Card variant="form">
        <OutletField label={t('staff.transfer.newOutlet')} />
        <DateField
          name="effectiveFrom"
          label={t('staff.effectiveFrom')}
          hint={t('staff.schedule.effectiveFromHint')}
          minDate={staff.joinDate}
        />
      </Card>
      {staff.role === 'manager' && (
        <Banner
          tone="info"
          icon="shield"
          message={t('staff.transfer.managerNote', { name: staff.name })}
        />
      )}
      <HistoryList
        title={t('staff.transfer.history')}
        icon="outlet"
        entries={staff.assignments}
        describeEntry={({ outletName }) => outletName}
      />
    </FormScreen>
  );
}
