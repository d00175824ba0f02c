import { SECOND_MS } from '@dinbahi/domain/time';

import type { LocationFix, LocationService } from '../../device/location/LocationService';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;

/** With a less accurate centre, the default radius could reject scans at the outlet itself. */
const MAX_CENTRE_ACCURACY_M = 100;

export type CentreFailure =
  'denied' | 'blocked' | 'approximate' | 'services_off' | 'timeout' | 'inaccurate';

type CentreResult = { fix: LocationFix; failure?: never } | { fix?: never; failure: CentreFailure };

/** Requests location access, then takes a fix that is accurate enough for an outlet's centre. */
export async function measureCentre(location: LocationService): Promise<CentreResult> {
  const access = await location.requestForegroundAccess();
  if (access !== 'granted') {
    return { failure: access === 'undetermined' ? 'denied' : access };
  }

  const fix = await location.getFix(FIX_TIMEOUT_MS);
  if (!fix) {
    return { failure: 'timeout' };
  }

  return fix.accuracyM > MAX_CENTRE_ACCURACY_M ? { failure: 'inaccurate' } : { fix };
}
