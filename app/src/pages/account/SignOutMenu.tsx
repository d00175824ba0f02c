import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row, useConfirm } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { useAppNavigation } from '../../navigation';
import { selectIsFullSession } from '../../redux/authSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPendingCount } from '../../redux/queue/queueSelectors';
import { signOut } from '../../redux/session';
import { DeleteAccountRow } from './deletion/DeleteAccountRow';

export function SignOutMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const runAction = useApiAction();
  const isFullSession = useAppSelector(selectIsFullSession);
  const pendingCount = useAppSelector(selectPendingCount);

  async function confirmSignOut(): Promise<void> {
    const signInHint = t(isFullSession ? 'account.signOutEmail' : 'account.signOutSharedCode');
    const unsentWarning = t('queue.signOutWarning', { count: pendingCount });

    const isConfirmed = await confirm({
      icon: 'signOut',
      title: t('account.signOutTitle'),
      message: pendingCount > 0 ? `${unsentWarning}\n\n${signInHint}` : signInHint,
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await runAction(() => dispatch(signOut()));
    }
  }

  return (
    <GroupedList>
      <Row icon="signOut" title={t('account.signOut')} isDestructive onPress={confirmSignOut} />
      <DeleteAccountRow onPress={() => navigation.navigate('DeleteAccount')} />
    </GroupedList>
  );
}
