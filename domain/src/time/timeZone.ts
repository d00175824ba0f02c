// 0.6 MB smaller than the full data. A zone keeps its last offset after 2030: that is right for
// India, but a zone with daylight saving needs a build with later years by then.
import moment from 'moment-timezone/builds/moment-timezone-with-data-1970-2030.js';

import type { Clock } from './clock';
import { formatUtcDate, type LocalDate } from './localDate';
import type { TimeOfDay } from './timeOfDay';
import { MINUTE_MS } from './units';

// These functions read offsets from the zone object, because building a moment in a time zone
// costs about 11 µs and they run for every scan and every workday.

export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

export function isTimeZone(timeZone: string): boolean {
  return moment.tz.names().includes(timeZone);
}

/** Returns the instant of a wall-clock time. A `minuteOfDay` from 1440 falls on a later date. */
export function toInstantMs(date: LocalDate, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;

  return wallClockMs + getZone(timeZone).parse(wallClockMs) * MINUTE_MS;
}

export function toLocalDate(instantMs: number, timeZone: string): LocalDate {
  return formatUtcDate(toWallClockMs(instantMs, timeZone));
}

export function getCurrentDate(clock: Clock, timeZone: string): LocalDate {
  return toLocalDate(clock.now().getTime(), timeZone);
}

export function formatTimeOfDay(instantMs: number, timeZone: string): TimeOfDay {
  return new Date(toWallClockMs(instantMs, timeZone)).toISOString().slice(11, 16);
}

function toWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs - getZone(timeZone).utcOffset(instantMs) * MINUTE_MS;
}

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`Unknown timeZone=${timeZone}`);
  }

  return zone;
}
