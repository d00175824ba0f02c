import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

const MAX_OPENED_ID_COUNT = 100;

export interface InboxState {
  /** Oldest first. The server does not yet know of those that were opened offline. */
  openedBroadcastIds: string[];
}

const initialState: InboxState = { openedBroadcastIds: [] };

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    broadcastOpened(state, { payload }: PayloadAction<string>) {
      state.openedBroadcastIds = [...state.openedBroadcastIds, payload].slice(-MAX_OPENED_ID_COUNT);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectOpenedBroadcastIds: (state) => state.openedBroadcastIds,
  },
});

export const { broadcastOpened } = inboxSlice.actions;
export const { selectOpenedBroadcastIds } = inboxSlice.selectors;
