import {
  assignPunchKinds,
  type DayClass,
  type PunchKind,
  summarisePunches,
  type TimedPunch,
} from '../attendance';
import { getShiftLengthMin, type TimeSpan } from '../schedule';
import {
  formatTimeOfDay,
  HOUR_MS,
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

/** A punch this close to the shift's end is the departure, and not the start or end of a break. */
const DEPARTURE_WINDOW_MS = 30 * MINUTE_MS;

/** A first valid punch this soon after the shift's start or a rejected punch is still the arrival. */
const ARRIVAL_WINDOW_MS = 3 * HOUR_MS;

export interface AttemptedPunch extends TimedPunch {
  status: 'valid' | 'rejected';
}

interface DayShift {
  date: LocalDate;
  shiftStart: TimeOfDay;
  shiftEnd: TimeOfDay;
}

/**
 * Proposes the arrival, departure and break that `punches` show. The shift's start or end takes the
 * place of a missing arrival or departure.
 */
export function suggestCorrectionTimes(
  punches: readonly AttemptedPunch[],
  shift: DayShift,
  timeZone: string,
): CorrectionTimes {
  const startMs = toInstantMs(shift.date, toMinuteOfDay(shift.shiftStart), timeZone);
  const endMs = startMs + getShiftLengthMin(shift) * MINUTE_MS;
  const scannedMs = assignPunchKinds(removeRetries(punches))
    .filter(({ kind }) => kind !== 'ignored')
    .map(({ atMs }) => atMs);

  const pairedPunches = completePairs(scannedMs, { startMs, endMs }).map((atMs, index) => {
    const kind: PunchKind = index % 2 === 0 ? 'in' : 'out';
    return { atMs, kind };
  });
  const { firstInMs, lastOutMs, gapMin } = summarisePunches(pairedPunches);

  return {
    inTime: formatTimeOfDay(firstInMs ?? startMs, timeZone),
    outTime: formatTimeOfDay(lastOutMs ?? endMs, timeZone),
    breakMin: gapMin,
  };
}

/** Returns the correction that a review offers in one tap, or null if the day looks right. */
export function suggestReviewFix(
  day: { class: DayClass | null; flags: readonly ReviewFlag[]; unworkedClass: UnworkedClass },
  punches: readonly AttemptedPunch[],
  suggestedTimes: CorrectionTimes,
): DayChange | null {
  const { flags, unworkedClass } = day;
  const unworkedFix = unworkedClass && { class: unworkedClass };
  // The day's stored punches came from a wrong clock, and were taken on another day.
  if (punches.length === 0) {
    return unworkedFix;
  }

  const isPunchMissing =
    flags.includes('missing_check_out') ||
    removeRetries(punches).some(({ status }) => status === 'rejected');
  const hasWrongTimes = flags.includes('clock_skew') || flags.includes('scanned_after_correction');
  if (hasWrongTimes || (isPunchMissing && day.class !== 'full')) {
    return suggestedTimes;
  }

  const isPresenceUnproven =
    flags.includes('shared_device') || flags.includes('revoked_checkpoint_secret');
  return isPresenceUnproven ? unworkedFix : null;
}

/** Adds the missing punch to an odd number of them, or removes the one that has no partner. */
function completePairs(instantsMs: number[], shift: TimeSpan): number[] {
  if (instantsMs.length % 2 === 0) {
    return instantsMs;
  }

  const firstMs = Math.min(...instantsMs);
  const withArrival = [shift.startMs, ...instantsMs];
  const withDeparture = [...instantsMs, shift.endMs];
  if (instantsMs.length === 1) {
    return firstMs < (shift.startMs + shift.endMs) / 2 ? withDeparture : withArrival;
  }

  const departuresMs = instantsMs.filter((atMs) => atMs >= shift.endMs - DEPARTURE_WINDOW_MS);
  if (departuresMs.length === 0) {
    return withDeparture;
  }
  if (departuresMs.length > 1) {
    return instantsMs.slice(0, -1);
  }
  if (firstMs - shift.startMs >= ARRIVAL_WINDOW_MS) {
    return withArrival;
  }

  // One end of the last break is missing, so its length is unknown.
  return [...instantsMs.slice(0, -2), ...departuresMs];
}

function removeRetries(punches: readonly AttemptedPunch[]): AttemptedPunch[] {
  const distinctPunches = punches.filter(({ status }) => status === 'valid');
  const rejectedPunches = punches.filter(({ status }) => status === 'rejected');
  const arrivalMs = Math.min(...distinctPunches.map(({ atMs }) => atMs));

  for (const punch of rejectedPunches.sort((a, b) => a.atMs - b.atMs)) {
    const isArrivalAttempt = punch.atMs < arrivalMs && arrivalMs - punch.atMs < ARRIVAL_WINDOW_MS;
    const isRetry = distinctPunches.some(
      ({ atMs }) => Math.abs(atMs - punch.atMs) <= RETRY_WINDOW_MS,
    );
    if (!isArrivalAttempt && !isRetry) {
      distinctPunches.push(punch);
    }
  }

  return distinctPunches;
}
