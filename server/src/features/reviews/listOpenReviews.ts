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
  listDaysScannedAfterCorrection,
  listDismissals,
  listFlagCandidates,
  listRejectedPunches,
  type RejectedPunch,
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
  rejectedPunches: RejectedPunch[];
  /** Those of `rejectedPunches` that still need a decision. */
  openRejections: RejectedPunch[];
}

/** Lists the days with a flag or a rejected scan that nobody has corrected or dismissed. */
export async function listOpenReviews(db: Database, filter: ReviewFilter): Promise<OpenReview[]> {
  const today = toLocalDate(filter.nowMs, filter.timeZone);
  const rescannedDays = await listDaysScannedAfterCorrection(db, filter);
  const candidates = [...rescannedDays, ...(await listFlagCandidates(db, filter, today))];
  const rejectedPunches = await listRejectedPunches(db, filter);

  const staffIds = [...new Set([...candidates, ...rejectedPunches].map((row) => row.staffId))];
  const candidateFilter = { ...filter, staffIds };
  const calendars = await loadStaffCalendars(db, candidateFilter);
  const datedPunches = assignWorkdayDates(rejectedPunches, calendars);

  const getDays = await loadAttendanceDays(db, {
    ...candidateFilter,
    dayKeys: [...candidates, ...datedPunches],
  });
  const dismissalsByDay = groupBy(await listDismissals(db, candidateFilter), formatDayKey);
  const punchesByDay = groupBy(datedPunches, formatDayKey);
  const rescannedKeys = new Set(rescannedDays.map(formatDayKey));

  function buildReview(calendar: StaffCalendar, day: AttendanceDay): OpenReview {
    const dayKey = { staffId: calendar.staffId, date: day.date };
    const key = formatDayKey(dayKey);
    const dismissedCauses = new Set(dismissalsByDay.get(key)?.map(({ cause }) => cause));
    const dayPunches = punchesByDay.get(key) ?? [];
    const flags: readonly ReviewFlag[] = rescannedKeys.has(key)
      ? ['scanned_after_correction']
      : day.flags;

    return {
      ...dayKey,
      calendar,
      class: day.class,
      unworkedClass: getUnworkedClass(day),
      flags: flags.filter((flag) => !dismissedCauses.has(flag)),
      rejectedPunches: dayPunches,
      openRejections: day.isCorrected
        ? []
        : dayPunches.filter(({ id }) => !dismissedCauses.has(id)),
    };
  }

  const reviews = calendars.flatMap((calendar) =>
    getDays(calendar.staffId)
      .filter((day) => day.phase !== 'future')
      .map((day) => buildReview(calendar, day)),
  );

  return reviews.filter((review) => review.flags.length + review.openRejections.length > 0);
}

function assignWorkdayDates(
  punches: RejectedPunch[],
  calendars: StaffCalendar[],
): (RejectedPunch & DayKey)[] {
  const punchesByStaffId = groupBy(punches, (punch) => punch.staffId);

  return calendars.flatMap((calendar) =>
    (punchesByStaffId.get(calendar.staffId) ?? []).map((punch) => ({
      ...punch,
      date: getWorkdayDate(calendar, removeClockSkew(punch)),
    })),
  );
}
