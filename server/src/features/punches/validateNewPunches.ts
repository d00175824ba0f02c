import {
  type PunchInput,
  type PunchValidation,
  type Scan,
  type SyncTiming,
  validatePunch,
} from '@dinbahi/domain/attendance';
import type { Selectable } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { ActorMembership } from '../access';
import { loadScannedCheckpoints } from './checkpointStates';
import { relocateCheckpoint, type Relocation } from './relocation';

export type PunchRow = Selectable<Tables['punches']>;

/** One person's well-formed punches from one request. */
export interface PunchBatch {
  membership: ActorMembership;
  punches: PunchInput[];
  timing: SyncTiming;
}

/** Validates punches in time order, and applies each relocation before the next punch. */
export async function validateNewPunches(
  transaction: Database,
  { membership, punches, timing }: PunchBatch,
): Promise<{ rows: PunchRow[]; relocations: Relocation[] }> {
  const checkpointIds = punches.map((punch) => punch.checkpointId);
  let checkpoints = await loadScannedCheckpoints(transaction, membership.businessId, checkpointIds);

  const rows: PunchRow[] = [];
  const relocations: Relocation[] = [];

  for (const punch of punches.toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    const scan = toScan(punch);
    const checkpoint = checkpoints.get(punch.checkpointId);
    let validation = validatePunch(scan, checkpoint, timing);

    if (checkpoint && validation.status === 'valid' && validation.relocatesCheckpoint) {
      const relocation = await relocateCheckpoint(transaction, membership, checkpoint, scan);
      checkpoints = await loadScannedCheckpoints(transaction, membership.businessId, checkpointIds);

      if (relocation) {
        relocations.push(relocation);
      } else {
        validation = validatePunch(scan, checkpoints.get(punch.checkpointId), timing);
      }
    }

    rows.push(buildPunchRow(punch, checkpoint?.id ?? null, validation, timing));
  }

  return { rows, relocations };
}

function toScan(punch: PunchInput): Scan {
  return { ...punch, atMs: Date.parse(punch.at), isMocked: punch.isMocked ?? false };
}

function buildPunchRow(
  punch: PunchInput,
  checkpointId: string | null,
  validation: PunchValidation,
  timing: SyncTiming,
): PunchRow {
  return {
    id: punch.id,
    staffId: punch.staffId,
    checkpointId,
    at: new Date(punch.at),
    lat: punch.lat,
    lng: punch.lng,
    accuracyM: punch.accuracyM,
    status: validation.status,
    reason: validation.status === 'rejected' ? validation.reason : null,
    flags: validation.status === 'valid' ? validation.flags : [],
    clockSkewMs: timing.clockSkewMs,
    deviceModel: punch.deviceModel ?? null,
    installationId: punch.installationId ?? null,
    syncedAt: new Date(timing.receivedAtMs),
  };
}
