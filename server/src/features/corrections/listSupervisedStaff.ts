import { getCurrentDate } from '@dinbahi/domain/time';

import type { AccessContext, OutletAccess } from '../access';
import { listOutletStaff, type StaffName } from '../attendance/listOutletStaff';

/** Lists the outlet's staff whose attendance the actor decides, which excludes a manager's own. */
export async function listSupervisedStaff(
  { db, clock }: AccessContext,
  { membership, outlet }: OutletAccess,
): Promise<StaffName[]> {
  const today = getCurrentDate(clock, membership.timeZone);
  const staff = await listOutletStaff(db, { ...membership, outletId: outlet.id }, today);

  return staff.filter(({ staffId }) => staffId !== membership.staffId);
}
