import type { LeaveRequest } from '@dinbahi/domain/leave';

import { getQueryData, type QueryResult } from '../components/query';
import { useListPendingLeaveInfiniteQuery } from '../services/leaveApi';
import { useMembership } from './useMembership';

interface PendingLeave {
  /** The requests of the pages that are loaded. */
  requests: LeaveRequest[];
  totalCount: number;
  query: QueryResult<unknown>;
}

/** For an owner or a manager. Without `outletId` it covers every outlet that they supervise. */
export function usePendingLeave(outletId: string | undefined): PendingLeave {
  const { businessId } = useMembership();
  const query = useListPendingLeaveInfiniteQuery({ businessId, outletId });
  const pages = getQueryData(query)?.pages ?? [];

  return {
    requests: pages.flatMap((page) => page.leaveRequests),
    totalCount: pages[0]?.totalCount ?? 0,
    query,
  };
}
