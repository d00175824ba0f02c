import {
  DAY_MS,
  formatTimeOfDay,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_HOUR,
  toLocalDate,
} from '@dinbahi/domain/time';
import type { TFunction } from 'i18next';
import moment from 'moment';

import { formatDate } from './formatDates';

/** An ISO 8601 string from the API, or epoch milliseconds. */
type Instant = string | number;

/** Formats as `09:02`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(toEpochMs(instant), timeZone);
}

/** Formats as `22 September, 09:02`. */
export function formatDateTime(t: TFunction, instant: Instant, timeZone: string): string {
  const date = toLocalDate(toEpochMs(instant), timeZone);

  return `${formatDate(t, date)}, ${formatTime(instant, timeZone)}`;
}

/** Formats as `4 h 45 min`, omitting a part that is zero. */
export function formatDuration(t: TFunction, durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = Math.floor(durationMin % MINUTES_PER_HOUR);

  if (hours === 0) return t('formats.minutes', { minutes });
  if (minutes === 0) return t('formats.hours', { count: hours });
  return `${t('formats.hours', { count: hours })} ${t('formats.minutes', { minutes })}`;
}

/** Formats a duration under one hour as `14:05`. */
export function formatCountdown(remainingMs: number): string {
  return moment.utc(remainingMs).format('mm:ss');
}

/** Formats as `5 min ago`, in the largest whole unit. */
export function formatAge(t: TFunction, instant: Instant, nowMs: number): string {
  const ageMs = nowMs - toEpochMs(instant);

  if (ageMs < MINUTE_MS) return t('formats.justNow');
  if (ageMs < HOUR_MS) return t('formats.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('formats.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('formats.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}
