/**
 * Each item has its own storage key. Saving one therefore reads nothing, and neither a failed read
 * nor a corrupt entry can overwrite another item.
 *
 * An app update can arrive while items are unsent, so every release must load every earlier format.
 * To change the format, increase `FORMAT_VERSION`, convert older records in `parseRecord`, and add
 * a fixture beside `test/queue-v1.json`.
 */
import { z } from 'zod';

import type { KeyValueStorage } from '../../device/storage/KeyValueStorage';
import { createMutex } from './createMutex';
import { QUEUE_ITEM_STATUSES, type QueueItem } from './queueItem';

const FORMAT_VERSION = 1;
const STORAGE_KEY_PREFIX = 'queue:';

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  item: z.object({
    id: z.string(),
    userId: z.string(),
    staffId: z.string(),
    atMs: z.number(),
    status: z.enum(QUEUE_ITEM_STATUSES),
    reason: z.string().nullable(),
    kind: z.string(),
    payload: z.object({}),
  }),
});

/** Operations run one at a time, in call order. */
export interface QueueStorage {
  loadItems(): Promise<QueueItem[]>;
  saveItems(items: readonly QueueItem[]): Promise<void>;
  deleteItems(ids: readonly string[]): Promise<void>;
}

function isRecord(value: unknown): value is { item: QueueItem } {
  return recordSchema.safeParse(value).success;
}

/** Returns null for a corrupt record or one of a later format. Both stay on disk. */
function parseRecord(json: string | null): QueueItem | null {
  try {
    const record: unknown = JSON.parse(json ?? 'null');

    return isRecord(record) ? record.item : null;
  } catch {
    return null;
  }
}

export function createQueueStorage(storage: KeyValueStorage): QueueStorage {
  const { runExclusive } = createMutex();

  return {
    loadItems: () =>
      runExclusive(async () => {
        const keys = await storage.getAllKeys();
        const itemKeys = keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
        const entries = itemKeys.length > 0 ? await storage.multiGet(itemKeys) : [];

        return entries.flatMap(([, json]) => parseRecord(json) ?? []);
      }),

    saveItems: (items) =>
      runExclusive(async () => {
        for (const item of items) {
          const json = JSON.stringify({ formatVersion: FORMAT_VERSION, item });
          await storage.setItem(STORAGE_KEY_PREFIX + item.id, json);
        }
      }),

    deleteItems: (ids) =>
      runExclusive(() => storage.multiRemove(ids.map((id) => STORAGE_KEY_PREFIX + id))),
  };
}
