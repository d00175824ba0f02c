import type { ScanContext } from '@dinbahi/domain/attendance';
import { createSlice } from '@reduxjs/toolkit';

import { scanApi } from '../services/scanApi';
import { signedOut } from './authSlice';

export interface ScanContextState {
  byStaffId: Record<string, ScanContext>;
}

const initialState: ScanContextState = { byStaffId: {} };

/** Offline scans depend on these responses, so they are kept outside the evicting read cache. */
export const scanContextSlice = createSlice({
  name: 'scanContext',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
    builder.addMatcher(scanApi.endpoints.getScanContext.matchFulfilled, (state, action) => ({
      byStaffId: { ...state.byStaffId, [action.meta.arg.originalArgs]: action.payload },
    }));
  },
  selectors: {
    selectScanContext: (state, staffId: string) => state.byStaffId[staffId],
  },
});

export const { selectScanContext } = scanContextSlice.selectors;
