import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../navigation';
import { selectIsFullSession } from '../../redux/authSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPendingCount } from '../../redux/queue/queueSelectors';
import { signOut } from '../../redux/session';
import { DeleteAccountRow } from './deletion/DeleteAccountRow';

export function SignOutMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const runIfConfirmed = useConfirmedAction();
  const isFullSession = useAppSelector(selectIsFullSession);
  const pendingCount = useAppSelector(selectPendingCount);

  async function signOutIfConfirmed(): Promise<void> {
    const signInHint = t(isFullSession ? 'account.signOutEmail' : 'account.signOutSharedCode');
    const unsentWarning = t('queue.signOutWarning', { count: pendingCount });

    await runIfConfirmed({
      icon: 'signOut',
      title: t('account.signOutTitle'),
      message: pendingCount > 0 ? `${unsentWarning}\n\n${signInHint}` : signInHint,
      confirmLabel: t('account.signOut'),
      isDestructive: true,
      action: () => dispatch(signOut()),
    });
  }

  return (
    <GroupedList>
      <Row icon="signOut" title={t('account.signOut')} isDestructive onPress={signOutIfConfirmed} />
      <DeleteAccountRow onPress={() => navigation.navigate('DeleteAccount')} />
    </GroupedList>
  );
}
