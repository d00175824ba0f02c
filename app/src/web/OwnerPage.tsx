import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../components';
import { QueryFallback } from '../components/query';
import { MembershipContext } from '../hooks/useMembership';
import { selectAccount } from '../redux/authSlice';
import { useAppSelector } from '../redux/hooks';
import { selectMembership } from '../redux/selectMembership';
import { useGetAccountQuery } from '../services/accountApi';
import { BusinessPosters } from './BusinessPosters';
import { TopBar } from './TopBar';

export function OwnerPage(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery();
  const account = useAppSelector(selectAccount);
  const selectedMembership = useAppSelector(selectMembership);

  const ownerMemberships = account?.memberships.filter(({ role }) => role === 'owner') ?? [];
  const ownerMembership =
    selectedMembership?.role === 'owner' ? selectedMembership : ownerMemberships[0];

  return (
    <Screen>
      <TopBar />
      {!account && <QueryFallback query={accountQuery} />}
      {account && !ownerMembership && (
        <EmptyState
          icon="phone"
          title={t('web.notOwner.title')}
          message={t('web.notOwner.message')}
        />
      )}
      {ownerMembership && (
        <MembershipContext value={ownerMembership}>
          <BusinessPosters ownerMemberships={ownerMemberships} />
        </MembershipContext>
      )}
    </Screen>
  );
}
