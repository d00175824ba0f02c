import type { Scan } from '@dinbahi/domain/attendance';
import { getDistanceM } from '@dinbahi/domain/geo';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { ActorMembership } from '../access';
import { recordAuditEntry } from '../audit/recordAuditEntries';
import { notifySupervisors } from '../notifications/notify';
import type { ScannedCheckpoint } from './checkpointStates';

export interface Relocation {
  checkpoint: ScannedCheckpoint;
  distanceM: number;
}

/** Moves `checkpoint` to the scan's position. Returns undefined if another scan moved it first. */
export async function relocateCheckpoint(
  transaction: Database,
  membership: ActorMembership,
  checkpoint: ScannedCheckpoint,
  scan: Scan,
): Promise<Relocation | undefined> {
  const { numUpdatedRows } = await transaction
    .updateTable('checkpoints')
    .set({ lat: scan.lat, lng: scan.lng, relocateUntil: null })
    .where('id', '=', checkpoint.id)
    .where('relocateUntil', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    return undefined;
  }

  const movedAt = new Date(scan.atMs);
  const distanceM = Math.round(getDistanceM(checkpoint.geofence, scan));

  await transaction
    .insertInto('replacedGeofences')
    .values({ checkpointId: checkpoint.id, ...checkpoint.geofence, replacedAt: movedAt })
    .execute();
  await recordAuditEntry(transaction, {
    businessId: membership.businessId,
    actorStaffId: membership.staffId,
    subjectStaffId: null,
    event: { action: 'checkpoint_moved', checkpointName: checkpoint.name, distanceM },
    createdAt: movedAt,
  });

  return { checkpoint, distanceM };
}

export async function announceRelocation(
  context: ServerContext,
  { businessId, staffName }: ActorMembership,
  { checkpoint, distanceM }: Relocation,
): Promise<void> {
  const { id: checkpointId, name: checkpointName, outletId } = checkpoint;
  const { outletName } = await context.db
    .selectFrom('outlets')
    .select('name as outletName')
    .where('id', '=', outletId)
    .executeTakeFirstOrThrow();

  context.realtime.publish({ topic: 'checkpoints', businessId, outletId });
  await notifySupervisors(
    context,
    { businessId, outletId },
    {
      type: 'checkpoint_moved',
      outletId,
      outletName,
      checkpointId,
      checkpointName,
      staffName,
      distanceM,
    },
  );
}
