import type { PunchRejectionReason } from '@dinbahi/domain/attendance';
import { addDays, type LocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import type { DayKey } from '../attendance/dayRecordQueries';
import type { StaffDaysFilter } from '../attendance/loadStaffCalendars';

/** A last scan this close to a correction's out time agrees with it. */
const OUT_TIME_TOLERANCE_MIN = 15;

export interface RejectedPunch {
  id: string;
  staffId: string;
  atMs: number;
  clockSkewMs: number;
  reason: PunchRejectionReason;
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
 * Finds days that were corrected while they ran, and whose later scans disagree. The correction
 * takes precedence, so someone marked absent who then came to work would otherwise go unpaid.
 */
export async function listDaysScannedAfterCorrection(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<DayKey[]> {
  const { rows } = await sql<DayKey>`
    select staff_id, date
    from attendance_corrections
    join attendance_days using (staff_id, date)
    cross join greatest(last_out, open_in) as last_punch_at
    where ${matchIds('staffId', staffIds)} and date between ${range.from} and ${range.to}
      and last_punch_at > corrected_at
      and (
        class <> 'full'
        or abs(extract(epoch from last_punch_at - out_at)) / 60 >= ${OUT_TIME_TOLERANCE_MIN}
      )
  `.execute(db);

  return rows;
}

/** Filters by the time of receipt, because a wrong clock can put `at` in any year. */
export function listRejectedPunches(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<RejectedPunch[]> {
  return db
    .selectFrom('punches')
    .select(['id', 'staffId', toEpochMs('at').as('atMs'), 'clockSkewMs', 'reason'])
    .where(matchIds('staffId', staffIds))
    .where('status', '=', 'rejected')
    .where('syncedAt', '>=', new Date(addDays(range.from, -1)))
    .$narrowType<{ reason: PunchRejectionReason }>()
    .execute();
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
