import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';

/** A repeat changes nothing. One statement sets the time and the count, so they always agree. */
export async function markBroadcastRead(
  { db, clock, realtime }: ServerContext,
  { businessId, staffId }: ActorMembership,
  broadcastId: string,
): Promise<void> {
  const { rows } = await sql<{ outletId: string | null }>`
    with receipt as (
      update broadcast_recipients set read_at = ${clock.now()}
      where broadcast_id = ${broadcastId} and staff_id = ${staffId} and read_at is null
      returning broadcast_id
    )
    update broadcasts set read_count = read_count + 1
    from receipt
    where broadcasts.id = receipt.broadcast_id
    returning outlet_id
  `.execute(db);

  const [broadcast] = rows;
  if (broadcast) {
    realtime.publish({ topic: 'broadcasts', businessId, outletId: broadcast.outletId, staffId });
  }
}
