import type { ErrorCode } from '@dinbahi/domain/api';
import type { PunchKind } from '@dinbahi/domain/attendance';

import type { PunchItem } from '../../redux/queue/queueItem';
import type { ScanDay } from '../../services/buildScanDay';

/**
 * `unconfirmed`: offline validation failed, and the server has not answered.
 * `saved`: the phone has no cached data to derive the kind from.
 */
export type ScanOutcomeType = PunchKind | 'saved' | 'unconfirmed' | 'rejected';

interface ScanOutcome {
  type: ScanOutcomeType;
  reason: ErrorCode | null;
}

/** The server's answer takes precedence over what the phone derived. */
export function getScanOutcome(item: PunchItem, day: ScanDay | null): ScanOutcome {
  const { offlineRejection, receivedKind } = item.payload;

  if (item.status === 'rejected') {
    return { type: 'rejected', reason: item.reason };
  }
  if (receivedKind) {
    return { type: receivedKind, reason: null };
  }
  if (offlineRejection) {
    return { type: 'unconfirmed', reason: offlineRejection };
  }

  return { type: day?.punches.find(({ id }) => id === item.id)?.kind ?? 'saved', reason: null };
}
