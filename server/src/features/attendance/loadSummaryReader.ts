import type { PunchFlag, PunchSummary } from '@dinbahi/domain/attendance';
import type { LocalDate } from '@dinbahi/domain/time';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import type { AttendanceFilter, DayKey } from './dayRecordQueries';

export type SummaryByDate = Map<LocalDate, PunchSummary & { flags: PunchFlag[] }>;

type SummaryTuple = [
  date: LocalDate,
  firstInMs: number,
  lastOutMs: number | null,
  openInMs: number | null,
  workedMin: number,
  gapMin: number,
  flags: PunchFlag[] | null,
];

const SUMMARY_TUPLES_JSON = sql<string>`json_agg(json_build_array(
  date, ${toEpochMs('firstIn')}, ${toEpochMs('lastOut')}, ${toEpochMs('openIn')},
  worked_min, gap_min, nullif(flags, '{}')
))::text`;

/**
 * Loads `attendance_days` as one JSON string a person, which is parsed when that person is read.
 * A row object for each day would cost several times the memory and time.
 */
export async function loadSummaryReader(
  db: Database,
  { staffIds, range, dayKeys }: AttendanceFilter,
): Promise<(staffId: string) => SummaryByDate> {
  const rows = await db
    .selectFrom('attendanceDays')
    .select(['staffId', SUMMARY_TUPLES_JSON.as('json')])
    .where(dayKeys ? matchDayKeys(dayKeys) : matchIds('staffId', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .groupBy('staffId')
    .execute();
  const jsonByStaffId = new Map(rows.map(({ staffId, json }) => [staffId, json]));

  return (staffId) => parseSummaries(jsonByStaffId.get(staffId) ?? '[]');
}

function matchDayKeys(dayKeys: readonly DayKey[]): RawBuilder<SqlBool> {
  const staffIds = dayKeys.map(({ staffId }) => staffId);
  const dates = dayKeys.map(({ date }) => date);

  return sql`(staff_id, date) in (select * from unnest(${staffIds}::uuid[], ${dates}::date[]))`;
}

function parseSummaries(json: string): SummaryByDate {
  const tuples: SummaryTuple[] = JSON.parse(json);
  const summaries: SummaryByDate = new Map();

  for (const [date, firstInMs, lastOutMs, openInMs, workedMin, gapMin, flags] of tuples) {
    summaries.set(date, { firstInMs, lastOutMs, openInMs, workedMin, gapMin, flags: flags ?? [] });
  }

  return summaries;
}
