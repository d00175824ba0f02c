import { useEffect, useEffectEvent } from 'react';

import { useInbox } from '../../hooks/useInbox';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useMarkBroadcastReadMutation } from '../../services/inboxApi';

/** Reports broadcasts that were opened offline, and drops selfie requests as they expire. */
export function useInboxSync(): void {
  const { staffId } = useMembership();
  const { items, unreportedIds, query } = useInbox();
  const [markBroadcastRead] = useMarkBroadcastReadMutation();
  const nowMs = useNow();
  const isUpToDate = !query.isFetching && !query.error;

  const reportOpenedBroadcasts = useEffectEvent(() => {
    unreportedIds.forEach((broadcastId) => void markBroadcastRead({ staffId, broadcastId }));
  });

  // The server decides whether a request has expired, because the phone's clock can be wrong.
  const refetchIfExpired = useEffectEvent((timeMs: number) => {
    const requests = items.filter((item) => item.kind === 'selfie_request');
    if (requests.some(({ expiresAt }) => Date.parse(expiresAt) <= timeMs)) {
      query.refetch();
    }
  });

  useEffect(() => {
    if (isUpToDate) {
      reportOpenedBroadcasts();
    }
  }, [isUpToDate]);

  useEffect(() => refetchIfExpired(nowMs), [nowMs]);
}
