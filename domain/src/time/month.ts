import moment from 'moment';

import { addDays, type DateRange, type LocalDate } from './localDate';

/** A calendar month as `YYYY-MM`. */
export type Month = string;

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  return moment.utc(month, 'YYYY-MM', 'en').add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthRange(month: Month): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
