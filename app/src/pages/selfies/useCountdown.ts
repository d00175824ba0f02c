import { SELFIE_TIMEOUT_MS } from '@dinbahi/domain/selfies';
import { SECOND_MS } from '@dinbahi/domain/time';

import { useNow } from '../../hooks/useNow';

/** Returns the milliseconds until `expiresAt` by the server's clock, or 0 once it has passed. */
export function useCountdown(expiresAt: string, clockOffsetMs: number): number {
  const serverNowMs = useNow(SECOND_MS) + clockOffsetMs;
  const remainingMs = Date.parse(expiresAt) - serverNowMs;

  return Math.min(Math.max(remainingMs, 0), SELFIE_TIMEOUT_MS);
}
