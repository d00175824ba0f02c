import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row, Screen, type StatusChipProps } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import type { AppScreenProps } from '../../navigation';
import { selectAccount } from '../../redux/authSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { businessSelected } from '../../redux/preferencesSlice';

export function BusinessesScreen({ navigation }: AppScreenProps<'Businesses'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentBusinessId = useMembership().businessId;
  const memberships = useAppSelector(selectAccount)?.memberships ?? [];
  const currentChip: StatusChipProps = {
    label: t('account.currentBusiness'),
    tone: 'success',
    icon: 'check',
  };

  function openBusiness(businessId: string): void {
    if (businessId === currentBusinessId) {
      navigation.goBack();
    } else {
      dispatch(businessSelected(businessId));
    }
  }

  return (
    <Screen title={t('account.businesses')}>
      <GroupedList>
        {memberships.map(({ businessId, businessName, role }) => (
          <Row
            key={businessId}
            avatarName={businessName}
            title={businessName}
            detail={t(`staff.roles.${role}`)}
            chip={businessId === currentBusinessId ? currentChip : undefined}
            onPress={() => openBusiness(businessId)}
          />
        ))}
      </GroupedList>
      <GroupedList>
        <Row
          icon="add"
          title={t('account.addBusiness')}
          onPress={() => navigation.navigate('CreateBusiness')}
        />
        <Row
          icon="key"
          title={t('account.joinWithInvite')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </GroupedList>
    </Screen>
  );
}
