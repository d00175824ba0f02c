import type { SelfieRequest } from '@dinbahi/domain/selfies';

import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';
import { storePings, type NewPing } from '../locations/storePings';
import { notifySupervisors } from '../notifications/notify';
import type { SelfieUpload } from './receiveSelfieUpload';

/** Stores the first photo that answers a request, also after its expiry. A repeat changes nothing. */
export async function submitSelfie(
  context: ServerContext,
  membership: ActorMembership,
  { id: selfieRequestId, requestedAt, requestedBy }: SelfieRequest,
  { photo, takenAtMs, isMocked, ...position }: SelfieUpload,
): Promise<void> {
  const { staffId, staffName, businessId, outletId } = membership;
  const receivedAt = context.clock.now();
  // The phone's clock can change between the capture and the upload.
  const takenAt = new Date(
    Math.min(Math.max(takenAtMs, Date.parse(requestedAt)), receivedAt.getTime()),
  );

  const ping: NewPing = { ...position, id: selfieRequestId, at: takenAt, source: 'selfie' };

  const stored = await context.db.transaction().execute(async (db) => {
    const updatedRow = await db
      .updateTable('selfieRequests')
      .set({ ...position, isMocked, takenAt, receivedAt })
      .where('id', '=', selfieRequestId)
      .where('receivedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!updatedRow) {
      return null;
    }

    await db.insertInto('selfiePhotos').values({ selfieRequestId, content: photo }).execute();

    return { pingCount: isMocked ? 0 : await storePings(db, membership, [ping]) };
  });
  if (!stored) {
    return;
  }

  context.realtime.publish({ topic: 'selfies', businessId, outletId, staffId });
  if (stored.pingCount > 0) {
    context.realtime.publish({ topic: 'locations', businessId, outletId });
  }
  await notifySupervisors(
    context,
    { businessId, outletId, recipientStaffId: requestedBy },
    { type: 'selfie_submitted', selfieRequestId, staffName },
  );
}
