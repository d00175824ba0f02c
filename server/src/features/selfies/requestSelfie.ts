import { SELFIE_TIMEOUT_MS } from '@dinbahi/domain/selfies';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { notifyStaff } from '../notifications/notify';

/**
 * Resolves to the id of the person's pending request, which it creates if there is none. A retry or
 * a second supervisor therefore never asks the person twice.
 */
export async function requestSelfie(
  context: ServerContext,
  { membership, staff }: StaffAccess,
): Promise<string> {
  const { id: staffId, businessId, outletId, status } = staff;
  if (status !== 'active') {
    throw new ApiError(409, 'selfie_staff_not_active', `staffId=${staffId} has status=${status}`);
  }

  const requestedAt = context.clock.now();
  const expiresAt = new Date(requestedAt.getTime() + SELFIE_TIMEOUT_MS);

  const { selfieRequestId, isNew } = await context.db.transaction().execute(async (db) => {
    await lockStaff(db, [staffId]);

    const pendingRow = await db
      .selectFrom('selfieRequests')
      .select('id')
      .where('staffId', '=', staffId)
      .where('receivedAt', 'is', null)
      .where('expiresAt', '>', requestedAt)
      .executeTakeFirst();
    if (pendingRow) {
      return { selfieRequestId: pendingRow.id, isNew: false };
    }

    const newRow = await db
      .insertInto('selfieRequests')
      .values({ staffId, requestedBy: membership.staffId, requestedAt, expiresAt })
      .returning('id')
      .executeTakeFirstOrThrow();

    return { selfieRequestId: newRow.id, isNew: true };
  });

  if (isNew) {
    context.realtime.publish({ topic: 'selfies', businessId, outletId, staffId });
    await notifyStaff(context, [staffId], {
      type: 'selfie_requested',
      selfieRequestId,
      expiresAt: expiresAt.toISOString(),
    });
  }

  return selfieRequestId;
}
