import { acceptInviteSchema } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import type { AppScreenProps } from '../../navigation';
import { useAcceptInviteMutation } from '../../services/onboardingApi';
import { useAddMembership } from './useAddMembership';

function InviteForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const [acceptInvite] = useAcceptInviteMutation();
  const addMembership = useAddMembership();

  const form = useApiForm({
    schema: acceptInviteSchema,
    initialValues: { inviteCode: initialCode },
    onSubmit: (input) => addMembership(async () => (await acceptInvite(input).unwrap()).businessId),
  });

  return (
    <FormScreen
      form={form}
      title={t('onboarding.joinWorkplace')}
      submitLabel={t('onboarding.join')}
    >
      <Card variant="form">
        <TextField
          name="inviteCode"
          label={t('onboarding.inviteCode')}
          hint={t('onboarding.inviteCodeHint')}
          icon="key"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </FormScreen>
  );
}

export function AcceptInviteScreen({ route }: AppScreenProps<'AcceptInvite'>): ReactElement {
  const inviteCode = route.params?.inviteCode ?? '';

  // The key refills the form when an invite link is opened while it is on screen.
  return <InviteForm key={inviteCode} initialCode={inviteCode} />;
}
