import { SHARED_DEVICE_WINDOW_MS } from '@dinbahi/domain/attendance';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/preparedStatements';
import { createNotFoundError } from '../../http/ApiError';
import { CALENDAR_SOURCE, type CalendarSource } from '../attendance/loadStaffCalendars';
import { SCANNED_CHECKPOINT, type ScannedCheckpoint } from './checkpointStates';
import type { PunchBatch, StoredPunch } from './punchRecords';

/** Everything in the database that a batch's outcome depends on. */
export interface SyncState {
  lockVersion: number;
  calendarSource: CalendarSource;
  /** Without the ids that belong to other businesses. */
  checkpoints: ScannedCheckpoint[];
  /** The stored punches that have one of the batch's ids, whoever they belong to. */
  knownPunches: StoredPunch[];
  /** Holds the person's valid punches on every workday that the batch touches. */
  nearbyPunches: StoredPunch[];
  /** What the batch's phones scanned for other people of the business. */
  colleaguePunches: StoredPunch[];
  hasNearbyPings: boolean;
}

/** Every scan waits for this, so it is one prepared statement. No workday is as long as 3 days. */
const selectSyncState = prepareStatement(
  'select_sync_state',
  sql<SyncState>`
    with batch as (
      select * from json_to_recordset($1)
        as punch(id uuid, "checkpointId" uuid, "installationId" text, at timestamptz)
    ),
    stored as not materialized (
      select id, staff_id, at, status, installation_id, json_build_object(
        'id', id, 'staffId', staff_id, 'atMs', extract(epoch from at) * 1000,
        'reason', reason, 'flags', flags, 'installationId', installation_id
      ) as punch
      from punches
    ),
    known as (select at, punch from stored where id = any(array(select id from batch))),
    bounds as (
      select min(at) as first_at, max(at) as last_at,
        $2 * interval '1 millisecond' as device_window
      from (select at from batch union all select at from known) as instants
    )
    select
      staff.lock_version,
      ${CALENDAR_SOURCE} as calendar_source,
      to_json(array(
        select ${SCANNED_CHECKPOINT}
        from checkpoints join outlets on outlets.id = checkpoints.outlet_id
        where checkpoints.id = any(array(select "checkpointId" from batch))
          and outlets.business_id = staff.business_id
      )) as checkpoints,
      to_json(array(select punch from known)) as known_punches,
      to_json(array(
        select punch from stored
        where staff_id = staff.id and status = 'valid'
          and at between first_at - interval '3 days' and last_at + interval '3 days'
      )) as nearby_punches,
      to_json(array(
        select punch from stored
        where installation_id = any(array(select "installationId" from batch))
          and at between first_at - device_window and last_at + device_window
          and staff_id <> staff.id
          and staff.business_id = (select business_id from staff where id = stored.staff_id)
      )) as colleague_punches,
      exists (
        select from location_pings where staff_id = staff.id and at > first_at - interval '3 days'
      ) as has_nearby_pings
    from staff join businesses on businesses.id = staff.business_id, bounds
    where staff.id = $3
  `,
);

export async function loadSyncState(
  db: Database,
  { membership: { staffId }, punches }: PunchBatch,
): Promise<SyncState> {
  const punchKeys = punches.map(({ id, checkpointId, installationId, at }) => ({
    id,
    checkpointId,
    installationId,
    at: new Date(at),
  }));

  const { rows } = await selectSyncState(db, [
    JSON.stringify(punchKeys),
    SHARED_DEVICE_WINDOW_MS,
    staffId,
  ]);

  const [state] = rows;
  if (!state) {
    throw createNotFoundError('staffId', staffId);
  }
  return state;
}
