import { isRefusal } from '../../services/requestError';

/** The part of an RTK Query hook's result that the query components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  requestId?: string;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

/**
 * Returns the data that a screen may show. The hook's own `data` is not that: it keeps the previous
 * argument's data while the next loads, and keeps data that the server has since refused.
 */
export function getQueryData<Data>(query: QueryResult<Data>): Data | undefined {
  return isRefusal(query.error) ? undefined : query.currentData;
}

/** Unlike `refetch`, does not throw for a skipped query. */
export function refreshQuery(query: QueryResult<unknown>): unknown {
  return query.isUninitialized ? undefined : query.refetch();
}
