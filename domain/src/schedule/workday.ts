import {
  addDays,
  type DateRange,
  getEffectiveEntry,
  getWeekday,
  listDates,
  type LocalDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstantMs,
  toLocalDate,
  toMinuteOfDay,
} from '../time';
import { type DatedSchedule, getShiftLengthMin, type Schedule } from './schedule';

/** How long after a late shift, or before an early one, a scan still belongs to that shift. */
const SHIFT_MARGIN_MIN = 4 * MINUTES_PER_HOUR;

/** One person's schedules. A workday depends on the schedules of the dates on both sides of it. */
export interface WorkCalendar {
  timeZone: string;
  schedules: readonly DatedSchedule[];
}

/** From `startMs` up to, but not including, `endMs`. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** The span whose scans count for `date`. */
export interface Workday extends TimeSpan {
  date: LocalDate;
  schedule: Schedule;
  shiftStartMs: number;
  shiftMin: number;
  isWeeklyOff: boolean;
}

export function getWorkday(calendar: WorkCalendar, date: LocalDate): Workday {
  const { schedule } = getEffectiveEntry(calendar.schedules, date);

  return {
    date,
    ...getWorkdaySpan(calendar, { from: date, to: date }),
    schedule,
    shiftStartMs: toInstantMs(date, toMinuteOfDay(schedule.shiftStart), calendar.timeZone),
    shiftMin: getShiftLengthMin(schedule),
    isWeeklyOff: schedule.weeklyOff.includes(getWeekday(date)),
  };
}

/** Returns the span from the start of the first workday of `range` to the end of its last. */
export function getWorkdaySpan(calendar: WorkCalendar, range: DateRange): TimeSpan {
  return {
    startMs: getWorkdayEndMs(calendar, addDays(range.from, -1)),
    endMs: getWorkdayEndMs(calendar, range.to),
  };
}

export function listWorkdays(calendar: WorkCalendar, range: DateRange): Workday[] {
  return listDates(range).map((date) => getWorkday(calendar, date));
}

/** Returns the date of the workday that contains `instantMs`. */
export function getWorkdayDate(calendar: WorkCalendar, instantMs: number): LocalDate {
  const date = toLocalDate(instantMs, calendar.timeZone);
  const previousDate = addDays(date, -1);

  if (instantMs < getWorkdayEndMs(calendar, previousDate)) {
    return previousDate;
  }

  return instantMs < getWorkdayEndMs(calendar, date) ? date : addDays(date, 1);
}

function getWorkdayEndMs({ schedules, timeZone }: WorkCalendar, date: LocalDate): number {
  const { schedule } = getEffectiveEntry(schedules, date);
  const { schedule: nextSchedule } = getEffectiveEntry(schedules, addDays(date, 1));

  return toInstantMs(date, getWorkdayEndMin(schedule, nextSchedule), timeZone);
}

/** Returns minutes from the midnight that starts the workday's date. */
function getWorkdayEndMin(schedule: Schedule, nextSchedule: Schedule): number {
  const shiftEndMin = toMinuteOfDay(schedule.shiftStart) + getShiftLengthMin(schedule);
  const nextShiftStartMin = MINUTES_PER_DAY + toMinuteOfDay(nextSchedule.shiftStart);
  const midpointMin = Math.floor((shiftEndMin + nextShiftStartMin) / 2);

  const nextMarginStartMin = nextShiftStartMin - SHIFT_MARGIN_MIN;
  if (nextMarginStartMin < MINUTES_PER_DAY) {
    // The margin before an early shift must not take the check-out of the shift before it.
    return nextMarginStartMin > shiftEndMin ? nextMarginStartMin : midpointMin;
  }

  return Math.max(MINUTES_PER_DAY, Math.min(shiftEndMin + SHIFT_MARGIN_MIN, midpointMin));
}
