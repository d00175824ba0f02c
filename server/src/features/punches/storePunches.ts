import { isInRelocationWindow, type PunchKind, type PunchResult } from '@dinbahi/domain/attendance';

import type { Database } from '../../db/database';
import { lockStaff } from '../attendance/lockStaff';
import { applyPunchesToTrail } from '../locations/applyPunchesToTrail';
import { deriveBatchWorkdays } from './deriveBatchWorkdays';
import { loadSyncState, type SyncState } from './loadSyncState';
import type { PunchBatch, StoredPunch } from './punchRecords';
import type { Relocation } from './relocation';
import { savePunches } from './savePunches';
import { validateNewPunches } from './validateNewPunches';

interface StoredBatch {
  results: PunchResult[];
  relocations: Relocation[];
  newPunchCount: number;
}

/** Stores the punches whose ids are new, and updates their workdays. */
export async function storePunches(db: Database, batch: PunchBatch): Promise<StoredBatch> {
  // Most scans write one statement, which is a transaction by itself and takes the lock.
  const state = await loadSyncState(db, batch);
  if (!hasTrail(batch, state) && !mayRelocate(batch, state)) {
    const attempt = await applyBatch(db, batch, state);
    if (attempt.isSaved) {
      return attempt;
    }
  }

  return db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [batch.membership.staffId]);

    return applyBatch(transaction, batch, await loadSyncState(transaction, batch));
  });
}

/** A person who is no longer field staff can still have pings. */
function hasTrail({ membership }: PunchBatch, state: SyncState): boolean {
  return membership.isField || state.hasNearbyPings;
}

function mayRelocate({ timing }: PunchBatch, { checkpoints }: SyncState): boolean {
  return checkpoints.some(({ relocateUntilMs }) =>
    isInRelocationWindow(timing.receivedAtMs, relocateUntilMs),
  );
}

/** `isSaved` is false if `state` was out of date, which cannot happen under `lockStaff`. */
async function applyBatch(
  db: Database,
  batch: PunchBatch,
  state: SyncState,
): Promise<StoredBatch & { isSaved: boolean }> {
  const { membership } = batch;
  const { calendarSource, lockVersion, nearbyPunches } = state;

  const { newPunches, relocations } = await validateNewPunches(db, batch, state);
  const newValidPunches = newPunches.filter(({ reason }) => !reason);
  const validPunches = [...nearbyPunches, ...newValidPunches];

  // An id that belongs to another person gets no result here, so its status is not revealed.
  const ownPunches = [...state.knownPunches, ...newPunches].filter(
    ({ staffId }) => staffId === membership.staffId,
  );
  const { summaries, kindByPunchId } = deriveBatchWorkdays(
    calendarSource,
    validPunches,
    ownPunches.filter(({ reason }) => !reason).map(({ atMs }) => atMs),
  );

  const isSaved =
    newPunches.length === 0 ||
    (await savePunches(db, batch, { lockVersion, punches: newPunches, summaries }));
  if (hasTrail(batch, state)) {
    await applyPunchesToTrail(db, membership, {
      calendarSource,
      validPunches,
      newValidPunches,
    });
  }

  return {
    isSaved,
    results: ownPunches.map((punch) => toPunchResult(punch, kindByPunchId)),
    relocations,
    newPunchCount: newPunches.length,
  };
}

function toPunchResult(
  { id, reason }: StoredPunch,
  kindByPunchId: Map<string, PunchKind>,
): PunchResult {
  if (reason) {
    return { id, status: 'rejected', reason };
  }

  const kind = kindByPunchId.get(id);
  if (!kind) {
    throw new Error(`No workday contains the valid punch id=${id}`);
  }

  return { id, status: 'valid', kind };
}
