import {
  resolveScheduleHistory,
  type ScheduleSources,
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

/** The employment and schedules of the enclosing query's `staff` row, joined to `businesses`. */
export const CALENDAR_SOURCE = sql<CalendarSource>`json_build_object(
  'businessId', staff.business_id,
  'staffId', staff.id,
  'timeZone', businesses.time_zone,
  'employment', json_build_object(
    'joinDate', staff.join_date,
    'endDate', staff.end_date,
    'gaps', array(
      select json_build_object('from', from_date, 'to', to_date)
      from employment_gaps where staff_id = staff.id
    )
  ),
  'ownSchedules', array(
    select json_build_object('effectiveFrom', effective_from, 'schedule', schedule)
    from staff_schedules where staff_id = staff.id order by effective_from
  ),
  'assignments', array(
    select json_build_object(
      'effectiveFrom', effective_from,
      'outletId', outlet_id,
      'outletSchedules', array(
        select json_build_object('effectiveFrom', effective_from, 'schedule', schedule)
        from outlet_schedules where outlet_id = outlet_assignments.outlet_id order by effective_from
      )
    )
    from outlet_assignments where staff_id = staff.id order by effective_from
  )
)`;

export interface StaffDaysFilter {
  businessId: string;
  staffIds: readonly string[];
  range: DateRange;
}

export interface StaffKey {
  businessId: string;
  staffId: string;
}

export interface CalendarSource extends StaffKey, ScheduleSources {
  timeZone: string;
  employment: Employment;
}

export interface StaffCalendar extends StaffKey, WorkCalendar {
  employment: Employment;
  assignments: readonly OutletAssignment[];
}

/** Loads calendars that cover every instant of `range`, in one query. An owner has no calendar. */
export async function loadStaffCalendars(
  db: Database,
  { businessId, staffIds, range }: StaffDaysFilter,
): Promise<StaffCalendar[]> {
  const rows = await db
    .selectFrom('staff')
    .innerJoin('businesses', 'businesses.id', 'staff.businessId')
    .select(CALENDAR_SOURCE.as('source'))
    .where(matchIds('staff.id', staffIds))
    .where('businessId', '=', businessId)
    .where('role', '!=', 'owner')
    .execute();

  return rows.map(({ source }) => buildStaffCalendar(source, range));
}

/** Builds a calendar that covers every instant of `range`. */
export function buildStaffCalendar(source: CalendarSource, range: DateRange): StaffCalendar {
  return {
    ...source,
    schedules: resolveScheduleHistory(source, padRange(range, SCHEDULE_PADDING_DAYS)),
  };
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
