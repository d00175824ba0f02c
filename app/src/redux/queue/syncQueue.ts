import { api } from '../../services/api';
import { isApiError, isRefusal, type RequestError } from '../../services/requestError';
import type { AppThunk } from '../store';
import { punchSender } from './punchSender';
import type { QueueItem } from './queueItem';
import { selectNextBatch, selectUnsentItems } from './queueSelectors';
import type { QueueSender } from './QueueSender';
import { QUEUE_SENDERS } from './queueSenders';
import { itemsSet } from './queueSlice';
import { deleteQueueItems, loadQueue } from './queueThunks';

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

function sendBatches(sender: QueueSender): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    await dispatch(loadQueue());
    if (!(await device.connectivity.isOnline())) {
      return;
    }

    // Each batch is selected anew: the user may have changed, or a new punch may be waiting.
    let items = selectNextBatch(getState(), sender);
    while (items.length > 0) {
      const { data, error } = await dispatch(sender.send(items));
      const answeredItems = error ? applyRefusal(items, error) : data;
      if (!answeredItems) {
        return;
      }

      await dispatch(saveAnsweredItems(answeredItems.map((item) => sender.redact?.(item) ?? item)));
      dispatch(api.util.invalidateTags([sender.topic]));
      await Promise.allSettled(items.map(async (item) => sender.deleteFiles?.(item, device.files)));
      items = selectNextBatch(getState(), sender);
    }
  };
}

/**
 * Sends the signed-in user's items of one kind, up to the first retryable failure. Each kind has
 * its own mutex, so a slow or failing photo upload delays no other kind.
 */
export function syncItems(sender: QueueSender): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncMutexes }) =>
    syncMutexes[sender.kind].runExclusive(() => dispatch(sendBatches(sender)));
}

/** Sends the punches and then every other kind. Resolves to true if nothing is left to send. */
export function syncQueue(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const otherSenders = QUEUE_SENDERS.filter((sender) => sender !== punchSender);

    await dispatch(syncItems(punchSender));
    await Promise.all(otherSenders.map((sender) => dispatch(syncItems(sender))));

    return selectUnsentItems(getState()).length === 0;
  };
}
