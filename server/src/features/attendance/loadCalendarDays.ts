import type { CalendarDay, CorrectionNote } from '@dinbahi/domain/attendance';
import { type DateRange, getEffectiveEntry, type LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import type { AccessContext } from '../access';
import { loadAttendanceDays } from './loadAttendanceDays';
import { loadPunchViews } from './loadPunchViews';
import type { StaffCalendar } from './loadStaffCalendars';
import { toOptionalIsoString } from './toOptionalIsoString';

/** Returns one person's employed workdays of `range` that have started, with their punches. */
export async function loadCalendarDays(
  { db, clock }: AccessContext,
  calendar: StaffCalendar,
  range: DateRange,
): Promise<CalendarDay[]> {
  const { businessId, staffId } = calendar;
  const nowMs = clock.now().getTime();

  const getDays = await loadAttendanceDays(db, {
    businessId,
    staffIds: [staffId],
    range,
    nowMs,
  });
  const punchesByDate = await loadPunchViews(db, calendar, range);
  const noteByDate = await loadCorrectionNotes(db, staffId, range);

  const startedDays = getDays(staffId).filter(({ phase }) => phase !== 'future');

  return startedDays.map(({ phase, isCorrected, firstInMs, lastOutMs, openInMs, ...day }) => {
    const { shiftStart, shiftEnd } = getEffectiveEntry(calendar.schedules, day.date).schedule;

    return {
      staffId,
      ...day,
      firstIn: toOptionalIsoString(firstInMs),
      lastOut: toOptionalIsoString(lastOutMs),
      isCheckedIn: openInMs !== null,
      late: day.lateMin > 0,
      shiftStart,
      shiftEnd,
      correction: noteByDate.get(day.date) ?? null,
      punches: punchesByDate.get(day.date) ?? [],
    };
  });
}

async function loadCorrectionNotes(
  db: Database,
  staffId: string,
  range: DateRange,
): Promise<Map<LocalDate, CorrectionNote>> {
  const rows = await db
    .selectFrom('attendanceCorrections')
    .select(['date', 'class', 'reason', 'correctedByName', 'correctedAt'])
    .where('staffId', '=', staffId)
    .where((eb) => eb.between('date', range.from, range.to))
    .execute();

  return new Map(
    rows.map(({ date, ...note }) => [
      date,
      { ...note, correctedAt: note.correctedAt.toISOString() },
    ]),
  );
}
