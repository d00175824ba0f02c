import { idSchema } from '@dinbahi/domain/api';
import { createStaffSchema, type PayType } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useNewId } from '../../../hooks/useNewId';
import { useSelectedOutlet } from '../../../hooks/useSelectedOutlet';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation, type AppScreenProps } from '../../../navigation';
import { useCreateStaffMutation } from '../../../services/staffApi';
import { NoOutletScreen } from '../../outlets/NoOutletScreen';
import { ContactFields } from './ContactFields';
import { JobFields } from './JobFields';
import { NameField } from './NameField';
import { OutletField } from './OutletField';
import { PayFields } from './PayFields';

const DEFAULT_PAY_TYPE: PayType = 'monthly';

const formSchema = createStaffSchema.extend({ outletId: idSchema });

export function AddStaffScreen({ route }: AppScreenProps<'AddStaff'>): ReactElement {
  const { t } = useTranslation();
  const { outlet, outlets, query } = useSelectedOutlet();

  return outlet ? (
    <AddStaffForm
      outletId={route.params?.outletId ?? outlet.id}
      hasOutletChoice={outlets.length > 1}
    />
  ) : (
    <NoOutletScreen title={t('staff.form.add')} query={query} />
  );
}

interface AddStaffFormProps {
  outletId: string;
  hasOutletChoice: boolean;
}

function AddStaffForm({ outletId, hasOutletChoice }: AddStaffFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const joinDate = useToday();
  const [createStaff] = useCreateStaffMutation();
  const staffId = useNewId();

  const form = useApiForm({
    schema: formSchema,
    initialValues: {
      name: '',
      phone: '',
      email: '',
      payType: DEFAULT_PAY_TYPE,
      ratePaise: undefined,
      otRatePerHourPaise: undefined,
      outletId,
      joinDate,
      isField: false,
    },
    async onSubmit(input) {
      await createStaff({ ...input, id: staffId }).unwrap();
      navigation.replace('StaffInvite', { staffId });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.form.add')}
      submitLabel={t('common.save')}
      submitIcon="userAdd"
    >
      <Card variant="form">
        <NameField />
        <ContactFields phoneHint={t('staff.form.phoneHint')} />
      </Card>
      <Card variant="form">
        <PayFields payType={form.values.payType} />
      </Card>
      <Card variant="form">
        {hasOutletChoice && <OutletField label={t('outlets.outlet')} />}
        <JobFields />
      </Card>
    </FormScreen>
  );
}
