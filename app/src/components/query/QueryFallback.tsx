import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeReadError } from '../../services/describeError';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { refreshQuery, type QueryResult } from './queryResult';

/** What a read with no data shows: its error with a retry, or the loading state. */
export function QueryFallback({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();

  return query.error && !query.isFetching ? (
    <ErrorState message={describeReadError(t, query.error)} onRetry={() => refreshQuery(query)} />
  ) : (
    <LoadingState />
  );
}
