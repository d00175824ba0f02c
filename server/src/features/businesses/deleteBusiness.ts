import { matchesBusinessName } from '@dinbahi/domain/businesses';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { ActorMembership } from '../access';

/** Deletes the business. Foreign keys cascade to all of its records; user accounts remain. */
export async function deleteBusiness(
  { db, realtime }: ServerContext,
  { businessId, businessName }: ActorMembership,
  confirmationName: string,
): Promise<void> {
  if (!matchesBusinessName(confirmationName, businessName)) {
    const message = `confirmationName differs from the name of businessId=${businessId}`;
    throw new ApiError(400, 'business_name_mismatch', message, { confirmationName: 'invalid' });
  }

  const activeStaff = await db
    .selectFrom('staff')
    .select('id')
    .where('businessId', '=', businessId)
    .where('status', '=', 'active')
    .execute();

  await db.deleteFrom('businesses').where('id', '=', businessId).execute();

  for (const { id: staffId } of activeStaff) {
    realtime.disconnectStaff(staffId);
  }
}
