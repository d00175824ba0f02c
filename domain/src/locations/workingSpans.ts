import type { DayCorrection, PunchKind } from '../attendance';
import type { TimeSpan } from '../schedule';
import { MINUTE_MS } from '../time';

interface WorkingDay {
  /** The result of `assignPunchKinds` for one workday. */
  punches: readonly { atMs: number; kind: PunchKind }[];
  workdayEndMs: number;
  correction: DayCorrection | null;
}

/**
 * Lists the spans of one workday in which a person's position may be kept: from each `in` to its
 * `out`, or to the workday's end. Corrected times can shorten them, and never extend them.
 */
export function listWorkingSpans({ punches, workdayEndMs, correction }: WorkingDay): TimeSpan[] {
  const checkOuts = punches.filter(({ kind }) => kind === 'out');
  const spans = punches
    .filter(({ kind }) => kind === 'in')
    .map((checkIn, index) => {
      const checkOut = checkOuts[index];
      // `endMs` is exclusive, and the check-out's own position belongs to the span.
      return { startMs: checkIn.atMs, endMs: checkOut ? checkOut.atMs + 1 : workdayEndMs };
    });

  return correction ? applyCorrection(spans, correction) : spans;
}

export function isInSpan(instantMs: number, { startMs, endMs }: TimeSpan): boolean {
  return startMs <= instantMs && instantMs < endMs;
}

function applyCorrection(spans: TimeSpan[], correction: DayCorrection): TimeSpan[] {
  // A class moves no `in` or `out`, and the trail is the person's evidence against a wrong absence.
  if ('class' in correction) {
    return spans;
  }

  // A corrected time has no seconds, so it stands for its whole minute.
  return spans
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, correction.inMs),
      endMs: Math.min(endMs, correction.outMs + MINUTE_MS),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
