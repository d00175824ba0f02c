import { formatTime } from '../../i18n';

/** Formats as `09:10–09:40`, or as one time when both fall in the same minute. */
export function formatTimeRange(startMs: number, endMs: number, timeZone: string): string {
  const start = formatTime(startMs, timeZone);
  const end = formatTime(endMs, timeZone);

  return start === end ? start : `${start}–${end}`;
}
