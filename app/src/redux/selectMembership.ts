import type { Membership } from '@dinbahi/domain/auth';

import type { RootState } from './rootReducer';

/** Returns the user's record in the selected business, else their first record, else null. */
export function selectMembership({ auth, preferences }: RootState): Membership | null {
  const memberships = auth.account?.memberships ?? [];

  return (
    memberships.find(({ businessId }) => businessId === preferences.selectedBusinessId) ??
    memberships[0] ??
    null
  );
}
