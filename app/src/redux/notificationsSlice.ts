import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

const MAX_SHOWN_ID_COUNT = 100;

export interface NotificationsState {
  /** The server repeats a notification until an acknowledgement reaches it. Oldest first. */
  shownIds: string[];
  /** Android reports the same status before the first permission prompt as after a refusal. */
  isPermissionRequested: boolean;
}

const initialState: NotificationsState = { shownIds: [], isPermissionRequested: false };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationShown(state, { payload }: PayloadAction<string>) {
      state.shownIds = [...state.shownIds, payload].slice(-MAX_SHOWN_ID_COUNT);
    },
    permissionRequested(state) {
      state.isPermissionRequested = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectIsNotificationShown: (state, id: string) => state.shownIds.includes(id),
    selectIsPermissionRequested: (state) => state.isPermissionRequested,
  },
});

export const { notificationShown, permissionRequested } = notificationsSlice.actions;
export const { selectIsNotificationShown, selectIsPermissionRequested } =
  notificationsSlice.selectors;
