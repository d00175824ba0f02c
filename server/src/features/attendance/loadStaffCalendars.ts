import {
  type OwnSchedule,
  resolveScheduleHistory,
  type ScheduledAssignment,
  type WorkCalendar,
} from '@dinbahi/domain/schedule';
import type { Employment, OutletAssignment } from '@dinbahi/domain/staff';
import { type DateRange, padRange } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { createNotFoundError } from '../../http/ApiError';

/** An instant can belong to the workday of an adjacent date, whose bounds need one date more. */
const SCHEDULE_PADDING_DAYS = 2;

const EMPLOYMENT_GAPS = sql<DateRange[]>`to_json(array(
  select json_build_object('from', from_date, 'to', to_date)
  from employment_gaps where staff_id = staff.id
))`;

const OWN_SCHEDULES = sql<OwnSchedule[]>`to_json(array(
  select json_build_object('effectiveFrom', effective_from, 'schedule', schedule)
  from staff_schedules where staff_id = staff.id order by effective_from
))`;

const ASSIGNMENTS = sql<ScheduledAssignment[]>`to_json(array(
  select json_build_object(
    'effectiveFrom', effective_from,
    'outletId', outlet_id,
    'outletSchedules', array(
      select json_build_object('effectiveFrom', effective_from, 'schedule', schedule)
      from outlet_schedules where outlet_id = outlet_assignments.outlet_id order by effective_from
    )
  )
  from outlet_assignments where staff_id = staff.id order by effective_from
))`;

export interface StaffDaysFilter {
  businessId: string;
  staffIds: readonly string[];
  range: DateRange;
}

export interface StaffKey {
  businessId: string;
  staffId: string;
}

export interface StaffCalendar extends StaffKey, WorkCalendar {
  employment: Employment;
  assignments: OutletAssignment[];
}

/** Loads calendars that cover every instant of `range`, in one query. An owner has no calendar. */
export async function loadStaffCalendars(
  db: Database,
  { businessId, staffIds, range }: StaffDaysFilter,
): Promise<StaffCalendar[]> {
  const rows = await db
    .selectFrom('staff')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .select([
      'staff.id',
      'joinDate',
      'endDate',
      'timeZone',
      EMPLOYMENT_GAPS.as('gaps'),
      OWN_SCHEDULES.as('ownSchedules'),
      ASSIGNMENTS.as('assignments'),
    ])
    .where(matchIds('staff.id', staffIds))
    .where('businessId', '=', businessId)
    .where('role', '!=', 'owner')
    .execute();

  const scheduleRange = padRange(range, SCHEDULE_PADDING_DAYS);

  return rows.map((row) => ({
    businessId,
    staffId: row.id,
    employment: { joinDate: row.joinDate, endDate: row.endDate, gaps: row.gaps },
    assignments: row.assignments,
    timeZone: row.timeZone,
    schedules: resolveScheduleHistory(row, scheduleRange),
  }));
}

/** Like `loadStaffCalendars` for one person. Throws 404 for an owner. */
export async function loadStaffCalendar(
  db: Database,
  { businessId, staffId }: StaffKey,
  range: DateRange,
): Promise<StaffCalendar> {
  const [calendar] = await loadStaffCalendars(db, { businessId, staffIds: [staffId], range });
  if (!calendar) {
    throw createNotFoundError('staffId', staffId);
  }

  return calendar;
}
