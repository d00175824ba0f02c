import type { PunchKind, PunchResult } from '@dinbahi/domain/attendance';

import type { Database } from '../../db/database';
import { lockStaff } from '../attendance/lockStaff';
import { applyPunchesToTrail } from '../locations/applyPunchesToTrail';
import { deriveBatchWorkdays } from './deriveBatchWorkdays';
import { loadSyncState } from './loadSyncState';
import type { PunchBatch, StoredPunch } from './punchRecords';
import type { Relocation } from './relocation';
import { savePunches } from './savePunches';
import { validateNewPunches } from './validateNewPunches';

export interface StoredBatch {
  results: PunchResult[];
  relocations: Relocation[];
  newPunchCount: number;
}

/** Stores the punches whose ids are new, and updates their workdays. */
export async function storePunches(transaction: Database, batch: PunchBatch): Promise<StoredBatch> {
  const { membership, timing } = batch;
  await lockStaff(transaction, [membership.staffId]);

  const state = await loadSyncState(transaction, batch);
  const { newPunches, relocations } = await validateNewPunches(transaction, batch, state);
  const newValidPunches = newPunches.filter(({ reason }) => !reason);
  const { calendarSource, nearbyPunches } = state;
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

  if (newPunches.length > 0) {
    await savePunches(transaction, newPunches, summaries, timing);
  }
  // A person who is no longer field staff can still have pings.
  if (membership.isField || state.hasNearbyPings) {
    await applyPunchesToTrail(transaction, membership, {
      calendarSource,
      validPunches,
      newValidPunches,
    });
  }

  return {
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
