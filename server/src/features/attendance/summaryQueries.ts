import type { TimeSpan } from '@dinbahi/domain/schedule';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import type { ValidPunch } from './deriveWorkdays';
import type { StaffDaysFilter } from './loadStaffCalendars';

export function listValidPunches(
  db: Database,
  staffIds: readonly string[],
  span: TimeSpan,
): Promise<(ValidPunch & { staffId: string })[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'staffId', toEpochMs('at').as('atMs'), 'flags'])
    .where(matchIds('staffId', staffIds))
    .where('at', '>=', new Date(span.startMs))
    .where('at', '<', new Date(span.endMs))
    .where('status', '=', 'valid')
    .execute();
}

/** `recordsJson` holds an array of `SummaryRecord`. */
export function buildSummaryUpsert(
  recordsJson: string | RawBuilder<unknown>,
  condition: RawBuilder<unknown> = sql`true`,
): RawBuilder<unknown> {
  return sql`
    insert into attendance_days
      (staff_id, date, first_in, last_out, open_in, worked_min, gap_min, flags)
    select "staffId", date, to_timestamp("firstInMs" / 1000), to_timestamp("lastOutMs" / 1000),
      to_timestamp("openInMs" / 1000), "workedMin", "gapMin", flags
    from json_to_recordset(${recordsJson}) as record(
      "staffId" uuid, date date, "firstInMs" float8, "lastOutMs" float8, "openInMs" float8,
      "workedMin" integer, "gapMin" integer, flags text[]
    )
    where ${condition}
    on conflict (staff_id, date) do update set
      first_in = excluded.first_in, last_out = excluded.last_out, open_in = excluded.open_in,
      worked_min = excluded.worked_min, gap_min = excluded.gap_min, flags = excluded.flags
  `;
}

export async function deleteSummaryRecords(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<void> {
  await db
    .deleteFrom('attendanceDays')
    .where(matchIds('staffId', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();
}
