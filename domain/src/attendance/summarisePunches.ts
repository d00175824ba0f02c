import { countMinutesBetween } from '../time';
import type { PunchKind } from './punchKinds';

export interface PunchSummary {
  firstInMs: number | null;
  lastOutMs: number | null;
  /** The time of an `in` that has no `out` yet. */
  openInMs: number | null;
  /** The sum of the closed in–out pairs. */
  workedMin: number;
  /** The time between closed pairs. A stray scan after work is therefore not the end of a break. */
  gapMin: number;
}

export const EMPTY_PUNCH_SUMMARY: Readonly<PunchSummary> = {
  firstInMs: null,
  lastOutMs: null,
  openInMs: null,
  workedMin: 0,
  gapMin: 0,
};

/** `punches` is the result of `assignPunchKinds` for one workday. */
export function summarisePunches(
  punches: readonly { atMs: number; kind: PunchKind }[],
): PunchSummary {
  const summary = { ...EMPTY_PUNCH_SUMMARY };

  for (const { atMs, kind } of punches) {
    if (kind === 'in') {
      summary.firstInMs ??= atMs;
      summary.openInMs = atMs;
    } else if (kind === 'out' && summary.openInMs !== null) {
      summary.workedMin += countMinutesBetween(summary.openInMs, atMs);
      summary.gapMin += countMinutesBetween(
        summary.lastOutMs ?? summary.openInMs,
        summary.openInMs,
      );
      summary.lastOutMs = atMs;
      summary.openInMs = null;
    }
  }

  return summary;
}
