import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import type { SignedOutParamList } from '../../../navigation';
import { useDeleteAccountWithCodeMutation } from '../../../services/accountApi';
import { DeletionSummary } from './DeletionSummary';
import { useConfirmDeletion } from './useConfirmDeletion';

/** For a user whose sign-in was refused because all their staff records are deactivated. */
export function DeleteAccountWithCodeScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<SignedOutParamList, 'DeleteAccountWithCode'>): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const runAction = useApiAction();
  const [deleteAccount] = useDeleteAccountWithCodeMutation();

  async function deleteIfConfirmed(): Promise<void> {
    if (!(await confirmDeletion())) {
      return;
    }

    if (await runAction(() => deleteAccount(params).unwrap(), t('accountDeletion.done'))) {
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    }
  }

  return (
    <Screen
      title={t('accountDeletion.title')}
      subtitle={params.email}
      footer={
        <Button
          label={t('accountDeletion.submit')}
          icon="delete"
          variant="destructive"
          onPress={deleteIfConfirmed}
        />
      }
    >
      <DeletionSummary />
    </Screen>
  );
}
