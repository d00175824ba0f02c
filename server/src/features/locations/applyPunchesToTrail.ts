import type { Database } from '../../db/database';
import { deleteOffDutyPings } from './deleteOffDutyPings';
import { getWorkdayRange } from './getWorkdayRange';
import { type NewPing, type PingOwner, storePings } from './storePings';

/** Adds the positions of newly stored valid punches, and deletes the pings after a late check-out. */
export async function applyPunchesToTrail(
  transaction: Database,
  owner: PingOwner,
  punches: readonly Omit<NewPing, 'source'>[],
): Promise<void> {
  if (punches.length === 0) {
    return;
  }

  // Runs for everyone, since a person who is no longer field staff can still have pings.
  await deleteOffDutyPings(transaction, {
    businessId: owner.businessId,
    staffIds: [owner.staffId],
    range: getWorkdayRange(punches, owner.timeZone),
  });

  const pings = punches.map(({ id, at, lat, lng, accuracyM }): NewPing => ({
    id,
    at,
    lat,
    lng,
    accuracyM,
    source: 'scan',
  }));
  await storePings(transaction, owner, pings);
}
