import type { SyncTiming } from '@dinbahi/domain/attendance';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { PREPARE } from '../../db/preparedStatements';
import type { SummaryRecord } from '../attendance/dayRecordQueries';
import { buildSummaryUpsert } from '../attendance/summaryQueries';
import type { NewPunch } from './punchRecords';

/** Inserts `punches` and saves their workdays' `summaries`, in one prepared statement. */
export async function savePunches(
  db: Database,
  punches: NewPunch[],
  summaries: SummaryRecord[],
  { clockSkewMs, receivedAtMs }: SyncTiming,
): Promise<void> {
  await sql`
    with saved_summaries as (${buildSummaryUpsert(summaries)})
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
    ${PREPARE}
  `.execute(db);
}
