import type { PunchKind, PunchResult } from '@dinbahi/domain/attendance';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { lockStaff } from '../attendance/lockStaff';
import { refreshWorkdays } from '../attendance/refreshWorkdays';
import { applyPunchesToTrail } from '../locations/applyPunchesToTrail';
import { flagSharedDevices } from './flagSharedDevices';
import type { Relocation } from './relocation';
import { type PunchBatch, type PunchRow, validateNewPunches } from './validateNewPunches';

type StoredPunch = Pick<PunchRow, 'id' | 'staffId' | 'at' | 'reason'>;

export interface StoredBatch {
  results: PunchResult[];
  relocations: Relocation[];
  newPunchCount: number;
}

/** Stores the punches whose ids are new, and updates their workdays. Ids in `batch` are distinct. */
export async function storePunches(transaction: Database, batch: PunchBatch): Promise<StoredBatch> {
  const { membership, punches } = batch;
  await lockStaff(transaction, [membership.staffId]);

  const knownPunches = await listStoredPunches(
    transaction,
    punches.map((punch) => punch.id),
  );
  const knownIds = new Set(knownPunches.map((punch) => punch.id));

  const { rows, relocations } = await validateNewPunches(transaction, {
    ...batch,
    punches: punches.filter((punch) => !knownIds.has(punch.id)),
  });
  if (rows.length > 0) {
    const flaggedRows = await flagSharedDevices(transaction, membership, rows);
    await transaction.insertInto('punches').values(flaggedRows).execute();
  }

  // An id that belongs to another person gets no result here, so its status is not revealed.
  const ownPunches = [...knownPunches, ...rows].filter(
    ({ staffId }) => staffId === membership.staffId,
  );
  const validInstantsMs = ownPunches.filter(({ reason }) => !reason).map(({ at }) => at.getTime());
  const kindByPunchId = await refreshWorkdays(transaction, membership, validInstantsMs);

  const newValidPunches = rows.filter(({ reason }) => !reason);
  await applyPunchesToTrail(transaction, membership, newValidPunches);

  return {
    results: ownPunches.map((punch) => toPunchResult(punch, kindByPunchId)),
    relocations,
    newPunchCount: rows.length,
  };
}

function listStoredPunches(db: Database, punchIds: string[]): Promise<StoredPunch[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'staffId', 'at', 'reason'])
    .where(matchIds('id', punchIds))
    .execute();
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
