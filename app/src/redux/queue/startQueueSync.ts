import { MINUTE_MS, SECOND_MS } from '@dinbahi/domain/time';

import type { Unsubscribe } from '../../device/Unsubscribe';
import { selectUserId } from '../authSlice';
import type { AppRuntime } from '../createAppRuntime';
import { observeStore } from '../observeStore';
import type { RootState } from '../rootReducer';
import { selectNextBatch } from './queueSelectors';
import type { QueueSender } from './QueueSender';
import { QUEUE_SENDERS } from './queueSenders';
import { loadQueue } from './queueThunks';
import { syncItems, syncQueue } from './syncQueue';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

function selectNeedsSync(state: RootState, sender: QueueSender): boolean {
  return !state.queue.isLoaded || selectNextBatch(state, sender).length > 0;
}

/** Repeats `attempt` until stopped, doubling the delay between attempts up to its maximum. */
function startRetryLoop(attempt: () => Promise<unknown>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleAttempt(delayMs: number): void {
    if (isStopped) {
      return;
    }

    timer = setTimeout(() => {
      void attempt().finally(() => scheduleAttempt(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS)));
    }, delayMs);
  }

  scheduleAttempt(FIRST_RETRY_DELAY_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** Loads the queue, and syncs it on launch, sign-in, reconnect and foreground, and on a timer. */
export async function startQueueSync({ device, store }: AppRuntime): Promise<Unsubscribe> {
  await store.dispatch(loadQueue());

  function syncIf(condition: boolean): void {
    if (condition && QUEUE_SENDERS.some((sender) => selectNeedsSync(store.getState(), sender))) {
      void store.dispatch(syncQueue());
    }
  }

  function startRetries(sender: QueueSender): Unsubscribe {
    return observeStore(
      store,
      (state) => selectNeedsSync(state, sender),
      (needsSync) =>
        needsSync ? startRetryLoop(() => store.dispatch(syncItems(sender))) : undefined,
    );
  }

  let wasOnline = true;
  const subscriptions = [
    observeStore(store, selectUserId, (userId) => syncIf(userId !== null)),
    device.appState.subscribe(syncIf),
    device.connectivity.subscribe((isOnline) => {
      syncIf(isOnline && !wasOnline);
      wasOnline = isOnline;
    }),
    ...QUEUE_SENDERS.map(startRetries),
  ];

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
