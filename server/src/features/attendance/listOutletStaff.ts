import type { LocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { selectOutletIdOnDate } from '../access';

export interface StaffName {
  staffId: string;
  name: string;
}

/** Lists the records of any status that are assigned to the outlet on `date`, in name order. */
export function listOutletStaff(
  db: Database,
  { businessId, outletId }: { businessId: string; outletId: string },
  date: LocalDate,
): Promise<StaffName[]> {
  return db
    .selectFrom('staff')
    .select(['id as staffId', 'name'])
    .where('businessId', '=', businessId)
    .where(selectOutletIdOnDate(date), '=', outletId)
    .orderBy('name')
    .orderBy('id')
    .execute();
}
