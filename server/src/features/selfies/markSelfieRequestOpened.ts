import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';

/** Records the first time that the person opened the request. */
export async function markSelfieRequestOpened(
  { db, clock, realtime }: ServerContext,
  { staffId, businessId, outletId }: ActorMembership,
  selfieRequestId: string,
): Promise<void> {
  const updatedRow = await db
    .updateTable('selfieRequests')
    .set({ openedAt: clock.now() })
    .where('id', '=', selfieRequestId)
    .where('openedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();

  if (updatedRow) {
    realtime.publish({ topic: 'selfies', businessId, outletId, staffId });
  }
}
