import type { Account } from '@dinbahi/domain/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AuthState {
  /** Held in memory and in secure storage, never in the persisted state. */
  token: string | null;
  /** The last response of `GET /me`. It is outside the read cache, so it is never evicted. */
  account: Account | null;
  /** True if the server, not the user, ended the last session. */
  isSessionExpired: boolean;
}

const initialState: AuthState = { token: null, account: null, isSessionExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ token: string; account: Account | null }>) => ({
      ...initialState,
      ...payload,
    }),
    signedOut: (_state, { payload }: PayloadAction<{ isSessionExpired: boolean } | undefined>) => ({
      ...initialState,
      ...payload,
    }),
    accountLoaded(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionExpired: (state) => state.isSessionExpired,
    selectAccount: (state) => state.account,
    /** False for a session from a code that an owner shared, which opens one staff record only. */
    selectIsFullSession: (state) => state.account?.scopeStaffId === null,
    selectUserId: (state) => state.account?.user.id ?? null,
  },
});

export const { accountLoaded, signedIn, signedOut } = authSlice.actions;
export const {
  selectAccount,
  selectIsFullSession,
  selectIsSessionExpired,
  selectIsSignedIn,
  selectToken,
  selectUserId,
} = authSlice.selectors;
