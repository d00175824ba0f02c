import { getYear } from '@dinbahi/domain/leave';
import {
  addDays,
  getMonth,
  getWeekday,
  type DateRange,
  type LocalDate,
  type Month,
} from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

// Names come from the app's strings because Intl's output differs between Android versions.

const WEEKDAY_KEYS = {
  long: 'formats.weekdays',
  short: 'formats.shortWeekdays',
  narrow: 'formats.narrowWeekdays',
} as const;

/** `weekday` is 0 for Sunday through 6 for Saturday. */
export function formatWeekday(
  t: TFunction,
  weekday: number,
  width: keyof typeof WEEKDAY_KEYS = 'long',
): string {
  return t(WEEKDAY_KEYS[width], { returnObjects: true })[weekday] ?? '';
}

/** Formats as `September 2026`. */
export function formatMonth(t: TFunction, month: Month): string {
  return `${getMonthName(t, month, 'formats.months')} ${getYear(month)}`;
}

/** Formats as `22 September`. */
export function formatDate(t: TFunction, date: LocalDate): string {
  return `${getDayOfMonth(date)} ${getMonthName(t, date, 'formats.months')}`;
}

/** Formats as `22 Sep 2026`. */
export function formatDateWithYear(t: TFunction, date: LocalDate): string {
  return `${getDayOfMonth(date)} ${getMonthName(t, date, 'formats.shortMonths')} ${getYear(date)}`;
}

/** Formats as `Tuesday, 22 September`, or `Tue, 22 September` when `width` is `short`. */
export function formatDateWithWeekday(
  t: TFunction,
  date: LocalDate,
  width?: 'long' | 'short',
): string {
  return `${formatWeekday(t, getWeekday(date), width)}, ${formatDate(t, date)}`;
}

/** Formats as `Today`, `Yesterday` or the date, with its year when that differs from `today`'s. */
export function formatRelativeDate(t: TFunction, date: LocalDate, today: LocalDate): string {
  if (date === today) return t('formats.today');
  if (date === addDays(today, -1)) return t('formats.yesterday');

  return getYear(date) === getYear(today) ? formatDate(t, date) : formatDateWithYear(t, date);
}

/** Formats as `3–4 July` or `7 September – 6 October`, with years when the ends differ in year. */
export function formatDateRange(t: TFunction, { from, to }: DateRange): string {
  if (from === to) return formatDate(t, from);
  if (getMonth(from) === getMonth(to)) return `${getDayOfMonth(from)}–${formatDate(t, to)}`;

  const formatEnd = getYear(from) === getYear(to) ? formatDate : formatDateWithYear;
  return `${formatEnd(t, from)} – ${formatEnd(t, to)}`;
}

function getMonthName(
  t: TFunction,
  date: LocalDate | Month,
  key: 'formats.months' | 'formats.shortMonths',
): string {
  return t(key, { returnObjects: true })[Number(date.slice(5, 7)) - 1] ?? '';
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}
