import { updateBusinessSchema } from '@dinbahi/domain/businesses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, GroupedList, IntegerField, Row, TextField } from '../../components';
import { useEditForm } from '../../hooks/useEditForm';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import {
  useGetBusinessSettingsQuery,
  useUpdateBusinessMutation,
} from '../../services/businessesApi';
import { ExportRecordsMenu } from './ExportRecordsMenu';

export function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const owner = useMembership();
  const { businessId, businessName, payCycleDay, timeZone } = owner;
  const { currentData: settings } = useGetBusinessSettingsQuery(businessId);
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useEditForm({
    schema: updateBusinessSchema.required(),
    initialValues: { name: businessName, payCycleDay },
    saveInput: (input) => updateBusiness({ businessId, ...input }).unwrap(),
  });

  return (
    <FormScreen form={form} title={t('business.title')} submitLabel={t('common.save')}>
      <Card variant="form">
        <TextField name="name" label={t('onboarding.businessName')} kind="name" icon="business" />
        {!settings?.isPayCycleDayLocked && (
          <IntegerField
            name="payCycleDay"
            label={t('onboarding.payCycleDay')}
            hint={`${t('onboarding.payCycleDayHint')} ${t('business.payCycleDayUnlocked')}`}
            icon="calendar"
          />
        )}
      </Card>
      <GroupedList>
        {settings?.isPayCycleDayLocked && (
          <Row
            icon="lock"
            tone="info"
            title={t('onboarding.payCycleDay')}
            detail={t('business.payCycleDayLocked')}
            value={String(payCycleDay)}
          />
        )}
        <Row icon="clock" tone="info" title={t('business.timeZone')} detail={timeZone} />
      </GroupedList>
      <ExportRecordsMenu owner={owner} />
      <GroupedList>
        <Row
          icon="delete"
          title={t('business.deletion.action')}
          isDestructive
          onPress={() => navigation.navigate('DeleteBusiness')}
        />
      </GroupedList>
    </FormScreen>
  );
}
