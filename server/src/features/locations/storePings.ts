import { isInSpan } from '@dinbahi/domain/locations';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { ActorMembership } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { getWorkdayRange } from './getWorkdayRange';
import { loadWorkingTimes, type WorkingTime } from './loadWorkingTimes';

export type NewPing = Omit<Tables['locationPings'], 'staffId'>;
export type PingOwner = Pick<ActorMembership, 'businessId' | 'staffId' | 'timeZone' | 'isField'>;

/**
 * Stores the pings that a field staff member took while checked in, and returns their count. A
 * known id changes nothing. The lock keeps a check-out from committing between check and insert.
 */
export async function storePings(
  transaction: Database,
  { businessId, staffId, timeZone, isField }: PingOwner,
  pings: readonly NewPing[],
): Promise<number> {
  if (!isField || pings.length === 0) {
    return 0;
  }
  await lockStaff(transaction, [staffId]);

  const filter = { businessId, staffIds: [staffId], range: getWorkdayRange(pings, timeZone) };
  const [workingTime] = await loadWorkingTimes(transaction, filter);

  return workingTime ? insertPingsInside(transaction, workingTime, pings) : 0;
}

export async function insertPingsInside(
  transaction: Database,
  { staffId, days }: WorkingTime,
  pings: readonly NewPing[],
): Promise<number> {
  const spans = days.flatMap((day) => day.spans);

  const rows = pings
    .filter(({ at }) => spans.some((span) => isInSpan(at.getTime(), span)))
    .map((ping) => ({ ...ping, staffId }));
  if (rows.length > 0) {
    await transaction
      .insertInto('locationPings')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  }

  return rows.length;
}
