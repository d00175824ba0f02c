import type { PunchRejectionReason } from '@dinbahi/domain/attendance';
import { addDays, type LocalDate } from '@dinbahi/domain/time';
import { sql, type SqlBool } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import { type DayKey, formatDayKey } from '../attendance/dayRecordQueries';
import type { StaffDaysFilter } from '../attendance/loadStaffCalendars';

/** Scans that differ from a correction by less than this agree with it. */
export const CORRECTION_TOLERANCE_MIN = 15;

/** A punch that was rejected, or that is valid but came from a wrong clock. */
export interface IrregularPunch {
  id: string;
  staffId: string;
  atMs: number;
  syncedAtMs: number;
  clockSkewMs: number;
  reason: PunchRejectionReason | null;
}

export interface RescannedDay extends DayKey {
  scannedMin: number;
  /** True if the day was set to a class below full, or to another out time than its last scan's. */
  hasConflict: boolean;
}

/** Finds the few days that may have a flag, so that the others need not be loaded and classified. */
export async function listFlagCandidates(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
  today: LocalDate,
): Promise<DayKey[]> {
  const { rows } = await sql<DayKey>`
    select staff_id, date
    from attendance_days
    where ${matchIds('staffId', staffIds)} and date between ${range.from} and ${range.to}
      and (open_in is not null and date < ${today} or flags <> '{}')
    union
    select staff_id, date
    from leave_requests
    join attendance_days using (staff_id)
    where ${matchIds('staffId', staffIds)} and status = 'approved' and to_date >= ${range.from}
      and date between greatest(from_date, ${range.from}) and least(to_date, ${range.to})
  `.execute(db);

  return rows;
}

/**
 * Finds days with a scan that arrived after their correction. The correction takes precedence, so
 * someone marked absent who then came to work, or whose phone was offline, would go unpaid.
 */
export async function listDaysScannedAfterCorrection(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<RescannedDay[]> {
  const { rows } = await sql<RescannedDay>`
    select staff_id, date, worked_min as scanned_min,
      coalesce(
        class <> 'full',
        abs(extract(epoch from last_punch_at - out_at)) / 60 >= ${CORRECTION_TOLERANCE_MIN}
      ) as has_conflict
    from attendance_corrections
    join attendance_days using (staff_id, date)
    cross join greatest(last_out, open_in) as last_punch_at
    where ${matchIds('staffId', staffIds)} and date between ${range.from} and ${range.to}
      and corrected_at < (
        select max(synced_at) from punches
        where punches.staff_id = attendance_days.staff_id and status = 'valid'
          and at between first_in and last_punch_at
      )
  `.execute(db);

  return rows;
}

/** Filters by the time of receipt, because a wrong clock can put `at` in any year. */
export function listIrregularPunches(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<IrregularPunch[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'staffId', 'clockSkewMs', 'reason'])
    .select([toEpochMs('at').as('atMs'), toEpochMs('syncedAt').as('syncedAtMs')])
    .where(matchIds('staffId', staffIds))
    .where(sql<SqlBool>`(status = 'rejected' or 'clock_skew' = any(flags))`)
    .where('syncedAt', '>=', new Date(addDays(range.from, -1)))
    .execute();
}

/** Returns when each corrected day was last corrected, keyed by `formatDayKey`. */
export async function loadCorrectionInstants(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('attendanceCorrections')
    .select(['staffId', 'date', toEpochMs('correctedAt').as('correctedAtMs')])
    .where(matchIds('staffId', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();

  return new Map(rows.map((row) => [formatDayKey(row), row.correctedAtMs]));
}

export function listDismissals(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<(DayKey & { cause: string })[]> {
  return db
    .selectFrom('reviewDismissals')
    .selectAll()
    .where(matchIds('staffId', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();
}
