import type { TrackingStatus } from '@dinbahi/domain/locations';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../authSlice';
import { languageSelected } from '../preferencesSlice';

export interface TrackingState {
  /** The system's permission is not consent: Android 9 grants it along with the scanner's. */
  disclosureAnswer: 'accepted' | 'declined' | null;
  lastPingAtMs: number | null;
  /** Null until the permissions have been read, and for someone who is not field staff. */
  status: TrackingStatus | null;
  /** Identifies the last status that the server received. */
  reportKey: string | null;
  /** True once this process has started the tracker, with a notification in the current language. */
  isStarted: boolean;
}

const initialState: TrackingState = {
  disclosureAnswer: null,
  lastPingAtMs: null,
  status: null,
  reportKey: null,
  isStarted: false,
};

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    disclosureAnswered(state, { payload }: PayloadAction<'accepted' | 'declined'>) {
      state.disclosureAnswer = payload;
    },
    pingRecorded(state, { payload }: PayloadAction<number>) {
      state.lastPingAtMs = payload;
    },
    statusReported(state, { payload }: PayloadAction<string | null>) {
      state.reportKey = payload;
    },
    trackerUpdated(state, { payload }: PayloadAction<Pick<TrackingState, 'status' | 'isStarted'>>) {
      state.status = payload.status;
      state.isStarted = payload.isStarted;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
    builder.addCase(languageSelected, (state) => {
      state.isStarted = false;
    });
  },
  selectors: {
    selectTracking: (state) => state,
  },
});

export const { disclosureAnswered, pingRecorded, statusReported, trackerUpdated } =
  trackingSlice.actions;
export const { selectTracking } = trackingSlice.selectors;
