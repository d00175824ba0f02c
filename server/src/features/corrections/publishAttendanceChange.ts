import type { ServerContext } from '../../context';
import type { StaffAccess } from '../access';

export function publishAttendanceChange(
  { realtime }: ServerContext,
  { businessId, outletId, id }: StaffAccess['staff'],
): void {
  realtime.publish({ topic: 'attendance', businessId, outletId, staffId: id });
}
