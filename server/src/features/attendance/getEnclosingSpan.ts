import type { TimeSpan } from '@dinbahi/domain/schedule';
import { type DateRange, padRange } from '@dinbahi/domain/time';

/** Covers any time zone's offset plus a workday that runs into the next date. */
const PADDING_DAYS = 3;

/** Returns a span that contains the workdays of `range` under any schedule and time zone. */
export function getEnclosingSpan(range: DateRange): TimeSpan {
  const { from, to } = padRange(range, PADDING_DAYS);

  return { startMs: Date.parse(from), endMs: Date.parse(to) };
}
