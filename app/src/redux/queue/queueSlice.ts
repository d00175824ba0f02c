import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueueItem } from './queueItem';

export const queueAdapter = createEntityAdapter<QueueItem>({
  sortComparer: (a, b) => a.atMs - b.atMs,
});

const initialState = queueAdapter.getInitialState({
  isLoaded: false,
  installationId: null as string | null,
});

export type QueueState = typeof initialState;

/** Mirrors the stored items of every user. `queueStorage` persists them, not redux-persist. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    itemsLoaded(state, { payload }: PayloadAction<QueueItem[]>) {
      queueAdapter.addMany(state, payload);
      state.isLoaded = true;
    },
    itemsSet: queueAdapter.setMany,
    itemsDeleted: queueAdapter.removeMany,
    installationIdLoaded(state, { payload }: PayloadAction<string>) {
      state.installationId = payload;
    },
  },
});

export const { installationIdLoaded, itemsDeleted, itemsLoaded, itemsSet } = queueSlice.actions;
