/**
 * Keeps the last response of each read on disk, one storage key per response, and shows it while
 * that read runs or after it fails. Persisting RTK Query's own state would not do: it deletes the
 * data of every unmounted screen on invalidation, focus and reconnect.
 */
import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from '../services/api';
import { isRefusal } from '../services/requestError';
import { accountLoaded, selectAccount, selectUserId, signedOut } from './authSlice';
import {
  MAX_ENTRY_SIZE_BYTES,
  readCacheCleared,
  responseCached,
  responseEvicted,
} from './readCacheSlice';
import type { RootState } from './rootReducer';
import type { CoreThunk, StartListening } from './store';

const STORAGE_KEY_PREFIX = 'readCache:';
const NON_ASCII_CHARACTERS = /[\u0080-\uFFFF]/g;

interface QueryDescription {
  queryCacheKey: string;
  endpointName: string;
  originalArgs: unknown;
}

interface QueryAction extends UnknownAction {
  payload: unknown;
  meta: { arg: QueryDescription };
}

function matchQueryAction(
  stage: 'pending' | 'fulfilled' | 'rejected',
): (action: UnknownAction) => action is QueryAction {
  return (action): action is QueryAction =>
    action.type === `${api.reducerPath}/executeQuery/${stage}`;
}

function getStorageKey(state: RootState, queryCacheKey: string): string {
  return `${STORAGE_KEY_PREFIX}${selectUserId(state)}:${queryCacheKey}`;
}

/** Returns an upper bound of the UTF-8 size: a UTF-16 code unit takes at most 3 bytes. */
function estimateSizeBytes(text: string): number {
  return text.length + 2 * (text.match(NON_ASCII_CHARACTERS)?.length ?? 0);
}

/** Deletes every response on disk that the index does not list for the current user. */
function deleteUnindexedResponses(): CoreThunk<Promise<void>> {
  return async (_dispatch, getState, { device }) => {
    const storageKeys = await device.storage.getAllKeys();

    const state = getState();
    const indexedKeys = new Set(
      state.readCache.entries.map((entry) => getStorageKey(state, entry.queryCacheKey)),
    );
    const unindexedKeys = storageKeys.filter(
      (key) => key.startsWith(STORAGE_KEY_PREFIX) && !indexedKeys.has(key),
    );

    if (unindexedKeys.length > 0) {
      await device.storage.multiRemove(unindexedKeys);
    }
  };
}

function deleteResponse(queryCacheKey: string): CoreThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(responseEvicted(queryCacheKey));
    return dispatch(deleteUnindexedResponses());
  };
}

function saveResponse(queryCacheKey: string): CoreThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const data = getState().api.queries[queryCacheKey]?.data;
    if (data === undefined) {
      return;
    }

    const json = JSON.stringify(data);
    const sizeBytes = estimateSizeBytes(json);
    if (sizeBytes > MAX_ENTRY_SIZE_BYTES) {
      return dispatch(deleteResponse(queryCacheKey));
    }

    const fetchedAtMs = device.clock.now().getTime();
    dispatch(responseCached({ queryCacheKey, fetchedAtMs, sizeBytes }));
    try {
      await device.storage.setItem(getStorageKey(getState(), queryCacheKey), json);
    } catch {
      // On a full disk, the previous response would otherwise remain under the new `fetchedAtMs`.
      dispatch(responseEvicted(queryCacheKey));
    }
    await dispatch(deleteUnindexedResponses());
  };
}

function loadResponse(query: QueryDescription): CoreThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { queryCacheKey, endpointName, originalArgs } = query;
    const storageKey = getStorageKey(getState(), queryCacheKey);

    function needsCachedData(): boolean {
      const { api: apiState, readCache } = getState();
      const queryState = apiState.queries[queryCacheKey];
      const isIndexed = readCache.entries.some((entry) => entry.queryCacheKey === queryCacheKey);
      return isIndexed && queryState !== undefined && queryState.data === undefined;
    }

    const json = needsCachedData() ? await device.storage.getItem(storageKey) : null;

    // The response, or a sign-out, may have come while the disk was read.
    if (json !== null && needsCachedData()) {
      // `api` is typed without the endpoints that features inject.
      const entry = { endpointName, arg: originalArgs, value: JSON.parse(json) } as never;
      dispatch(api.util.upsertQueryEntries([entry], { keepRequestState: true }));
    }
  };
}

/** Returns true if a membership has ended, or a manager has lost that role or changed outlet. */
function hasLostAccess(state: RootState, previousState: RootState): boolean {
  const memberships = selectAccount(state)?.memberships ?? [];
  const previousMemberships = selectAccount(previousState)?.memberships ?? [];

  return previousMemberships.some(({ staffId, role, outletId }) => {
    const current = memberships.find((membership) => membership.staffId === staffId);
    const hasSameScope = current?.role === role && current.outletId === outletId;
    return role === 'manager' ? !hasSameScope : !current;
  });
}

export function addReadCacheListeners(startListening: StartListening): void {
  startListening({
    predicate: matchQueryAction('pending'),
    effect: ({ meta }, { dispatch }) => dispatch(loadResponse(meta.arg)),
  });
  startListening({
    predicate: matchQueryAction('fulfilled'),
    effect: ({ meta }, { dispatch }) => dispatch(saveResponse(meta.arg.queryCacheKey)),
  });
  startListening({
    predicate: matchQueryAction('rejected'),
    effect: async ({ meta, payload }, { dispatch }) => {
      if (isRefusal(payload)) {
        await dispatch(deleteResponse(meta.arg.queryCacheKey));
      }
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      signedOut.match(action) ||
      (accountLoaded.match(action) && hasLostAccess(state, previousState)),
    effect: (_action, { dispatch }) => {
      dispatch(readCacheCleared());
      return dispatch(deleteUnindexedResponses());
    },
  });
}
