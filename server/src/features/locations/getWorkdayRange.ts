import { type DateRange, padRange, toLocalDate } from '@dinbahi/domain/time';

/** Returns the dates whose workdays can contain `records`, which must not be empty. */
export function getWorkdayRange(records: readonly { at: Date }[], timeZone: string): DateRange {
  const instantsMs = records.map(({ at }) => at.getTime());
  const from = toLocalDate(Math.min(...instantsMs), timeZone);
  const to = toLocalDate(Math.max(...instantsMs), timeZone);

  // An instant can belong to the workday of an adjacent date.
  return padRange({ from, to }, 1);
}
