import { assignPunchKinds, type TimedPunch } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { listWorkingSpans } from '@dinbahi/domain/locations';
import { getWorkdayDate, getWorkdaySpan, type TimeSpan } from '@dinbahi/domain/schedule';
import { type DateRange, isDateInRange, type LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { type CorrectionRecord, listCorrectionRecords } from '../attendance/dayRecordQueries';
import { getEnclosingSpan } from '../attendance/getEnclosingSpan';
import {
  loadStaffCalendars,
  type StaffCalendar,
  type StaffDaysFilter,
} from '../attendance/loadStaffCalendars';
import { listValidPunches } from '../attendance/summaryQueries';

export interface WorkingTime {
  staffId: string;
  /** From the start of the range's first workday to the end of its last. */
  bounds: TimeSpan;
  /** The workdays that have a valid punch, oldest first. */
  days: { date: LocalDate; spans: TimeSpan[] }[];
}

/** Loads when each person was checked in on the workdays of `range`, in three queries. */
export async function loadWorkingTimes(
  db: Database,
  filter: StaffDaysFilter,
): Promise<WorkingTime[]> {
  const calendars = await loadStaffCalendars(db, filter);
  const punches = await listValidPunches(db, filter.staffIds, getEnclosingSpan(filter.range));
  const corrections = await listCorrectionRecords(db, filter);

  const punchesByStaffId = groupBy(punches, ({ staffId }) => staffId);
  const correctionsByStaffId = groupBy(corrections, ({ staffId }) => staffId);

  return calendars.map((calendar) =>
    buildWorkingTime(
      calendar,
      punchesByStaffId.get(calendar.staffId) ?? [],
      correctionsByStaffId.get(calendar.staffId) ?? [],
      filter.range,
    ),
  );
}

/** `punches` and `corrections` are one person's, and must cover the workdays of `range`. */
export function buildWorkingTime(
  calendar: StaffCalendar,
  punches: readonly TimedPunch[],
  corrections: readonly CorrectionRecord[],
  range: DateRange,
): WorkingTime {
  const days = [...groupBy(punches, ({ atMs }) => getWorkdayDate(calendar, atMs))]
    .filter(([date]) => isDateInRange(date, range))
    .map(([date, dayPunches]) => ({
      date,
      spans: listWorkingSpans({
        punches: assignPunchKinds(dayPunches),
        workdayEndMs: getWorkdaySpan(calendar, { from: date, to: date }).endMs,
        correction: corrections.find((record) => record.date === date)?.correction ?? null,
      }),
    }))
    .sort((a, b) => a.date.localeCompare(b.date));

  return { staffId: calendar.staffId, bounds: getWorkdaySpan(calendar, range), days };
}
