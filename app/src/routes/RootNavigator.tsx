import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components';
import { QueryFallback } from '../components/query';
import { MembershipContext } from '../hooks/useMembership';
import type { AppParamList } from '../navigation';
import { selectAccount, selectIsSignedIn, selectUserId } from '../redux/authSlice';
import { useAppSelector } from '../redux/hooks';
import type { RootState } from '../redux/rootReducer';
import { selectMembership } from '../redux/selectMembership';
import { useGetAccountQuery } from '../services/accountApi';
import { useNavigationTheme } from '../theme';
import { AccessClosedStack } from './AccessClosedStack';
import { AppStack } from './AppStack';
import { OnboardingStack } from './OnboardingStack';
import { SignedOutStack } from './SignedOutStack';
import { useInviteLink } from './useInviteLink';
import { useNotificationTaps } from './useNotificationTaps';

/** Changes with the user, business, role and managed outlet, so no screen outlives its access. */
function selectNavigationKey(state: RootState): string {
  const membership = selectMembership(state);
  const managedOutletId = membership?.role === 'manager' ? membership.outletId : null;

  return [selectUserId(state), membership?.staffId, membership?.role, managedOutletId].join(':');
}

function SignedInNavigator(): ReactElement {
  const accountQuery = useGetAccountQuery();
  const account = useAppSelector(selectAccount);
  const membership = useAppSelector(selectMembership);

  if (!account) {
    return (
      <Screen isCentered>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  if (!membership) {
    return account.scopeStaffId ? (
      <AccessClosedStack onRetry={accountQuery.refetch} />
    ) : (
      <OnboardingStack />
    );
  }

  return (
    <MembershipContext value={membership}>
      <AppStack />
    </MembershipContext>
  );
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const navigationKey = useAppSelector(selectNavigationKey);
  const navigationRef = useNavigationContainerRef<AppParamList>();

  useInviteLink(navigationRef);
  useNotificationTaps(navigationRef);

  return (
    <NavigationContainer key={navigationKey} ref={navigationRef} theme={theme}>
      {isSignedIn ? <SignedInNavigator /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
