import { updateProfileSchema } from '@dinbahi/domain/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, TextField } from '../../components';
import { useEditForm } from '../../hooks/useEditForm';
import { useMembership } from '../../hooks/useMembership';
import { selectAccount } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import { useUpdateProfileMutation } from '../../services/accountApi';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, staffName } = useMembership();
  const user = useAppSelector(selectAccount)?.user;
  const [updateProfile] = useUpdateProfileMutation();

  const form = useEditForm({
    schema: updateProfileSchema,
    initialValues: { name: user?.name || staffName },
    saveInput: (input) => updateProfile(input).unwrap(),
  });

  return (
    <FormScreen
      form={form}
      title={t('account.profile')}
      subtitle={user?.email ?? undefined}
      submitLabel={t('common.save')}
    >
      <Card variant="form">
        <TextField
          name="name"
          label={t('account.yourName')}
          hint={role === 'owner' ? undefined : t('account.staffNameHint', { staffName })}
          kind="name"
          icon="user"
          autoComplete="name"
        />
      </Card>
    </FormScreen>
  );
}
