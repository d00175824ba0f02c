import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row, useConfirm } from '../../components';
import { useApiAction } from '../../hooks/useApiAction';
import { selectIsFullSession } from '../../redux/authSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signOut } from '../../redux/session';

export function SignOutMenu(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const runAction = useApiAction();
  const isFullSession = useAppSelector(selectIsFullSession);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'signOut',
      title: t('account.signOutTitle'),
      message: t(isFullSession ? 'account.signOutEmail' : 'account.signOutSharedCode'),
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
    </GroupedList>
  );
}
