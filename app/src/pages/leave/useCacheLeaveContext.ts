import { useMembership } from '../../hooks/useMembership';
import { useGetLeaveContextQuery } from '../../services/leaveApi';

/** Fetches the user's leave context at launch, so that their first request can be made offline. */
export function useCacheLeaveContext(): void {
  const { staffId, role } = useMembership();

  useGetLeaveContextQuery(staffId, { skip: role === 'owner', refetchOnFocus: false });
}
