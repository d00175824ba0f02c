import type { DatedSchedule } from '../schedule';
import { type Employment, isEmployedOnDate } from '../staff';
import { type DateRange, getEffectiveEntry, getWeekday, listDates, type LocalDate } from '../time';
import type { LeaveSpan } from './leaveRequest';

/** Determines the dates on which one person is due at work. */
export interface LeaveCalendar {
  employment: Employment;
  schedules: readonly DatedSchedule[];
  /** Holidays, and dates corrected to `off`. Weekly offs come from `schedules`. */
  offDates: readonly LocalDate[];
}

export function listWorkingDates(calendar: LeaveCalendar, range: DateRange): LocalDate[] {
  return listDates(range).filter(
    (date) =>
      isEmployedOnDate(calendar.employment, date) &&
      !getEffectiveEntry(calendar.schedules, date).schedule.weeklyOff.includes(getWeekday(date)) &&
      !calendar.offDates.includes(date),
  );
}

export function countLeaveDays(calendar: LeaveCalendar, span: LeaveSpan): number {
  return listWorkingDates(calendar, span).length * getDayFraction(span);
}

export function getDayFraction({ halfDay }: LeaveSpan): number {
  return halfDay ? 0.5 : 1;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
