import type { SignInResult } from '@dinbahi/domain/auth';

import type { TokenStorage } from '../device/tokenStorage/TokenStorage';
import { accountApi } from '../services/accountApi';
import { api } from '../services/api';
import type { HttpClient } from '../services/httpClient';
import { hasErrorCode } from '../services/requestError';
import { accountLoaded, selectAccount, signedIn, signedOut } from './authSlice';
import type { CoreThunk, StartListening } from './store';

/** While this key exists, the stored token is kept only so that it can be revoked. */
const REVOCATION_PENDING_KEY = 'session:revocationPending';

/** Android's keystore can lose its key. An unreadable token means signing in again. */
function readStoredToken(tokenStorage: TokenStorage): Promise<string | null> {
  return tokenStorage.getToken().catch(() => null);
}

/** Returns true once the server no longer accepts `token`. */
async function revokeToken(httpClient: HttpClient, token: string): Promise<boolean> {
  const { error } = await httpClient.send({ method: 'POST', url: '/auth/sign-out' }, token);

  return !error || hasErrorCode(error, 'unauthenticated');
}

function getTokenToRevoke(): CoreThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { device }) => {
    const isPending = (await device.storage.getItem(REVOCATION_PENDING_KEY)) !== null;

    return isPending ? readStoredToken(device.tokenStorage) : null;
  };
}

/** Completes a sign-out on the server. It does nothing if none is pending. */
export function revokePendingToken(): CoreThunk<Promise<void>> {
  return async (dispatch, _getState, { device, httpClient }) => {
    const token = await dispatch(getTokenToRevoke());
    const isRevoked = token !== null && (await revokeToken(httpClient, token));

    // A sign-in may have replaced the stored token during the request.
    if (isRevoked && token === (await dispatch(getTokenToRevoke()))) {
      await device.tokenStorage.deleteToken();
    }
  };
}

export function restoreSession(): CoreThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const token = await readStoredToken(device.tokenStorage);

    if (token === null || token === (await dispatch(getTokenToRevoke()))) {
      dispatch(signedOut());
      void dispatch(revokePendingToken());
    } else {
      dispatch(signedIn({ token, account: selectAccount(getState()) }));
    }
  };
}

export function startSession({ token, ...account }: SignInResult): CoreThunk<Promise<void>> {
  return async (dispatch, _getState, { device, httpClient }) => {
    const previousToken = await dispatch(getTokenToRevoke());
    if (previousToken !== null) {
      void revokeToken(httpClient, previousToken);
      await device.tokenStorage.deleteToken();
    }

    await device.storage.removeItem(REVOCATION_PENDING_KEY);
    await device.tokenStorage.setToken(token);
    dispatch(signedIn({ token, account }));
  };
}

/** Signs out at once, also offline. The token is revoked as soon as the server is reachable. */
export function signOut(): CoreThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.storage.setItem(REVOCATION_PENDING_KEY, 'true');
    dispatch(signedOut());
    void dispatch(revokePendingToken());
  };
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: accountApi.endpoints.getAccount.matchFulfilled,
    effect: (_action, { dispatch, getState }) => {
      // Unlike the payload, the cached value keeps the references of unchanged memberships.
      const { data } = accountApi.endpoints.getAccount.select()(getState());
      if (data) {
        dispatch(accountLoaded(data));
      }
    },
  });
  startListening({
    actionCreator: signedOut,
    effect: async ({ payload }, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      if (payload?.isSessionExpired) {
        await extra.device.tokenStorage.deleteToken();
      }
    },
  });
}
