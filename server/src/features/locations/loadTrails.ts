import { groupBy } from '@dinbahi/domain/collections';
import { buildTrail, type DayTrail, type Ping } from '@dinbahi/domain/locations';

import type { Database } from '../../db/database';
import { matchIds, toEpochMs } from '../../db/expressions';
import { getEnclosingSpan } from '../attendance/getEnclosingSpan';
import type { StaffDaysFilter } from '../attendance/loadStaffCalendars';
import { loadWorkingTimes, type WorkingTime } from './loadWorkingTimes';

/**
 * Loads the trail of each workday that has a ping, keyed by staff id and oldest first, in four
 * queries. A person has about 55 pings a day in memory, so callers batch `staffIds` for long ranges.
 */
export async function loadTrails(
  db: Database,
  filter: StaffDaysFilter,
): Promise<Map<string, DayTrail[]>> {
  const workingTimes = await loadWorkingTimes(db, filter);

  const { startMs, endMs } = getEnclosingSpan(filter.range);
  const pings = await db
    .selectFrom('locationPings')
    .select(['staffId', toEpochMs('at').as('atMs'), 'lat', 'lng', 'accuracyM', 'source'])
    .where(matchIds('staffId', filter.staffIds))
    .where((eb) => eb.between('at', new Date(startMs), new Date(endMs)))
    .execute();
  const pingsByStaffId = groupBy(pings, ({ staffId }) => staffId);

  return new Map(
    workingTimes.map(({ staffId, days }) => [
      staffId,
      buildDayTrails(days, pingsByStaffId.get(staffId) ?? []),
    ]),
  );
}

/** Builds one person's trail for each of `days` that has a ping. */
export function buildDayTrails(days: WorkingTime['days'], pings: readonly Ping[]): DayTrail[] {
  return days
    .map(({ date, spans }) => ({ date, ...buildTrail(pings, spans) }))
    .filter(({ pingCount }) => pingCount > 0);
}
