import type { SelfieRequest } from '@dinbahi/domain/selfies';

import type { ServerContext } from '../../context';
import type { ActorMembership } from '../access';
import { notifyStaff } from '../notifications/notify';
import type { SelfieUpload } from './receiveSelfieUpload';

/** Stores the first photo that answers a request, also after its expiry. A repeat changes nothing. */
export async function submitSelfie(
  context: ServerContext,
  membership: ActorMembership,
  { id: selfieRequestId, requestedAt, requestedBy }: SelfieRequest,
  { photo, takenAtMs, ...location }: SelfieUpload,
): Promise<void> {
  const { staffId, staffName, businessId, outletId } = membership;
  const receivedAt = context.clock.now();
  // The phone's clock can change between the capture and the upload.
  const takenAt = new Date(
    Math.min(Math.max(takenAtMs, Date.parse(requestedAt)), receivedAt.getTime()),
  );

  const isStored = await context.db.transaction().execute(async (db) => {
    const updatedRow = await db
      .updateTable('selfieRequests')
      .set({ ...location, takenAt, receivedAt })
      .where('id', '=', selfieRequestId)
      .where('receivedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!updatedRow) {
      return false;
    }

    await db.insertInto('selfiePhotos').values({ selfieRequestId, content: photo }).execute();

    return true;
  });

  if (isStored) {
    context.realtime.publish({ topic: 'selfies', businessId, outletId, staffId });
    await notifyStaff(context, [requestedBy], {
      type: 'selfie_submitted',
      selfieRequestId,
      staffName,
    });
  }
}
