import {
  getDefaultEffectiveFrom,
  setPayTermsSchema,
  type StaffDetail,
} from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FormScreen } from '../../../components';
import { useEditForm } from '../../../hooks/useEditForm';
import { useToday } from '../../../hooks/useToday';
import type { AppScreenProps } from '../../../navigation';
import { useSetPayTermsMutation } from '../../../services/staffApi';
import { StaffLoader } from '../StaffLoader';
import { describePayTerms } from './describePayTerms';
import { HistoryList } from './HistoryList';
import { PayFields } from './PayFields';

export function StaffPayScreen({ route }: AppScreenProps<'StaffPay'>): ReactElement {
  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff) => <StaffPayForm staff={staff} />}
    </StaffLoader>
  );
}

function StaffPayForm({ staff }: { staff: StaffDetail }): ReactElement {
  const { t } = useTranslation();
  const effectiveFrom = getDefaultEffectiveFrom(staff.joinDate, useToday());
  const [setPayTerms] = useSetPayTermsMutation();
  const { payType, ratePaise, otRatePerHourPaise } = staff;

  const form = useEditForm({
    schema: setPayTermsSchema,
    initialValues: { payType, ratePaise, otRatePerHourPaise, effectiveFrom },
    saveInput: (input) => setPayTerms({ ...input, staffId: staff.id }).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.pay.title')}
      subtitle={staff.name}
      submitLabel={t('common.save')}
    >
      <Card variant="form">
        <PayFields payType={form.values.payType} />
        <DateField
          name="effectiveFrom"
          label={t('staff.effectiveFrom')}
          hint={t('staff.pay.effectiveFromHint')}
          minDate={staff.joinDate}
        />
      </Card>
      <HistoryList
        title={t('staff.pay.history')}
        icon="wallet"
        entries={staff.payHistory}
        describeEntry={(terms) => describePayTerms(t, terms)}
        onSelect={(terms) => form.setValues(terms)}
      />
    </FormScreen>
  );
}
