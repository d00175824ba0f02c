import { MINUTE_MS } from '../time';

const SELFIE_TIMEOUT_MIN = 15;
export const SELFIE_TIMEOUT_MS = SELFIE_TIMEOUT_MIN * MINUTE_MS;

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
