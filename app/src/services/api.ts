import type { Paged } from '@dinbahi/domain/api';
import { CHANGE_TOPICS, type ChangeTopic } from '@dinbahi/domain/realtime';
import { createApi, retry, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { CoreDeviceServices } from '../device/DeviceServices';
import type { AppDispatch } from '../redux/store';
import type { ApiRequest } from './httpClient';
import { isApiError, isRequestError, type RequestError } from './requestError';
import { sendRequest } from './sendRequest';

const MAX_READ_RETRIES = 2;
const RETRY_DELAY_MS = 250;

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, queryApi) => {
  const dispatch: AppDispatch<CoreDeviceServices> = queryApi.dispatch;

  return dispatch(sendRequest({ ...request, signal: queryApi.signal }));
};

/** A timeout is not retried, because the user has already waited for its whole length. */
function isTransientError(error: unknown): boolean {
  return isApiError(error)
    ? error.status >= 500
    : isRequestError(error) && error.kind === 'network';
}

/**
 * Features add endpoints with `api.injectEndpoints`. A read's argument is its cache key, so it
 * must hold the id of the business, outlet or staff record that the data belongs to.
 */
export const api = createApi({
  baseQuery: retry(baseQuery, {
    retryCondition: (error, _request, { attempt, baseQueryApi }) =>
      baseQueryApi.type === 'query' && attempt <= MAX_READ_RETRIES && isTransientError(error),
    backoff: (attempt) => new Promise((resolve) => setTimeout(resolve, attempt * RETRY_DELAY_MS)),
  }),
  tagTypes: CHANGE_TOPICS,
  // The default waits for every running request, so one slow upload would delay all updates.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Builds a mutation's `invalidatesTags`. A plain list would also invalidate after a failure. */
export function invalidateOnSuccess(
  ...topics: ChangeTopic[]
): (result: unknown, error: unknown) => ChangeTopic[] {
  return (_result, error) => (error ? [] : topics);
}

/** The page parameter of a cursor-paged list. It is null for the first page. */
export type PageCursor = string | null;

/** The `infiniteQueryOptions` of a cursor-paged list. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Paged): PageCursor => lastPage.nextCursor,
};
