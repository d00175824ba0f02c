import type { SignInRequest } from '@dinbahi/domain/auth';

import { useListSignInRequestsQuery } from '../services/signInCodesApi';
import { useMembership } from './useMembership';

/** Returns the staff who wait for a sign-in code. Only an owner sends codes, so others get none. */
export function useSignInRequests(): SignInRequest[] {
  const { businessId, role } = useMembership();
  const { currentData } = useListSignInRequestsQuery(businessId, { skip: role !== 'owner' });

  return currentData?.signInRequests ?? [];
}
