import { DAY_MS } from './units';

/** A calendar date in a business's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the date of `epochMs` in UTC, several times faster than `toISOString` does. */
export function formatUtcDate(epochMs: number): LocalDate {
  const date = new Date(epochMs);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');

  return `${date.getUTCFullYear()}-${month}-${day}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function countDays(range: DateRange): number {
  return Math.max(0, (Date.parse(range.to) - Date.parse(range.from)) / DAY_MS + 1);
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}

/** Returns `range` with `dayCount` more days at each end. */
export function padRange(range: DateRange, dayCount: number): DateRange {
  return { from: addDays(range.from, -dayCount), to: addDays(range.to, dayCount) };
}
