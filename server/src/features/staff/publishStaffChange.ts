import type { ChangeEvent, ChangeTopic } from '@dinbahi/domain/realtime';

import type { Realtime } from '../../realtime/realtime';

/** Every topic whose responses include a staff record's name, dates, outlet or pay. */
const DEPENDENT_TOPICS: ChangeTopic[] = [
  'staff',
  'attendance',
  'payroll',
  'outlets',
  'account',
  'signInRequests',
];

/** Without `id`, only the outlet's supervisors are told. */
export function publishStaffChange(
  realtime: Realtime,
  {
    id: staffId,
    businessId,
    outletId,
  }: Pick<ChangeEvent, 'businessId' | 'outletId'> & { id?: string },
  topics = DEPENDENT_TOPICS,
): void {
  for (const topic of topics) {
    realtime.publish({ topic, businessId, outletId, staffId });
  }
}
