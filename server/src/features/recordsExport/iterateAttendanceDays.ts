import type { AttendanceDay } from '@dinbahi/domain/attendance';
import {
  addMonths,
  getMonth,
  getMonthRange,
  type LocalDate,
  toLocalDate,
} from '@dinbahi/domain/time';
import { sql } from 'kysely';

import { matchIds } from '../../db/expressions';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import type { StaffRow } from './defineSheet';
import type { ExportScope } from './exportScope';

export interface AttendanceRow extends StaffRow {
  day: AttendanceDay;
}

interface TrackedStaff extends StaffRow {
  /** When the person was added, or their earliest record. A `joinDate` can be decades before it. */
  firstDate: LocalDate;
}

function listTrackedStaff(
  { db, timeZone }: ExportScope,
  staffIds: string[],
): Promise<TrackedStaff[]> {
  const firstDate = sql<LocalDate>`least(
    (staff.created_at at time zone ${timeZone})::date,
    (select min(date) from attendance_days where staff_id = staff.id),
    (select min(date) from attendance_corrections where staff_id = staff.id),
    (select min(from_date) from leave_requests where staff_id = staff.id)
  )`;

  return db
    .selectFrom('staff')
    .select(['id as staffId', 'name as staffName', firstDate.as('firstDate')])
    .where(matchIds('id', staffIds))
    .where('role', '<>', 'owner')
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Yields every employed day up to today, ordered by month, name and date. */
export async function* iterateAttendanceDays(scope: ExportScope): AsyncGenerator<AttendanceRow> {
  const nowMs = scope.now.getTime();
  const today = toLocalDate(nowMs, scope.timeZone);

  const batches: TrackedStaff[][] = [];
  for (const staffIds of scope.staffIdBatches) {
    batches.push(await listTrackedStaff(scope, staffIds));
  }
  const [earliestDate = today] = batches
    .flat()
    .map(({ firstDate }) => firstDate)
    .sort();

  for (let month = getMonth(earliestDate); month <= getMonth(today); month = addMonths(month, 1)) {
    const range = getMonthRange(month);

    for (const batch of batches) {
      const staff = batch.filter(({ firstDate }) => firstDate <= range.to);
      if (staff.length === 0) {
        continue;
      }

      const staffIds = staff.map(({ staffId }) => staffId);
      const getDays = await loadAttendanceDays(scope.db, {
        businessId: scope.businessId,
        staffIds,
        range,
        nowMs,
      });

      yield* staff.flatMap(({ staffId, staffName, firstDate }) =>
        getDays(staffId)
          .filter(({ date }) => date >= firstDate && date <= today)
          .map((day) => ({ staffId, staffName, day })),
      );
    }
  }
}
