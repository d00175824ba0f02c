import { type AttendanceDay, type DayClass, removeClockSkew } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { getUnworkedClass, type ReviewFlag, type UnworkedClass } from '@dinbahi/domain/corrections';
import { getWorkdayDate } from '@dinbahi/domain/schedule';
import { toLocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { type DayKey, formatDayKey } from '../attendance/dayRecordQueries';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import {
  loadStaffCalendars,
  type StaffCalendar,
  type StaffDaysFilter,
} from '../attendance/loadStaffCalendars';
import {
  CORRECTION_TOLERANCE_MIN,
  type IrregularPunch,
  listDaysScannedAfterCorrection,
  listDismissals,
  listFlagCandidates,
  listIrregularPunches,
  loadCorrectionInstants,
  type RescannedDay,
} from './queries';

export interface ReviewFilter extends StaffDaysFilter {
  timeZone: string;
  nowMs: number;
}

export interface OpenReview extends DayKey {
  calendar: StaffCalendar;
  class: DayClass | null;
  unworkedClass: UnworkedClass;
  flags: ReviewFlag[];
  /** Those taken on this day by the server's clock. */
  irregularPunches: IrregularPunch[];
  /** The rejected ones that still need a decision. */
  openRejections: IrregularPunch[];
}

interface DayRecords {
  irregularPunches: IrregularPunch[];
  rescannedDay: RescannedDay | undefined;
  correctedAtMs: number | undefined;
  dismissedCauses: Set<string>;
}

/** Lists the days with a flag or a rejected scan that nobody has corrected or dismissed. */
export async function listOpenReviews(db: Database, filter: ReviewFilter): Promise<OpenReview[]> {
  const today = toLocalDate(filter.nowMs, filter.timeZone);
  const rescannedDays = await listDaysScannedAfterCorrection(db, filter);
  const candidates = [...rescannedDays, ...(await listFlagCandidates(db, filter, today))];
  const irregularPunches = await listIrregularPunches(db, filter);

  const staffIds = [...new Set([...candidates, ...irregularPunches].map((row) => row.staffId))];
  const candidateFilter = { ...filter, staffIds };
  const calendars = await loadStaffCalendars(db, candidateFilter);
  const datedPunches = assignWorkdayDates(irregularPunches, calendars);

  const getDays = await loadAttendanceDays(db, {
    ...candidateFilter,
    dayKeys: [...candidates, ...datedPunches],
  });
  const dismissalsByDay = groupBy(await listDismissals(db, candidateFilter), formatDayKey);
  const correctedAtByDay = await loadCorrectionInstants(db, candidateFilter);
  const punchesByDay = groupBy(datedPunches, formatDayKey);
  const rescannedByDay = new Map(rescannedDays.map((day) => [formatDayKey(day), day]));

  function getDayRecords(dayKey: DayKey): DayRecords {
    const key = formatDayKey(dayKey);

    return {
      irregularPunches: punchesByDay.get(key) ?? [],
      rescannedDay: rescannedByDay.get(key),
      correctedAtMs: correctedAtByDay.get(key),
      dismissedCauses: new Set(dismissalsByDay.get(key)?.map(({ cause }) => cause)),
    };
  }

  const reviews = calendars.flatMap((calendar) => {
    const { staffId } = calendar;

    return getDays(staffId)
      .filter((day) => day.phase !== 'future')
      .map((day) => buildReview(calendar, day, getDayRecords({ staffId, date: day.date })));
  });

  return reviews.filter((review) => review.flags.length + review.openRejections.length > 0);
}

function buildReview(calendar: StaffCalendar, day: AttendanceDay, records: DayRecords): OpenReview {
  const { irregularPunches, dismissedCauses, correctedAtMs = -Infinity } = records;

  return {
    staffId: calendar.staffId,
    date: day.date,
    calendar,
    class: day.class,
    unworkedClass: getUnworkedClass(day),
    flags: listReviewFlags(day, records).filter((flag) => !dismissedCauses.has(flag)),
    irregularPunches,
    // A correction decides only the punches that had arrived when it was made.
    openRejections: irregularPunches.filter(
      ({ id, reason, syncedAtMs }) =>
        reason !== null && syncedAtMs > correctedAtMs && !dismissedCauses.has(id),
    ),
  };
}

function listReviewFlags(
  day: AttendanceDay,
  { irregularPunches, rescannedDay }: DayRecords,
): readonly ReviewFlag[] {
  if (rescannedDay) {
    const hasUncountedWork = rescannedDay.scannedMin - day.workedMin >= CORRECTION_TOLERANCE_MIN;
    return rescannedDay.hasConflict || hasUncountedWork ? ['scanned_after_correction'] : [];
  }

  // A wrong clock may have put the day's punches, and so their flag, on another day.
  const hasClockSkew = !day.isCorrected && irregularPunches.some(({ reason }) => reason === null);
  return hasClockSkew ? [...new Set<ReviewFlag>([...day.flags, 'clock_skew'])] : day.flags;
}

function assignWorkdayDates(
  punches: IrregularPunch[],
  calendars: StaffCalendar[],
): (IrregularPunch & DayKey)[] {
  const punchesByStaffId = groupBy(punches, (punch) => punch.staffId);

  return calendars.flatMap((calendar) =>
    (punchesByStaffId.get(calendar.staffId) ?? []).map((punch) => ({
      ...punch,
      date: getWorkdayDate(calendar, removeClockSkew(punch)),
    })),
  );
}
