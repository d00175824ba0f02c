import type { ServerContext } from '../../context';
import { markNotificationsDelivered } from '../../push/queries';
import type { Actor } from '../access';

/** Records that the actor's phone has shown `ids`. Ids of other staff records are ignored. */
export async function acknowledgeNotifications(
  { db, clock, realtime }: ServerContext,
  actor: Actor,
  ids: string[],
): Promise<void> {
  const deliveredEvents = await markNotificationsDelivered(db, actor, ids, clock.now());
  const selfieEvents = deliveredEvents.filter(({ type }) => type === 'selfie_requested');

  // Supervisors see whether a selfie request has reached the phone.
  for (const { businessId, outletId, staffId } of actor.memberships) {
    if (selfieEvents.some((event) => event.staffId === staffId)) {
      realtime.publish({ topic: 'selfies', businessId, outletId, staffId });
    }
  }
}
