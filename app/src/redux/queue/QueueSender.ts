import type { ChangeTopic } from '@dinbahi/domain/realtime';

import type { Files } from '../../device/files/Files';
import type { ApiResult } from '../../services/httpClient';
import type { AppThunk } from '../store';
import type { QueueItem } from './queueItem';

/** Sends the queue items of one kind. */
export interface QueueSender<Item extends QueueItem = QueueItem> {
  kind: Item['kind'];
  batchSize: number;
  /** How long after its `atMs` a received item stays on the phone. 0 deletes it at once. */
  retentionMs: number;
  /** The reads to refetch after a batch. */
  topic: ChangeTopic;
  /**
   * Resolves to all of `items`, each now `received` or `rejected`. It must dispatch `sendRequest`
   * before its first `await`, so that the request carries the token of the items' user.
   */
  send(items: Item[]): AppThunk<Promise<ApiResult<Item[]>>>;
  /** Removes what must not stay on the phone once the server has answered. */
  redact?(item: Item): Item;
  /** Deletes the files of an item that the server has answered. */
  deleteFiles?(item: Item, files: Files): Promise<void>;
}
