import { assignPunchKinds } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { listWorkingSpans } from '@dinbahi/domain/locations';
import { getWorkdayDate, getWorkdaySpan, type TimeSpan } from '@dinbahi/domain/schedule';
import { type DateRange, isDateInRange, type LocalDate, padRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { formatDayKey, listCorrectionRecords } from '../attendance/dayRecordQueries';
import { loadStaffCalendars, type StaffDaysFilter } from '../attendance/loadStaffCalendars';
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
  const correctionByDayKey = new Map(
    corrections.map((record) => [formatDayKey(record), record.correction]),
  );

  return calendars.map((calendar) => {
    const { staffId } = calendar;
    const punchesByDate = groupBy(punchesByStaffId.get(staffId) ?? [], ({ atMs }) =>
      getWorkdayDate(calendar, atMs),
    );

    const days = [...punchesByDate]
      .filter(([date]) => isDateInRange(date, filter.range))
      .map(([date, dayPunches]) => ({
        date,
        spans: listWorkingSpans({
          punches: assignPunchKinds(dayPunches),
          workdayEndMs: getWorkdaySpan(calendar, { from: date, to: date }).endMs,
          correction: correctionByDayKey.get(formatDayKey({ staffId, date })) ?? null,
        }),
      }))
      .sort((a, b) => a.date.localeCompare(b.date));

    return { staffId, bounds: getWorkdaySpan(calendar, filter.range), days };
  });
}
