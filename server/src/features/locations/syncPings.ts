import { MAX_CLOCK_SKEW_MS } from '@dinbahi/domain/attendance';
import {
  getRetentionCutoff,
  type PingInput,
  pingSchema,
  type SyncPingsInput,
  type SyncPingsResult,
} from '@dinbahi/domain/locations';

import type { ServerContext } from '../../context';
import type { Actor, ActorMembership } from '../access';
import { type NewPing, storePings } from './storePings';

/** Stores the actor's own pings from working time, and discards every other item. */
export async function syncPings(
  context: ServerContext,
  actor: Actor,
  input: SyncPingsInput,
): Promise<SyncPingsResult> {
  const now = context.clock.now();
  const minAtMs = getRetentionCutoff(now).getTime();
  const maxAtMs = now.getTime() + MAX_CLOCK_SKEW_MS;

  const pings = input.pings
    .flatMap((item) => pingSchema.safeParse(item).data ?? [])
    .filter(({ isMocked }) => !isMocked)
    .filter(({ at }) => minAtMs <= Date.parse(at) && Date.parse(at) <= maxAtMs);

  let acceptedCount = 0;
  for (const membership of actor.memberships) {
    const ownPings = pings.filter(({ staffId }) => staffId === membership.staffId);
    if (ownPings.length > 0) {
      acceptedCount += await commitPings(context, membership, ownPings.map(toNewPing));
    }
  }

  return { acceptedCount, discardedCount: input.pings.length - acceptedCount };
}

function toNewPing({ id, at, lat, lng, accuracyM }: PingInput): NewPing {
  return { id, at: new Date(at), lat, lng, accuracyM, source: 'tracker' };
}

async function commitPings(
  { db, realtime }: ServerContext,
  membership: ActorMembership,
  pings: NewPing[],
): Promise<number> {
  const acceptedCount = await db
    .transaction()
    .execute((transaction) => storePings(transaction, membership, pings));

  if (acceptedCount > 0) {
    const { businessId, outletId } = membership;
    realtime.publish({ topic: 'locations', businessId, outletId });
  }

  return acceptedCount;
}
