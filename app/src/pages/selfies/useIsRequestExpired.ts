import type { SelfieRequest } from '@dinbahi/domain/selfies';
import { MINUTE_MS, SECOND_MS } from '@dinbahi/domain/time';
import { skipToken } from '@reduxjs/toolkit/query';

import { getQueryData } from '../../components/query';
import { useNow } from '../../hooks/useNow';
import { useGetSelfieRequestQuery } from '../../services/selfiesApi';

/** No live event announces an expiry, so it is timed here, by the server's clock. */
export function useIsRequestExpired(
  pendingRequest: Pick<SelfieRequest, 'id' | 'expiresAt'> | undefined,
): boolean {
  const query = useGetSelfieRequestQuery(pendingRequest?.id ?? skipToken);
  const clockOffsetMs = getQueryData(query)?.clockOffsetMs ?? 0;
  const serverNowMs = useNow(pendingRequest ? SECOND_MS : MINUTE_MS) + clockOffsetMs;

  return pendingRequest !== undefined && Date.parse(pendingRequest.expiresAt) <= serverNowMs;
}
