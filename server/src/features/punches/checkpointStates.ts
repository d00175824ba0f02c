import type { CheckpointState } from '@dinbahi/domain/attendance';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';

/** The geofence of the enclosing query's `checkpoints` row, joined to its `outlets` row. */
export const CHECKPOINT_GEOFENCE = sql<CheckpointState['geofence']>`json_build_object(
  'lat', coalesce(checkpoints.lat, outlets.lat),
  'lng', coalesce(checkpoints.lng, outlets.lng),
  'radiusM', outlets.radius_m
)`;

const REVOKED_SECRETS = sql<CheckpointState['revokedSecrets']>`to_json(array(
  select json_build_object('secret', secret, 'revokedAtMs', ${toEpochMs('revokedAt')})
  from revoked_checkpoint_secrets where checkpoint_id = checkpoints.id
))`;

const REPLACED_GEOFENCES = sql<CheckpointState['replacedGeofences']>`to_json(array(
  select json_build_object(
    'lat', lat, 'lng', lng, 'radiusM', radius_m, 'replacedAtMs', ${toEpochMs('replacedAt')}
  )
  from replaced_geofences where checkpoint_id = checkpoints.id order by replaced_at, id
))`;

export interface ScannedCheckpoint extends CheckpointState {
  id: string;
  name: string;
  outletId: string;
}

/** Returns the checkpoints by id. Ids of other businesses are left out. */
export async function loadScannedCheckpoints(
  db: Database,
  businessId: string,
  checkpointIds: string[],
): Promise<Map<string, ScannedCheckpoint>> {
  const checkpoints = await db
    .selectFrom('checkpoints')
    .innerJoin('outlets', 'outlets.id', 'checkpoints.outletId')
    .select([
      'checkpoints.id',
      'checkpoints.name',
      'outletId',
      'secret',
      toEpochMs<number | null>('relocateUntil').as('relocateUntilMs'),
      toEpochMs<number | null>('deactivatedAt').as('deactivatedAtMs'),
      CHECKPOINT_GEOFENCE.as('geofence'),
      REVOKED_SECRETS.as('revokedSecrets'),
      REPLACED_GEOFENCES.as('replacedGeofences'),
    ])
    .where(matchIds('checkpoints.id', checkpointIds))
    .where('businessId', '=', businessId)
    .execute();

  return new Map(checkpoints.map((checkpoint) => [checkpoint.id, checkpoint]));
}
