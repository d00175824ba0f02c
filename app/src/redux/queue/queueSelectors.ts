import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from '../authSlice';
import type { RootState } from '../rootReducer';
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

export function selectPendingCount(state: RootState): number {
  return selectPendingItems(state).length;
}
