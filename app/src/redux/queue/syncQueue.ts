import { api } from '../../services/api';
import { isApiError, isRefusal, type RequestError } from '../../services/requestError';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import type { QueueItem } from './queueItem';
import { selectUnsentItems } from './queueSelectors';
import type { QueueSender } from './QueueSender';
import { QUEUE_SENDERS } from './queueSenders';
import { itemsSet } from './queueSlice';
import { deleteQueueItems, loadQueue } from './queueThunks';

interface Batch {
  sender: QueueSender;
  items: QueueItem[];
}

function selectNextBatch(state: RootState): Batch | undefined {
  const pendingItems = selectUnsentItems(state);

  return QUEUE_SENDERS.map((sender) => ({
    sender,
    items: pendingItems.filter((item) => item.kind === sender.kind).slice(0, sender.batchSize),
  })).find(({ items }) => items.length > 0);
}

/** Returns null if `error` allows a retry. */
function applyRefusal(items: QueueItem[], error: RequestError): QueueItem[] | null {
  return isApiError(error) && isRefusal(error)
    ? items.map((item) => ({ ...item, status: 'rejected', reason: error.code }))
    : null;
}

function isPastRetention(item: QueueItem, nowMs: number): boolean {
  return (
    item.status === 'received' &&
    QUEUE_SENDERS.some(
      ({ kind, retentionMs }) => kind === item.kind && nowMs - item.atMs >= retentionMs,
    )
  );
}

function saveAnsweredItems(items: QueueItem[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, queueStorage }) => {
    dispatch(itemsSet(items));

    const nowMs = device.clock.now().getTime();
    const allItems = Object.values(getState().queue.entities);

    // After a failed write an item is still pending on disk, so the next launch sends it again
    // and gets the same answer.
    await Promise.allSettled([
      queueStorage.saveItems(items.filter((item) => !isPastRetention(item, nowMs))),
      dispatch(deleteQueueItems(allItems.filter((item) => isPastRetention(item, nowMs)))),
    ]);
  };
}

function sendPendingItems(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    await dispatch(loadQueue());
    const isOnline = await device.connectivity.isOnline();

    // Each batch is selected anew: the user may have changed, and a new punch goes first.
    let batch = selectNextBatch(getState());
    while (batch && isOnline) {
      const { sender, items } = batch;
      const { data, error } = await dispatch(sender.send(items));
      const answeredItems = error ? applyRefusal(items, error) : data;
      if (!answeredItems) {
        return false;
      }

      await dispatch(saveAnsweredItems(answeredItems.map((item) => sender.redact?.(item) ?? item)));
      dispatch(api.util.invalidateTags([sender.topic]));
      await Promise.allSettled(items.map(async (item) => sender.deleteFiles?.(item, device.files)));
      batch = selectNextBatch(getState());
    }

    return batch === undefined;
  };
}

/**
 * Sends the signed-in user's pending items, after any running sync has ended. It stops at the
 * first retryable failure, and resolves to true if nothing is left to send.
 */
export function syncQueue(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { syncMutex }) =>
    syncMutex.runExclusive(() => dispatch(sendPendingItems()));
}
