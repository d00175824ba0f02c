import { MINUTES_PER_HOUR } from './units';

/** A wall-clock time in a business's time zone, as 24-hour `HH:mm`. */
export type TimeOfDay = string;

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}
