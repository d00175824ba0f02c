import type { DayClass, DayCorrection } from '@dinbahi/domain/attendance';
import { type DayChange, resolveCorrectionTimes } from '@dinbahi/domain/corrections';
import { getWorkday, type WorkCalendar } from '@dinbahi/domain/schedule';
import { countMinutesBetween, type DateRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import type { DayKey } from '../attendance/dayRecordQueries';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import { loadStaffCalendars } from '../attendance/loadStaffCalendars';
import { lockStaff } from '../attendance/lockStaff';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';

interface StaffDayChange extends DayKey {
  change: DayChange;
}

/** Changes to distinct days, all inside `range`. */
export interface ChangeSet {
  businessId: string;
  changes: StaffDayChange[];
  range: DateRange;
  now: Date;
}

interface ResolvedCorrection extends StaffDayChange {
  correction: DayCorrection;
  previousClass: DayClass | null;
}

/** Locks the people concerned, and throws unless every change can be applied. */
export async function resolveCorrections(
  transaction: Database,
  { businessId, changes, range, now }: ChangeSet,
): Promise<ResolvedCorrection[]> {
  const staffIds = [...new Set(changes.map(({ staffId }) => staffId))];
  await lockStaff(transaction, staffIds);
  await assertPeriodOpen(transaction, { staffIds, from: range.from });

  const filter = { businessId, staffIds, range };
  const getDays = await loadAttendanceDays(transaction, { ...filter, nowMs: now.getTime() });
  const calendars = await loadStaffCalendars(transaction, filter);
  const calendarByStaffId = new Map(calendars.map((calendar) => [calendar.staffId, calendar]));

  return changes.map((dayChange) => {
    const { staffId, date } = dayChange;
    const day = getDays(staffId).find((candidate) => candidate.date === date);
    const calendar = calendarByStaffId.get(staffId);
    if (!day || !calendar || day.phase === 'future') {
      const message = `date=${date} is in the future or outside the employment of staffId=${staffId}`;
      throw new ApiError(400, 'day_not_correctable', message, {
        date: day ? 'date_in_future' : 'invalid_date',
      });
    }

    return {
      ...dayChange,
      correction: toDayCorrection(dayChange, calendar),
      previousClass: day.class,
    };
  });
}

function toDayCorrection({ change, date }: StaffDayChange, calendar: WorkCalendar): DayCorrection {
  if ('class' in change) {
    return change;
  }

  const correction = resolveCorrectionTimes(change, getWorkday(calendar, date), calendar.timeZone);
  if (!correction) {
    throw createInvalidInputError({ outTime: 'out_before_in' });
  }
  if (change.breakMin >= countMinutesBetween(correction.inMs, correction.outMs)) {
    throw createInvalidInputError({ breakMin: 'break_too_long' });
  }

  return { ...correction, breakMin: change.breakMin };
}
