import {
  CHANGE_TOPICS,
  type ChangeTopic,
  type ServerToClientEvents,
} from '@dinbahi/domain/realtime';
import { SECOND_MS } from '@dinbahi/domain/time';
import debounce from 'lodash.debounce';
import { io, type Socket } from 'socket.io-client';

import type { Unsubscribe } from '../device/Unsubscribe';
import { selectToken } from '../redux/authSlice';
import type { AppRuntime } from '../redux/createAppRuntime';
import { observeStore } from '../redux/observeStore';
import { api } from './api';
import { receiveNotifications } from './receiveNotifications';

/** The first change of a burst is fetched at once, and the others after this long without a change. */
const INVALIDATION_DELAY_MS = 2 * SECOND_MS;
/** The refetch interval while changes keep coming, as at the start of a large outlet's shift. */
const MAX_INVALIDATION_DELAY_MS = 10 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

function openConnection({ apiUrl, device, store }: AppRuntime, token: string): Unsubscribe {
  const changedTopics = new Set<ChangeTopic>();
  const flushChanges = debounce(
    () => {
      store.dispatch(api.util.invalidateTags([...changedTopics]));
      changedTopics.clear();
    },
    INVALIDATION_DELAY_MS,
    { leading: true, maxWait: MAX_INVALIDATION_DELAY_MS },
  );

  function invalidateTopics(topics: readonly ChangeTopic[]): void {
    topics.forEach((topic) => changedTopics.add(topic));
    flushChanges();
  }

  const socket: Socket<ServerToClientEvents> = io(apiUrl, {
    auth: { token },
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  const reconnectLater = debounce(() => socket.connect(), MAX_RECONNECT_DELAY_MS);

  socket.on('change', ({ topic }) => invalidateTopics([topic]));
  socket.on('notification', (notification) => {
    void store.dispatch(receiveNotifications([notification]));
  });
  // Changes made while there was no connection are not replayed.
  socket.on('connect', () => invalidateTopics(CHANGE_TOPICS));

  // Socket.IO does not reconnect after the server closes or refuses a connection, which it does
  // when the user's access changes. Fetching the account then shows the change or ends the session.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      invalidateTopics(['account']);
      reconnectLater();
    }
  });

  let wasOnline = true;
  const unsubscribeFromConnectivity = device.connectivity.subscribe((isOnline) => {
    if (isOnline && !wasOnline) {
      // Skips the rest of the reconnection backoff.
      socket.disconnect().connect();
    }
    wasOnline = isOnline;
  });

  return () => {
    unsubscribeFromConnectivity();
    socket.disconnect();
    flushChanges.cancel();
    reconnectLater.cancel();
  };
}

/** Keeps one Socket.IO connection open while a user is signed in, and refetches what changes. */
export function startLiveUpdates(runtime: AppRuntime): Unsubscribe {
  return observeStore(runtime.store, selectToken, (token) =>
    token === null ? undefined : openConnection(runtime, token),
  );
}
