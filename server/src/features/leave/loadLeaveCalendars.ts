import { groupBy } from '@dinbahi/domain/collections';
import type { LeaveCalendar } from '@dinbahi/domain/leave';
import type { LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { createNotFoundError } from '../../http/ApiError';
import { selectOutletIdOnDate } from '../access';
import { loadStaffCalendars, type StaffDaysFilter } from '../attendance/loadStaffCalendars';

/** Returns calendars keyed by staff id. No date is enumerated, so `range` may span many years. */
export async function loadLeaveCalendars(
  db: Database,
  filter: StaffDaysFilter,
): Promise<Map<string, LeaveCalendar>> {
  const calendars = await loadStaffCalendars(db, filter);
  const offDays = groupBy(await listOffDays(db, filter), (row) => row.staffId);

  return new Map(
    calendars.map(({ staffId, employment, schedules }) => {
      const offDates = (offDays.get(staffId) ?? []).map(({ date }) => date);

      return [staffId, { employment, schedules, offDates }];
    }),
  );
}

/** Throws 404 for an owner, who has no calendar. */
export function requireLeaveCalendar(
  calendars: Map<string, LeaveCalendar>,
  staffId: string,
): LeaveCalendar {
  const calendar = calendars.get(staffId);
  if (!calendar) {
    throw createNotFoundError('staffId', staffId);
  }

  return calendar;
}

function listOffDays(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<{ staffId: string; date: LocalDate }[]> {
  const holidays = db
    .selectFrom('staff')
    .innerJoin('holidays', 'holidays.businessId', 'staff.businessId')
    .select(['staff.id as staffId', 'date'])
    .where(matchIds('staff.id', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .where((eb) =>
      eb.or([
        eb('holidays.outletId', 'is', null),
        eb('holidays.outletId', '=', selectOutletIdOnDate(eb.ref('holidays.date'))),
      ]),
    );

  const corrections = db
    .selectFrom('attendanceCorrections')
    .select(['staffId', 'date'])
    .where(matchIds('staffId', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .where('class', '=', 'off');

  return holidays.union(corrections).execute();
}
