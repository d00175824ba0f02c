import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOpenPrivacyPolicy } from '../../hooks/useOpenPrivacyPolicy';
import { selectIsFullSession } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';
import { useRevokeOtherSessionsMutation } from '../../services/accountApi';

export function PrivacyMenu(): ReactElement {
  const { t } = useTranslation();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const runIfConfirmed = useConfirmedAction();
  const isFullSession = useAppSelector(selectIsFullSession);
  const [revokeOtherSessions] = useRevokeOtherSessionsMutation();

  async function signOutOthersIfConfirmed(): Promise<void> {
    await runIfConfirmed({
      icon: 'phone',
      title: t('account.signOutOthers.confirmTitle'),
      message: t(`account.signOutOthers.${isFullSession ? 'emailMessage' : 'sharedCodeMessage'}`),
      confirmLabel: t('account.signOutOthers.confirm'),
      isDestructive: true,
      action: () => revokeOtherSessions().unwrap(),
      successMessage: t('account.signOutOthers.done'),
    });
  }

  return (
    <GroupedList title={t('account.privacy')}>
      <Row icon="shield" title={t('account.privacyPolicy')} onPress={openPrivacyPolicy} />
      <Row
        icon="phone"
        title={t('account.signOutOthers.title')}
        detail={t('account.signOutOthers.detail')}
        onPress={signOutOthersIfConfirmed}
      />
    </GroupedList>
  );
}
