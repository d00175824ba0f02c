import type { MeasuredPosition } from '../geo';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { PunchRejectionReason } from './errorCodes';
import { type Geofence, isInRelocationWindow, isInsideGeofence } from './geofence';

const MAX_PUNCH_AGE_MS = 48 * HOUR_MS;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Scans for two people from one phone within this time are flagged `shared_device`. */
export const SHARED_DEVICE_WINDOW_MS = 12 * HOUR_MS;

export type PunchFlag = 'clock_skew' | 'revoked_checkpoint_secret' | 'shared_device';

export interface Scan extends MeasuredPosition {
  atMs: number;
  secret: string;
  isMocked: boolean;
}

export interface CheckpointState {
  secret: string;
  revokedSecrets: readonly { secret: string; revokedAtMs: number }[];
  geofence: Geofence;
  /** Oldest first. */
  replacedGeofences: readonly (Geofence & { replacedAtMs: number })[];
  relocateUntilMs: number | null;
  deactivatedAtMs: number | null;
}

export interface SyncTiming {
  receivedAtMs: number;
  /** The phone's clock minus the server's. */
  clockSkewMs: number;
}

export type PunchValidation =
  | { status: 'valid'; flags: PunchFlag[]; relocatesCheckpoint: boolean }
  | { status: 'rejected'; reason: PunchRejectionReason };

/**
 * Validates a scan against the secret and geofence that were in force at `scan.atMs`.
 * `checkpoint` is undefined if the person's business has no checkpoint with the scanned id.
 */
export function validatePunch(
  scan: Scan,
  checkpoint: CheckpointState | undefined,
  { receivedAtMs, clockSkewMs }: SyncTiming,
): PunchValidation {
  if (receivedAtMs - scan.atMs > MAX_PUNCH_AGE_MS) {
    return { status: 'rejected', reason: 'timestamp_expired' };
  }
  if (scan.atMs - receivedAtMs > MAX_CLOCK_SKEW_MS) {
    return { status: 'rejected', reason: 'timestamp_in_future' };
  }
  if (!checkpoint) {
    return { status: 'rejected', reason: 'unknown_checkpoint' };
  }
  if (checkpoint.deactivatedAtMs !== null && scan.atMs >= checkpoint.deactivatedAtMs) {
    return { status: 'rejected', reason: 'inactive_checkpoint' };
  }
  if (!isSecretInForce(scan, checkpoint)) {
    return { status: 'rejected', reason: 'invalid_checkpoint_secret' };
  }
  if (scan.isMocked) {
    return { status: 'rejected', reason: 'mock_location' };
  }

  const relocatesCheckpoint =
    isInRelocationWindow(scan.atMs, checkpoint.relocateUntilMs) &&
    isInRelocationWindow(receivedAtMs, checkpoint.relocateUntilMs);
  if (!relocatesCheckpoint && !isInsideGeofence(scan, getGeofenceInForce(scan, checkpoint))) {
    return { status: 'rejected', reason: 'moved' };
  }

  const flags: PunchFlag[] = [];
  if (isClockSkewed(clockSkewMs)) {
    flags.push('clock_skew');
  }
  if (scan.secret !== checkpoint.secret) {
    flags.push('revoked_checkpoint_secret');
  }

  return { status: 'valid', flags, relocatesCheckpoint };
}

/** Returns when a punch was taken by the server's clock, if the phone's clock was wrong. */
export function removeClockSkew({
  atMs,
  clockSkewMs,
}: {
  atMs: number;
  clockSkewMs: number;
}): number {
  return isClockSkewed(clockSkewMs) ? atMs - clockSkewMs : atMs;
}

function isClockSkewed(clockSkewMs: number): boolean {
  return Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS;
}

function isSecretInForce(scan: Scan, checkpoint: CheckpointState): boolean {
  return (
    scan.secret === checkpoint.secret ||
    checkpoint.revokedSecrets.some(
      ({ secret, revokedAtMs }) => scan.secret === secret && scan.atMs < revokedAtMs,
    )
  );
}

function getGeofenceInForce(scan: Scan, checkpoint: CheckpointState): Geofence {
  return (
    checkpoint.replacedGeofences.find(({ replacedAtMs }) => scan.atMs < replacedAtMs) ??
    checkpoint.geofence
  );
}
