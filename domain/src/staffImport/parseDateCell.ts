import { toLatinDigits } from '../text';
import type { LocalDate } from '../time';
import type { CellResult } from './cellParsers';
import { toMatchKey, toMatchKeys } from './toMatchKey';

export interface DateOptions {
  today: LocalDate;
  /** The column shows month-first order somewhere, so `03/04/2024` cannot be read day first. */
  hasMonthFirstDates: boolean;
}

const MONTH_KEYS = [
  'jan, january, जनवरी',
  'feb, february, फ़रवरी',
  'mar, march, मार्च',
  'apr, april, अप्रैल',
  'may, मई',
  'jun, june, जून',
  'jul, july, जुलाई',
  'aug, august, अगस्त',
  'sep, sept, september, सितंबर, सितम्बर',
  'oct, october, अक्टूबर, अक्तूबर',
  'nov, november, नवंबर, नवम्बर',
  'dec, december, दिसंबर, दिसम्बर',
].map(toMatchKeys);

// A time with a UTC offset is not matched, because its date depends on the time zone.
const LOCAL_TIME_SUFFIX = /[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?$/i;
const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?(\D+)(\d{4}|\d{2})$/i;
const MONTH_NAME_THEN_DAY = /^(\D+)(\d{1,2})(?:st|nd|rd|th)?[-, ]+(\d{4})$/i;
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;

/** Returns true for a date such as `04/25/2024`, which has no day-first reading. */
export function isMonthFirstDate(text: string): boolean {
  const [, first, second] = YEAR_LAST.exec(toDateText(text)) ?? [];

  return isMonthNumber(Number(first)) && !isMonthNumber(Number(second));
}

/** Returns `YYYY-MM-DD` for `localDateSchema`, which checks that the date exists. */
export function parseDateCell(text: string, options: DateOptions): CellResult<string> {
  const dateText = toDateText(text);
  if (SERIAL_NUMBER.test(dateText)) return { issueCode: 'serial_date' };
  if (options.hasMonthFirstDates && hasTwoReadings(dateText)) {
    return { issueCode: 'ambiguous_date' };
  }

  const [, day, month, year] = YEAR_LAST.exec(toDayFirstText(dateText)) ?? [];
  if (!day || !month || !year) return { issueCode: 'invalid_date' };

  const fullYear = expandYear(year, options.today);
  return { value: `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}

function toDateText(text: string): string {
  return toLatinDigits(text).replace(LOCAL_TIME_SUFFIX, '');
}

function isMonthNumber(value: number): boolean {
  return value <= MONTH_KEYS.length;
}

function hasTwoReadings(dateText: string): boolean {
  const [, first, second] = YEAR_LAST.exec(dateText) ?? [];

  return [first, second].map(Number).every(isMonthNumber) && Number(first) !== Number(second);
}

/** Rewrites `2024-01-05`, `01/25/2024`, `Jan 5, 2024` and `5 Jan 2024` as day/month/year. */
function toDayFirstText(dateText: string): string {
  if (isMonthFirstDate(dateText)) return dateText.replace(YEAR_LAST, '$2/$1/$3');

  return dateText
    .replace(YEAR_FIRST, '$3/$2/$1')
    .replace(MONTH_NAME_THEN_DAY, '$2 $1 $3')
    .replace(DAY_THEN_MONTH_NAME, (_match, day: string, monthName: string, year: string) => {
      const monthIndex = MONTH_KEYS.findIndex((keys) => keys.includes(toMatchKey(monthName)));
      return monthIndex === -1 ? '' : `${day}/${monthIndex + 1}/${year}`;
    });
}

/** A two-digit year is in the 2000s up to next year, and in the 1900s after that. */
function expandYear(year: string, today: LocalDate): string {
  if (year.length === 4) return year;

  const nextYear = Number(today.slice(0, 4)) + 1;
  return Number(`20${year}`) <= nextYear ? `20${year}` : `19${year}`;
}
