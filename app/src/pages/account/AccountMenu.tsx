import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { selectIsFullSession } from '../../redux/authSlice';
import { useAppSelector } from '../../redux/hooks';

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFullSession = useAppSelector(selectIsFullSession);

  return (
    <GroupedList title={t('account.account')}>
      {isFullSession && (
        <Row
          icon="userEdit"
          title={t('account.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      {isFullSession && (
        <Row
          icon="transfer"
          title={t('account.businesses')}
          detail={t('account.businessesDetail')}
          onPress={() => navigation.navigate('Businesses')}
        />
      )}
    </GroupedList>
  );
}
