import { buildPreview, type CreateBroadcastInput, isSameContent } from '@dinbahi/domain/broadcasts';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import { type AccessContext, type ActorMembership, selectCurrentOutletId } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { notifyStaff } from '../notifications/notify';
import { findBroadcast } from './queries';

/** A repeat with the same `id` and content changes nothing, and notifies nobody. */
export async function sendBroadcast(
  context: ServerContext,
  sender: ActorMembership,
  input: CreateBroadcastInput,
): Promise<void> {
  const { db, clock, realtime } = context;

  const recipientIds = await db
    .transaction()
    .execute((transaction) => storeBroadcast({ db: transaction, clock }, sender, input));
  if (recipientIds === null) {
    return;
  }

  realtime.publish({
    topic: 'broadcasts',
    businessId: sender.businessId,
    outletId: input.outletId,
  });
  await notifyStaff(context, recipientIds, {
    type: 'broadcast_sent',
    broadcastId: input.id,
    senderName: sender.staffName,
    preview: buildPreview(input.body),
  });
}

/** Returns the recipients' staff ids, or null if the broadcast is already stored. */
async function storeBroadcast(
  context: AccessContext,
  sender: ActorMembership,
  input: CreateBroadcastInput,
): Promise<string[] | null> {
  const { db, clock } = context;

  // A retry can arrive while the first request is still running.
  await lockStaff(db, [sender.staffId]);
  const stored = await findBroadcast(db, input.id);
  if (stored?.senderStaffId === sender.staffId && isSameContent(stored, input)) {
    return null;
  }
  if (stored) {
    throw createInvalidInputError({ id: 'already_used' });
  }

  const recipientIds = await listRecipientIds(context, sender, input.outletId);
  if (recipientIds.length === 0) {
    const message = `No current staff other than the sender for outletId=${input.outletId}`;
    throw new ApiError(409, 'broadcast_has_no_recipients', message);
  }

  await db
    .insertInto('broadcasts')
    .values({
      ...input,
      businessId: sender.businessId,
      senderStaffId: sender.staffId,
      sentAt: clock.now(),
      recipientCount: recipientIds.length,
    })
    .execute();
  await sql`
    insert into broadcast_recipients (broadcast_id, staff_id)
    select ${input.id}, unnest(${recipientIds}::uuid[])
  `.execute(db);

  return recipientIds;
}

async function listRecipientIds(
  { db, clock }: AccessContext,
  sender: ActorMembership,
  outletId: string | null,
): Promise<string[]> {
  const rows = await db
    .selectFrom('staff')
    .select('id')
    .where('businessId', '=', sender.businessId)
    .where('status', '<>', 'inactive')
    .where('id', '<>', sender.staffId)
    .$if(outletId !== null, (query) =>
      query.where(selectCurrentOutletId(clock.now()), '=', outletId),
    )
    .execute();

  return rows.map(({ id }) => id);
}
