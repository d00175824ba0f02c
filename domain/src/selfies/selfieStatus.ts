import { MINUTE_MS } from '../time';

export const SELFIE_TIMEOUT_MS = 15 * MINUTE_MS;

export type SelfieStatus = 'pending' | 'done' | 'expired';

/** Only the time of arrival counts, so a photo that is uploaded late leaves its request expired. */
export function getSelfieStatus(
  { expiresAt, receivedAt }: { expiresAt: Date; receivedAt: Date | null },
  now: Date,
): SelfieStatus {
  if (receivedAt) {
    return receivedAt < expiresAt ? 'done' : 'expired';
  }

  return now < expiresAt ? 'pending' : 'expired';
}
