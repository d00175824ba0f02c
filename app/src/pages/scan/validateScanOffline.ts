import {
  validatePunch,
  type CachedCheckpoint,
  type PunchRejectionReason,
  type Scan,
} from '@dinbahi/domain/attendance';
import { SHA256 } from 'crypto-es';

/** Applies the server's rules to a cached checkpoint, comparing hashes in place of secrets. */
export function validateScanOffline(
  scan: Scan,
  checkpoint: CachedCheckpoint | undefined,
): PunchRejectionReason | null {
  const validation = validatePunch(
    { ...scan, secret: SHA256(scan.secret).toString() },
    checkpoint && {
      secret: checkpoint.secretHash,
      geofence: checkpoint.geofence,
      relocateUntilMs: checkpoint.relocateUntil ? Date.parse(checkpoint.relocateUntil) : null,
      revokedSecrets: [],
      replacedGeofences: [],
      deactivatedAtMs: null,
    },
    { receivedAtMs: scan.atMs, clockSkewMs: 0 },
  );

  return validation.status === 'rejected' ? validation.reason : null;
}
