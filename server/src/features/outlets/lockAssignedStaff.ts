import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import { lockStaff } from '../attendance/lockStaff';

/** Locks the staff with a past, current or future assignment to `outletIds`, and returns their ids. */
export async function lockAssignedStaff(
  transaction: Database,
  outletIds: readonly string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('outletAssignments')
    .select('staffId')
    .distinct()
    .where(matchIds('outletId', outletIds))
    .execute();

  const staffIds = rows.map(({ staffId }) => staffId);
  await lockStaff(transaction, staffIds);

  return staffIds;
}
