import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { selectIsFullSession } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';

export function AccountMenu(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFullSession = useAppSelector(selectIsFullSession);
  if (!isFullSession) return null;

  return (
    <GroupedList title={t('account.account')}>
      <Row
        icon="userEdit"
        title={t('account.profile')}
        onPress={() => navigation.navigate('Profile')}
      />
      <Row
        icon="transfer"
        title={t('account.businesses')}
        detail={t('account.businessesDetail')}
        onPress={() => navigation.navigate('Businesses')}
      />
    </GroupedList>
  );
}
