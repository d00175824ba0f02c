import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from '../authSlice';
import type { RootState } from '../rootReducer';
import type { QueueItem } from './queueItem';
import type { QueueSender } from './QueueSender';
import { queueAdapter } from './queueSlice';

const { selectAll } = queueAdapter.getSelectors((state: RootState) => state.queue);

/**
 * Selects the items that the session may see and send, oldest first. A session from a shared code
 * opens one staff record, and the server would reject the items of the user's other records.
 */
export const selectQueueItems = createSelector([selectAll, selectAccount], (items, account) =>
  items.filter(
    ({ userId, staffId }) =>
      userId === account?.user.id &&
      (account.scopeStaffId === null || account.scopeStaffId === staffId),
  ),
);

export const selectUnsentItems = createSelector([selectQueueItems], (items) =>
  items.filter((item) => item.status === 'pending'),
);

/** Selects the unsent items that the user made. Counting pings would hide an unsent scan. */
export const selectPendingItems = createSelector([selectUnsentItems], (items) =>
  items.filter((item) => item.kind !== 'ping'),
);

export const selectUnsentPings = createSelector([selectUnsentItems], (items) =>
  items.filter((item) => item.kind === 'ping'),
);

export const selectRejectedItems = createSelector([selectQueueItems], (items) =>
  items.filter((item) => item.status === 'rejected'),
);

export const selectPunchItems = createSelector([selectQueueItems], (items) =>
  items.filter((item) => item.kind === 'punch'),
);

/**
 * Selects what `sender` may send now. Every other kind waits for the punches: they decide wages,
 * and the server keeps a ping only after its check-in.
 */
export function selectNextBatch(state: RootState, sender: QueueSender): QueueItem[] {
  const unsentItems = selectUnsentItems(state);
  const hasUnsentPunch = unsentItems.some((item) => item.kind === 'punch');
  if (hasUnsentPunch && sender.kind !== 'punch') {
    return [];
  }

  return unsentItems.filter((item) => item.kind === sender.kind).slice(0, sender.batchSize);
}

export function selectPendingCount(state: RootState): number {
  return selectPendingItems(state).length;
}
