import { type LocalDate, toLocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { type ActorMembership, selectOutletIdOnDate } from '../access';
import { findUnfinalisedPayMonth } from '../payroll/findUnfinalisedPayMonth';
import { lockOutletAssignments } from './lockOutletAssignments';

/** Soft-deletes an outlet with no staff and no pay to finalise, and deactivates its checkpoints. */
export async function deleteOutlet(
  { db, clock, realtime }: ServerContext,
  membership: ActorMembership,
  outletId: string,
): Promise<void> {
  const { businessId, timeZone } = membership;
  const now = clock.now();

  await db.transaction().execute(async (transaction) => {
    await lockOutletAssignments(transaction, outletId);
    if (await hasStaff(transaction, outletId, toLocalDate(now.getTime(), timeZone))) {
      throw new ApiError(409, 'outlet_has_staff', `outletId=${outletId} has staff records`);
    }

    // Another outlet may already have closed that month, and could then never pay it.
    const month = await findUnfinalisedPayMonth(transaction, membership, outletId, now.getTime());
    if (month) {
      const message = `outletId=${outletId} has pay in the draft for month=${month}`;
      throw new ApiError(409, 'outlet_has_draft_pay', message);
    }

    await transaction
      .updateTable('outlets')
      .set({ deletedAt: now })
      .where('id', '=', outletId)
      .execute();
    await transaction
      .updateTable('checkpoints')
      .set({ deactivatedAt: now })
      .where('outletId', '=', outletId)
      .where('deactivatedAt', 'is', null)
      .execute();
  });

  realtime.publish({ topic: 'outlets', businessId });
}

/** Counts records of any status, and transfers that are dated after `today`. */
async function hasStaff(db: Database, outletId: string, today: LocalDate): Promise<boolean> {
  const assignment = await db
    .selectFrom('outletAssignments')
    .innerJoin('staff', 'staff.id', 'outletAssignments.staffId')
    .select('staffId')
    .where('outletId', '=', outletId)
    .where((eb) => eb('effectiveFrom', '>', today).or(selectOutletIdOnDate(today), '=', outletId))
    .limit(1)
    .executeTakeFirst();

  return assignment !== undefined;
}
