import { assignPunchKinds, type DayClass, type TimedPunch } from '../attendance';
import { getShiftLengthMin } from '../schedule';
import {
  formatTimeOfDay,
  type LocalDate,
  MINUTE_MS,
  type TimeOfDay,
  toInstantMs,
  toMinuteOfDay,
} from '../time';
import type { ReviewFlag, UnworkedClass } from './responses';
import type { CorrectionTimes, DayChange } from './schemas';

/** A rejected punch this close to another one is an attempt at the same arrival or departure. */
const RETRY_WINDOW_MS = 30 * MINUTE_MS;

/** An `out` this close to the shift's end is the departure, and not the start of a break. */
const DEPARTURE_WINDOW_MS = 30 * MINUTE_MS;

export interface AttemptedPunch extends TimedPunch {
  status: 'valid' | 'rejected';
}

interface DayShift {
  date: LocalDate;
  shiftStart: TimeOfDay;
  shiftEnd: TimeOfDay;
}

/**
 * Proposes the arrival and departure that `punches` show. A lone punch is paired with the shift's
 * start or end, whichever is farther from it.
 */
export function suggestCorrectionTimes(
  punches: readonly AttemptedPunch[],
  shift: DayShift,
  timeZone: string,
): CorrectionTimes {
  const startMs = toInstantMs(shift.date, toMinuteOfDay(shift.shiftStart), timeZone);
  const endMs = startMs + getShiftLengthMin(shift) * MINUTE_MS;
  const instantsMs = assignPunchKinds(dropRetries(punches))
    .filter(({ kind }) => kind !== 'ignored')
    .map(({ atMs }) => atMs);

  const [firstMs = startMs] = instantsMs;
  const isArrivalMissing = instantsMs.length === 1 && firstMs >= (startMs + endMs) / 2;
  const inMs = isArrivalMissing ? startMs : firstMs;
  const outMs = isArrivalMissing ? firstMs : getDepartureMs(instantsMs, endMs);

  return { inTime: formatTimeOfDay(inMs, timeZone), outTime: formatTimeOfDay(outMs, timeZone) };
}

/** Returns the correction that a review offers in one tap, or null if the day looks right. */
export function suggestReviewFix(
  day: { class: DayClass | null; flags: readonly ReviewFlag[]; unworkedClass: UnworkedClass },
  punches: readonly AttemptedPunch[],
  suggestedTimes: CorrectionTimes,
): DayChange | null {
  const { flags, unworkedClass } = day;
  const isPunchMissing =
    flags.includes('missing_check_out') ||
    dropRetries(punches).some(({ status }) => status === 'rejected');
  const hasWrongTimes = flags.includes('clock_skew') || flags.includes('scanned_after_correction');
  if (hasWrongTimes || (isPunchMissing && day.class !== 'full')) {
    return suggestedTimes;
  }

  const isPresenceUnproven =
    flags.includes('shared_device') || flags.includes('revoked_checkpoint_secret');
  return isPresenceUnproven && unworkedClass ? { class: unworkedClass } : null;
}

/** `instantsMs` alternate between in and out. */
function getDepartureMs(instantsMs: number[], shiftEndMs: number): number {
  const lastMs = instantsMs.at(-1) ?? shiftEndMs;
  if (instantsMs.length % 2 === 0) {
    return lastMs;
  }

  const lastOutMs = instantsMs.at(-2) ?? -Infinity;
  return lastOutMs >= shiftEndMs - DEPARTURE_WINDOW_MS ? lastOutMs : Math.max(lastMs, shiftEndMs);
}

function dropRetries(punches: readonly AttemptedPunch[]): AttemptedPunch[] {
  const keptPunches = punches.filter(({ status }) => status === 'valid');
  const rejectedPunches = punches.filter(({ status }) => status === 'rejected');

  for (const punch of rejectedPunches.sort((a, b) => a.atMs - b.atMs)) {
    if (keptPunches.every(({ atMs }) => Math.abs(atMs - punch.atMs) > RETRY_WINDOW_MS)) {
      keptPunches.push(punch);
    }
  }

  return keptPunches;
}
