import { createBusinessSchema } from '@dinbahi/domain/businesses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, IntegerField, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useNewId } from '../../hooks/useNewId';
import { selectAccount } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import { useCreateBusinessMutation } from '../../services/onboardingApi';
import { useAddMembership } from './useAddMembership';

export function CreateBusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useNewId();
  const userName = useAppSelector(selectAccount)?.user.name ?? '';
  const [createBusiness] = useCreateBusinessMutation();
  const addMembership = useAddMembership();

  const form = useApiForm({
    schema: createBusinessSchema,
    initialValues: { id, name: '', ownerName: userName, payCycleDay: 1 },
    onSubmit: (input) => addMembership(async () => (await createBusiness(input).unwrap()).id),
  });

  return (
    <FormScreen
      form={form}
      title={t('onboarding.yourBusiness')}
      subtitle={t('onboarding.yourBusinessDetail')}
      submitLabel={t('onboarding.createBusiness')}
    >
      <Card variant="form">
        <TextField name="name" label={t('onboarding.businessName')} kind="name" icon="business" />
        <TextField
          name="ownerName"
          label={t('account.yourName')}
          kind="name"
          icon="user"
          autoComplete="name"
        />
        <IntegerField
          name="payCycleDay"
          label={t('onboarding.payCycleDay')}
          hint={t('onboarding.payCycleDayHint')}
          icon="calendar"
        />
      </Card>
    </FormScreen>
  );
}
