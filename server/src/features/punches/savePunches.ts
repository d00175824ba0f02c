import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/preparedStatements';
import type { SummaryRecord } from '../attendance/dayRecordQueries';
import { buildSummaryUpsert } from '../attendance/summaryQueries';
import type { NewPunch, PunchBatch } from './punchRecords';

interface PunchChanges {
  lockVersion: number;
  /** Not empty. */
  punches: NewPunch[];
  summaries: SummaryRecord[];
}

const IS_LOCKED = sql`exists (select from locked_staff)`;

const insertPunches = prepareStatement(
  'insert_punches',
  sql`
    with locked_staff as (
      update staff set lock_version = lock_version + 1
      where id = $1 and lock_version = $2
      returning id
    ),
    saved_summaries as (${buildSummaryUpsert(sql`$3`, IS_LOCKED)})
    insert into punches (
      id, staff_id, checkpoint_id, at, lat, lng, accuracy_m,
      status, reason, flags, device_model, installation_id, clock_skew_ms, synced_at
    )
    select id, "staffId", "checkpointId", to_timestamp("atMs" / 1000), lat, lng, "accuracyM",
      case when reason is null then 'valid' else 'rejected' end, reason, flags,
      "deviceModel", "installationId", $4, $5
    from json_to_recordset($6) as punch(
      id uuid, "staffId" uuid, "checkpointId" uuid, "atMs" float8,
      lat float8, lng float8, "accuracyM" float8,
      reason text, flags text[], "deviceModel" text, "installationId" text
    )
    where ${IS_LOCKED}
  `,
);

/**
 * Takes the person's lock, inserts `punches` and saves their `summaries`, all in one statement.
 * Returns false and saves nothing if the lock has been taken since `lockVersion` was read.
 */
export async function savePunches(
  db: Database,
  { membership, timing: { clockSkewMs, receivedAtMs } }: PunchBatch,
  { lockVersion, punches, summaries }: PunchChanges,
): Promise<boolean> {
  const { numAffectedRows } = await insertPunches(db, [
    membership.staffId,
    lockVersion,
    JSON.stringify(summaries),
    clockSkewMs,
    new Date(receivedAtMs),
    JSON.stringify(punches),
  ]);

  return numAffectedRows !== 0n;
}
