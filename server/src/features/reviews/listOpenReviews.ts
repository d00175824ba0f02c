import { type DayClass, type DayFlag, removeClockSkew } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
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
  flags: DayFlag[];
  rejectedPunches: RejectedPunch[];
}

/** Lists the days with a flag or a rejected scan that nobody has corrected or dismissed. */
export async function listOpenReviews(db: Database, filter: ReviewFilter): Promise<OpenReview[]> {
  const flagCandidates = await listFlagCandidates(
    db,
    filter,
    toLocalDate(filter.nowMs, filter.timeZone),
  );
  const rejectedPunches = await listRejectedPunches(db, filter);

  const staffIds = [...new Set([...flagCandidates, ...rejectedPunches].map((row) => row.staffId))];
  const candidateFilter = { ...filter, staffIds };
  const calendars = await loadStaffCalendars(db, candidateFilter);
  const datedPunches = assignWorkdayDates(rejectedPunches, calendars);

  const daysByStaffId = await loadAttendanceDays(db, {
    ...candidateFilter,
    dayKeys: [...flagCandidates, ...datedPunches],
  });
  const dismissalsByDay = groupBy(await listDismissals(db, candidateFilter), formatDayKey);
  const punchesByDay = groupBy(datedPunches, formatDayKey);

  const reviews = calendars.flatMap((calendar) =>
    (daysByStaffId.get(calendar.staffId) ?? [])
      .filter((day) => !day.isCorrected && day.phase !== 'future')
      .map((day) => {
        const dayKey = { staffId: calendar.staffId, date: day.date };
        const dayPunches = punchesByDay.get(formatDayKey(dayKey)) ?? [];
        const dismissedCauses = new Set(
          dismissalsByDay.get(formatDayKey(dayKey))?.map(({ cause }) => cause),
        );

        return {
          ...dayKey,
          calendar,
          class: day.class,
          flags: day.flags.filter((flag) => !dismissedCauses.has(flag)),
          rejectedPunches: dayPunches.filter(({ reason }) => !dismissedCauses.has(reason)),
        };
      }),
  );

  return reviews.filter((review) => review.flags.length + review.rejectedPunches.length > 0);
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
