import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';

/** Android gives AsyncStorage 6 MB in total. The rest stays free for the offline queue. */
const MAX_CACHE_SIZE_BYTES = 2_000_000;
/** Android cannot read back an AsyncStorage value above about 2 MB. */
export const MAX_ENTRY_SIZE_BYTES = 1_000_000;
const MAX_ENTRY_COUNT = 200;

interface ReadCacheEntry {
  queryCacheKey: string;
  fetchedAtMs: number;
  sizeBytes: number;
}

export interface ReadCacheState {
  /** The index of the responses on disk, most recently fetched first. */
  entries: ReadCacheEntry[];
}

const initialState: ReadCacheState = { entries: [] };

function omitEntry(entries: ReadCacheEntry[], queryCacheKey: string): ReadCacheEntry[] {
  return entries.filter((entry) => entry.queryCacheKey !== queryCacheKey);
}

function evictOldestEntries(entries: ReadCacheEntry[]): ReadCacheEntry[] {
  let totalSizeBytes = 0;

  return entries.slice(0, MAX_ENTRY_COUNT).filter(({ sizeBytes }) => {
    totalSizeBytes += sizeBytes;
    return totalSizeBytes <= MAX_CACHE_SIZE_BYTES;
  });
}

export const readCacheSlice = createSlice({
  name: 'readCache',
  initialState,
  reducers: {
    responseCached(state, { payload }: PayloadAction<ReadCacheEntry>) {
      const otherEntries = omitEntry(state.entries, payload.queryCacheKey);
      state.entries = evictOldestEntries([payload, ...otherEntries]);
    },
    readCacheCleared: () => initialState,
    responseEvicted(state, { payload: queryCacheKey }: PayloadAction<string>) {
      state.entries = omitEntry(state.entries, queryCacheKey);
    },
  },
});

export const { readCacheCleared, responseCached, responseEvicted } = readCacheSlice.actions;

/** Returns when the data of the read with `requestId` last arrived from the server. */
export function selectFetchedAtMs(state: RootState, requestId: string): number | undefined {
  const [queryCacheKey, query] =
    Object.entries(state.api.queries).find(([, entry]) => entry?.requestId === requestId) ?? [];
  const cacheEntry = state.readCache.entries.find((entry) => entry.queryCacheKey === queryCacheKey);

  return cacheEntry?.fetchedAtMs ?? query?.fulfilledTimeStamp;
}
