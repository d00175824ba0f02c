import type { LeaveContext, LeaveReservation } from '@dinbahi/domain/leave';

import { useAppSelector } from '../../../redux/hooks';
import type { LeaveRequestItem } from '../../../redux/queue/queueItem';
import { selectQueueItems } from '../../../redux/queue/queueSelectors';

export function useQueuedLeave(staffId: string): LeaveRequestItem[] {
  return useAppSelector(selectQueueItems)
    .filter((item) => item.kind === 'leaveRequest')
    .filter((item) => item.staffId === staffId);
}

/** Makes unsent requests reserve quota and dates, as they will once the server has them. */
export function reserveQueuedLeave(
  context: LeaveContext,
  items: readonly LeaveRequestItem[],
): LeaveContext {
  const storedIds = new Set(context.reservations.map(({ id }) => id));
  const unsentReservations = items
    .filter(({ id, status }) => status === 'pending' && !storedIds.has(id))
    .map(({ id, payload }): LeaveReservation => ({ ...payload, id, status: 'pending' }));

  return { ...context, reservations: [...context.reservations, ...unsentReservations] };
}
