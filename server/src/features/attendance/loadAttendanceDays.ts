import {
  type AttendanceDay,
  classifyAttendanceDay,
  EMPTY_PUNCH_SUMMARY,
} from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { listWorkdays, type WorkCalendar, type Workday } from '@dinbahi/domain/schedule';
import { isEmployedOnDate } from '@dinbahi/domain/staff';
import {
  type DateRange,
  getEffectiveEntry,
  isDateInRange,
  type LocalDate,
} from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import {
  type AttendanceFilter,
  type CorrectionRecord,
  type HolidayRecord,
  type LeaveRecord,
  listApprovedLeaveRecords,
  listCorrectionRecords,
  listHolidayRecords,
} from './dayRecordQueries';
import { loadStaffCalendars, type StaffCalendar } from './loadStaffCalendars';
import { loadSummaryReader, type SummaryByDate } from './loadSummaryReader';

interface StaffRecords {
  calendar: StaffCalendar;
  summaries: SummaryByDate;
  corrections: CorrectionRecord[];
  leaves: LeaveRecord[];
  holidays: HolidayRecord[];
}

/**
 * Returns a function that classifies one person's employed days of `range`, in date order. Every
 * screen, report and payslip reads attendance through it, so they cannot disagree.
 */
export async function loadAttendanceDays(
  db: Database,
  { nowMs, ...filter }: AttendanceFilter & { nowMs: number },
): Promise<(staffId: string) => AttendanceDay[]> {
  const calendars = await loadStaffCalendars(db, filter);
  const readSummaries = await loadSummaryReader(db, filter);
  const corrections = groupBy(await listCorrectionRecords(db, filter), (row) => row.staffId);
  const leaves = groupBy(await listApprovedLeaveRecords(db, filter), (row) => row.staffId);
  const holidays = await listHolidayRecords(db, filter);

  const calendarByStaffId = new Map(calendars.map((calendar) => [calendar.staffId, calendar]));
  const dayKeys = filter.dayKeys && groupBy(filter.dayKeys, (key) => key.staffId);
  const getWorkdays = createWorkdayCache(filter.range);

  return (staffId) => {
    const calendar = calendarByStaffId.get(staffId);
    if (!calendar) {
      return [];
    }

    const records = {
      calendar,
      summaries: readSummaries(staffId),
      corrections: corrections.get(staffId) ?? [],
      leaves: leaves.get(staffId) ?? [],
      holidays,
    };
    const workdays = dayKeys
      ? pickWorkdays(getWorkdays(calendar), dayKeys.get(staffId) ?? [])
      : getWorkdays(calendar);

    return classifyWorkdays(workdays, records, nowMs);
  };
}

/** Most people share a schedule, so workdays are resolved once for each distinct history. */
function createWorkdayCache(range: DateRange): (calendar: WorkCalendar) => Workday[] {
  const workdaysByHistory = new Map<string, Workday[]>();

  return (calendar) => {
    const key = JSON.stringify(calendar.schedules);
    const workdays = workdaysByHistory.get(key) ?? listWorkdays(calendar, range);
    workdaysByHistory.set(key, workdays);

    return workdays;
  };
}

function pickWorkdays(workdays: Workday[], dayKeys: { date: LocalDate }[]): Workday[] {
  return workdays.filter(({ date }) => dayKeys.some((key) => key.date === date));
}

function classifyWorkdays(
  workdays: Workday[],
  records: StaffRecords,
  nowMs: number,
): AttendanceDay[] {
  const correctionByDate = new Map(records.corrections.map((row) => [row.date, row.correction]));

  return workdays
    .filter(({ date }) => isEmployedOnDate(records.calendar.employment, date))
    .map((workday) => {
      const summary = records.summaries.get(workday.date);

      return classifyAttendanceDay({
        workday,
        summary: summary ?? EMPTY_PUNCH_SUMMARY,
        punchFlags: summary?.flags ?? [],
        isHoliday: isHoliday(workday.date, records),
        leave: records.leaves.find((row) => isDateInRange(workday.date, row))?.leave ?? null,
        correction: correctionByDate.get(workday.date) ?? null,
        nowMs,
      });
    });
}

function isHoliday(date: LocalDate, { holidays, calendar }: StaffRecords): boolean {
  return holidays.some(
    (holiday) =>
      holiday.date === date &&
      (holiday.outletId === null ||
        holiday.outletId === getEffectiveEntry(calendar.assignments, date).outletId),
  );
}
