import { matchesBusinessName } from '@dinbahi/domain/businesses';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { ApiError } from '../../http/ApiError';
import type { ActorMembership } from '../access';

export async function deleteBusiness(
  { db, realtime }: ServerContext,
  { businessId, businessName }: ActorMembership,
  confirmationName: string,
): Promise<void> {
  if (!matchesBusinessName(confirmationName, businessName)) {
    const message = `confirmationName differs from the name of businessId=${businessId}`;
    throw new ApiError(400, 'business_name_mismatch', message, { confirmationName: 'invalid' });
  }

  for (const staffId of await deleteBusinessRecords(db, [businessId])) {
    realtime.disconnectStaff(staffId);
  }
}

/**
 * Deletes businesses, and returns the ids of their active staff. Foreign keys cascade to all of
 * their records; user accounts remain.
 */
export async function deleteBusinessRecords(
  db: Database,
  businessIds: string[],
): Promise<string[]> {
  const activeStaff = await db
    .selectFrom('staff')
    .select('id')
    .where(matchIds('businessId', businessIds))
    .where('status', '=', 'active')
    .execute();

  await db.deleteFrom('businesses').where(matchIds('id', businessIds)).execute();

  return activeStaff.map(({ id }) => id);
}
