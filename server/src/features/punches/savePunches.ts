import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { PREPARE } from '../../db/preparedStatements';
import type { SummaryRecord } from '../attendance/dayRecordQueries';
import { buildSummaryUpsert } from '../attendance/summaryQueries';
import type { NewPunch, PunchBatch } from './punchRecords';

interface PunchChanges {
  lockVersion: number;
  /** Not empty. */
  punches: NewPunch[];
  summaries: SummaryRecord[];
}

/**
 * Takes the person's lock, inserts `punches` and saves their `summaries`, all in one statement.
 * Returns false and saves nothing if the lock has been taken since `lockVersion` was read.
 */
export async function savePunches(
  db: Database,
  { membership, timing: { clockSkewMs, receivedAtMs } }: PunchBatch,
  { lockVersion, punches, summaries }: PunchChanges,
): Promise<boolean> {
  const isLocked = sql`exists (select from locked_staff)`;

  const { numAffectedRows } = await sql`
    with locked_staff as (
      update staff set lock_version = lock_version + 1
      where id = ${membership.staffId} and lock_version = ${lockVersion}
      returning id
    ),
    saved_summaries as (${buildSummaryUpsert(summaries, isLocked)})
    insert into punches (
      id, staff_id, checkpoint_id, at, lat, lng, accuracy_m,
      status, reason, flags, device_model, installation_id, clock_skew_ms, synced_at
    )
    select id, "staffId", "checkpointId", to_timestamp("atMs" / 1000), lat, lng, "accuracyM",
      case when reason is null then 'valid' else 'rejected' end, reason, flags,
      "deviceModel", "installationId", ${clockSkewMs}, ${new Date(receivedAtMs)}
    from json_to_recordset(${JSON.stringify(punches)}) as punch(
      id uuid, "staffId" uuid, "checkpointId" uuid, "atMs" float8,
      lat float8, lng float8, "accuracyM" float8,
      reason text, flags text[], "deviceModel" text, "installationId" text
    )
    where ${isLocked}
    ${PREPARE}
  `.execute(db);

  return numAffectedRows !== 0n;
}
