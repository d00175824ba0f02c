import type { Account } from '@dinbahi/domain/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AuthState {
  /** Held in memory and in secure storage, never in the persisted state. */
  token: string | null;
  /** The last response of `GET /me`. It is outside the read cache, so it is never evicted. */
  account: Account | null;
  /** True if the server, not the user, ended the last session. */
  isSessionExpired: boolean;
  /** The last business that ended the user's access during this session. */
  formerEmployerName: string | null;
}

const initialState: AuthState = {
  token: null,
  account: null,
  isSessionExpired: false,
  formerEmployerName: null,
};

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
      if (state.token === null) {
        return;
      }

      const lostMembership = state.account?.memberships.find(
        ({ role, staffId }) =>
          role !== 'owner' && !payload.memberships.some((other) => other.staffId === staffId),
      );
      state.formerEmployerName = lostMembership?.businessName ?? state.formerEmployerName;
      state.account = payload;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionExpired: (state) => state.isSessionExpired,
    selectAccount: (state) => state.account,
    selectFormerEmployerName: (state) => state.formerEmployerName,
    /** False for a session from a code that an owner shared, which opens one staff record only. */
    selectIsFullSession: (state) => state.account?.scopeStaffId === null,
    selectUserId: (state) => state.account?.user.id ?? null,
  },
});

export const { accountLoaded, signedIn, signedOut } = authSlice.actions;
export const {
  selectAccount,
  selectFormerEmployerName,
  selectIsFullSession,
  selectIsSessionExpired,
  selectIsSignedIn,
  selectToken,
  selectUserId,
} = authSlice.selectors;
