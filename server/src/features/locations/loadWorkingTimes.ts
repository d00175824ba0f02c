import { assignPunchKinds, type TimedPunch } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { listWorkingSpans } from '@dinbahi/domain/locations';
import { getWorkdayDate, getWorkdaySpan, type TimeSpan } from '@dinbahi/domain/schedule';
import { type DateRange, isDateInRange, type LocalDate, padRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { type CorrectionRecord, listCorrectionRecords } from '../attendance/dayRecordQueries';
import {
  loadStaffCalendars,
  type StaffCalendar,
  type StaffDaysFilter,
} from '../attendance/loadStaffCalendars';
import { listValidPunches } from '../attendance/summaryQueries';

/** Covers any time zone's offset plus a workday that runs into the next date. */
const PADDING_DAYS = 3;

export interface WorkingTime {
  staffId: string;
  /** From the start of the range's first workday to the end of its last. */
  bounds: TimeSpan;
  /** The workdays that have a valid punch, oldest first. */
  days: { date: LocalDate; spans: TimeSpan[] }[];
}

/** Returns a span that contains the workdays of `range` under any schedule and time zone. */
export function getEnclosingSpan(range: DateRange): TimeSpan {
  const { from, to } = padRange(range, PADDING_DAYS);

  return { startMs: Date.parse(from), endMs: Date.parse(to) };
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
