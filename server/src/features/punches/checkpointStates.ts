import type { CheckpointState } from '@dinbahi/domain/attendance';
import { sql } from 'kysely';

export interface ScannedCheckpoint extends CheckpointState {
  id: string;
  name: string;
  outletId: string;
}

/** The geofence of the enclosing query's `checkpoints` row, joined to its `outlets` row. */
export const CHECKPOINT_GEOFENCE = sql<CheckpointState['geofence']>`json_build_object(
  'lat', coalesce(checkpoints.lat, outlets.lat),
  'lng', coalesce(checkpoints.lng, outlets.lng),
  'radiusM', outlets.radius_m
)`;

/** The same row with its earlier secrets and geofences. */
export const SCANNED_CHECKPOINT = sql<ScannedCheckpoint>`json_build_object(
  'id', checkpoints.id,
  'name', checkpoints.name,
  'outletId', checkpoints.outlet_id,
  'secret', checkpoints.secret,
  'relocateUntilMs', extract(epoch from relocate_until) * 1000,
  'deactivatedAtMs', extract(epoch from deactivated_at) * 1000,
  'geofence', ${CHECKPOINT_GEOFENCE},
  'revokedSecrets', array(
    select json_build_object('secret', secret, 'revokedAtMs', extract(epoch from revoked_at) * 1000)
    from revoked_checkpoint_secrets where checkpoint_id = checkpoints.id
  ),
  'replacedGeofences', array(
    select json_build_object(
      'lat', lat, 'lng', lng, 'radiusM', radius_m,
      'replacedAtMs', extract(epoch from replaced_at) * 1000
    )
    from replaced_geofences where checkpoint_id = checkpoints.id order by replaced_at, id
  )
)`;
