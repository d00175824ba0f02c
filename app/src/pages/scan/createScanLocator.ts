import { SECOND_MS } from '@dinbahi/domain/time';

import type { DeviceServices } from '../../device/DeviceServices';
import type { LocationFix } from '../../device/location/LocationService';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
/** A fix taken longer than this before or after a scan may be from another place. */
const MAX_FIX_OFFSET_MS = 30 * SECOND_MS;

interface FixAttempt {
  fix: LocationFix | null;
  startedAtMs: number;
  endedAtMs: number;
}

interface ScanLocator {
  /** Starts a fix, so that it is ready when a code is decoded. */
  prefetchFix(): void;
  /** Resolves to null if no fix was taken close to `scannedAtMs`. */
  getFix(scannedAtMs: number): Promise<LocationFix | null>;
}

// `fix.atMs` is not compared: on Android it is satellite time, and the phone's clock can differ.
function getFreshFix(attempt: FixAttempt, scannedAtMs: number): LocationFix | null {
  const isFresh = [attempt.startedAtMs, attempt.endedAtMs].every(
    (atMs) => Math.abs(atMs - scannedAtMs) <= MAX_FIX_OFFSET_MS,
  );

  return isFresh ? attempt.fix : null;
}

export function createScanLocator({
  clock,
  location,
}: Pick<DeviceServices, 'clock' | 'location'>): ScanLocator {
  let prefetch: Promise<FixAttempt> | null = null;

  async function attemptFix(): Promise<FixAttempt> {
    const startedAtMs = clock.now().getTime();
    const fix = await location.getFix(FIX_TIMEOUT_MS);

    return { fix, startedAtMs, endedAtMs: clock.now().getTime() };
  }

  return {
    prefetchFix() {
      prefetch = attemptFix();
    },
    async getFix(scannedAtMs) {
      const prefetchedFix = prefetch && getFreshFix(await prefetch, scannedAtMs);

      return prefetchedFix ?? getFreshFix(await attemptFix(), scannedAtMs);
    },
  };
}
