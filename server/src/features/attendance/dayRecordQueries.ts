import type { DayCorrection, DayLeave, PunchFlag, PunchSummary } from '@dinbahi/domain/attendance';
import type { DateRange, LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import type { StaffDaysFilter } from './loadStaffCalendars';

export interface DayKey {
  staffId: string;
  date: LocalDate;
}

export interface AttendanceFilter extends StaffDaysFilter {
  /** Restricts the result to these days of `range`. */
  dayKeys?: readonly DayKey[];
}

export interface SummaryRecord extends DayKey, PunchSummary {
  flags: PunchFlag[];
}

export interface CorrectionRecord extends DayKey {
  correction: DayCorrection;
}

export interface LeaveRecord extends DateRange {
  staffId: string;
  leave: DayLeave;
}

export interface HolidayRecord {
  outletId: string | null;
  date: LocalDate;
}

export function formatDayKey({ staffId, date }: DayKey): string {
  return `${staffId}/${date}`;
}

export async function listCorrectionRecords(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<CorrectionRecord[]> {
  const rows = await db
    .selectFrom('attendanceCorrections')
    .select([
      'staffId',
      'date',
      'class',
      toEpochMs('inAt').as('inMs'),
      toEpochMs('outAt').as('outMs'),
      'breakMin',
    ])
    .where(matchIds('staffId', staffIds))
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();

  return rows.map(({ staffId, date, class: dayClass, inMs, outMs, breakMin }) => ({
    staffId,
    date,
    correction: dayClass ? { class: dayClass } : { inMs, outMs, breakMin },
  }));
}

export async function listApprovedLeaveRecords(
  db: Database,
  { staffIds, range }: StaffDaysFilter,
): Promise<LeaveRecord[]> {
  const rows = await db
    .selectFrom('leaveRequests')
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .select(['staffId', 'fromDate as from', 'toDate as to', 'paid', 'halfDay'])
    .where(matchIds('staffId', staffIds))
    .where('status', '=', 'approved')
    .where('toDate', '>=', range.from)
    .where('fromDate', '<=', range.to)
    .execute();

  return rows.map(({ paid, halfDay, ...row }) => ({ ...row, leave: { paid, halfDay } }));
}

export function listHolidayRecords(
  db: Database,
  { businessId, range }: StaffDaysFilter,
): Promise<HolidayRecord[]> {
  return db
    .selectFrom('holidays')
    .select(['outletId', 'date'])
    .where('businessId', '=', businessId)
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();
}
