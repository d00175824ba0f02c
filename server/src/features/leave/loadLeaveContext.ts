import {
  getYearRange,
  type LeaveContext,
  type LeaveReservation,
  RESERVING_STATUSES,
} from '@dinbahi/domain/leave';
import type { DateRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import type { StaffKey } from '../attendance/loadStaffCalendars';
import { listLeaveTypes } from './leaveTypes';
import { loadLeaveCalendars, requireLeaveCalendar } from './loadLeaveCalendars';

export async function loadLeaveContext(
  db: Database,
  { businessId, staffId }: StaffKey,
  { fromYear, toYear }: { fromYear: number; toYear: number },
): Promise<LeaveContext> {
  const range = { from: getYearRange(fromYear).from, to: getYearRange(toYear).to };
  const calendars = await loadLeaveCalendars(db, { businessId, staffIds: [staffId], range });

  return {
    range,
    calendar: requireLeaveCalendar(calendars, staffId),
    leaveTypes: await listLeaveTypes(db, businessId),
    payTypes: await listPayTypes(db, staffId),
    reservations: await listReservations(db, staffId, range),
  };
}

function listPayTypes(db: Database, staffId: string): Promise<LeaveContext['payTypes']> {
  return db
    .selectFrom('payTerms')
    .select(['effectiveFrom', 'payType'])
    .where('staffId', '=', staffId)
    .orderBy('effectiveFrom')
    .execute();
}

function listReservations(
  db: Database,
  staffId: string,
  range: DateRange,
): Promise<LeaveReservation[]> {
  return db
    .selectFrom('leaveRequests')
    .select(['id', 'leaveTypeId', 'fromDate as from', 'toDate as to', 'halfDay', 'status'])
    .where('staffId', '=', staffId)
    .where('status', 'in', RESERVING_STATUSES)
    .where('toDate', '>=', range.from)
    .where('fromDate', '<=', range.to)
    .execute();
}
