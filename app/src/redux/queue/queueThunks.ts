import { selectUserId } from '../authSlice';
import type { AppThunk } from '../store';
import type { NewQueueItem, QueueItem } from './queueItem';
import { installationIdLoaded, itemsDeleted, itemsLoaded, itemsSet } from './queueSlice';

const INSTALLATION_ID_KEY = 'installationId';

function loadItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage }) => {
    if (!getState().queue.isLoaded) {
      dispatch(itemsLoaded(await queueStorage.loadItems()));
    }
  };
}

function loadInstallationId(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (getState().queue.installationId !== null) {
      return;
    }

    let installationId = await device.storage.getItem(INSTALLATION_ID_KEY);
    if (installationId === null) {
      installationId = device.identity.createUuid();
      await device.storage.setItem(INSTALLATION_ID_KEY, installationId);
    }

    dispatch(installationIdLoaded(installationId));
  };
}

/** Never rejects: a failed read must not block new items, and each sync repeats it. */
export function loadQueue(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(loadItems()), dispatch(loadInstallationId())]);
  };
}

/**
 * Resolves once the item is on disk, and rejects if the write fails. Dispatch `syncQueue` next to
 * send it without waiting for the retry timer.
 */
export function enqueueItem(newItem: NewQueueItem): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage }) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      throw new Error(`Cannot enqueue an item of kind=${newItem.kind} with no signed-in user`);
    }

    const item: QueueItem = { ...newItem, userId, status: 'pending', reason: null };
    await queueStorage.saveItems([item]);
    dispatch(itemsSet([item]));
  };
}

export function deleteQueueItems(items: readonly QueueItem[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queueStorage }) => {
    const ids = items.map((item) => item.id);

    // AsyncStorage rejects an empty list of keys.
    if (ids.length > 0) {
      await queueStorage.deleteItems(ids);
      dispatch(itemsDeleted(ids));
    }
  };
}
