import type { TrackingStatus } from '@dinbahi/domain/locations';

import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';

export async function saveTrackingStatus(
  { db, realtime }: ServerContext,
  { businessId, outletId, staffId }: ActorMembership,
  status: TrackingStatus,
): Promise<void> {
  await db
    .insertInto('trackingStatuses')
    .values({ staffId, status })
    .onConflict((conflict) => conflict.column('staffId').doUpdateSet({ status }))
    .execute();

  realtime.publish({ topic: 'locations', businessId, outletId });
}
