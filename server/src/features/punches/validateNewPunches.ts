import {
  type PunchInput,
  type PunchValidation,
  type Scan,
  SHARED_DEVICE_WINDOW_MS,
  validatePunch,
} from '@dinbahi/domain/attendance';

import type { Database } from '../../db/database';
import type { ScannedCheckpoint } from './checkpointStates';
import { loadSyncState, type SyncState } from './loadSyncState';
import type { NewPunch, PunchBatch, StoredPunch } from './punchRecords';
import { relocateCheckpoint, type Relocation } from './relocation';

/** Validates the unknown punches in time order, and applies each relocation before the next punch. */
export async function validateNewPunches(
  transaction: Database,
  batch: PunchBatch,
  initialState: SyncState,
): Promise<{ newPunches: NewPunch[]; relocations: Relocation[] }> {
  const { membership, timing } = batch;
  const knownIds = new Set(initialState.knownPunches.map(({ id }) => id));
  const scans = batch.punches.filter(({ id }) => !knownIds.has(id)).map(toScan);

  let state = initialState;
  const newPunches: NewPunch[] = [];
  const relocations: Relocation[] = [];

  for (const scan of scans.sort((a, b) => a.atMs - b.atMs)) {
    const checkpoint = findCheckpoint(state, scan);
    let validation = validatePunch(scan, checkpoint, timing);

    if (checkpoint && validation.status === 'valid' && validation.relocatesCheckpoint) {
      const relocation = await relocateCheckpoint(transaction, membership, checkpoint, scan);
      state = await loadSyncState(transaction, batch);

      if (relocation) {
        relocations.push(relocation);
      } else {
        validation = validatePunch(scan, findCheckpoint(state, scan), timing);
      }
    }

    const punch = buildNewPunch(scan, checkpoint?.id ?? null, validation);
    newPunches.push(flagSharedDevice(punch, state.colleaguePunches));
  }

  return { newPunches, relocations };
}

function toScan(punch: PunchInput): PunchInput & Scan {
  return { ...punch, atMs: Date.parse(punch.at), isMocked: punch.isMocked ?? false };
}

function findCheckpoint(
  state: SyncState,
  { checkpointId }: PunchInput,
): ScannedCheckpoint | undefined {
  return state.checkpoints.find(({ id }) => id === checkpointId);
}

function buildNewPunch(
  scan: PunchInput & Scan,
  checkpointId: string | null,
  validation: PunchValidation,
): NewPunch {
  return {
    id: scan.id,
    staffId: scan.staffId,
    checkpointId,
    atMs: scan.atMs,
    lat: scan.lat,
    lng: scan.lng,
    accuracyM: scan.accuracyM,
    reason: validation.status === 'rejected' ? validation.reason : null,
    flags: validation.status === 'valid' ? validation.flags : [],
    deviceModel: scan.deviceModel ?? null,
    installationId: scan.installationId ?? null,
  };
}

/** Flags a valid punch whose phone also scanned for a colleague at about the same time. */
function flagSharedDevice(punch: NewPunch, colleaguePunches: StoredPunch[]): NewPunch {
  const isShared = colleaguePunches.some(
    ({ installationId, atMs }) =>
      installationId === punch.installationId &&
      Math.abs(atMs - punch.atMs) <= SHARED_DEVICE_WINDOW_MS,
  );

  return isShared && !punch.reason ? { ...punch, flags: [...punch.flags, 'shared_device'] } : punch;
}
