import type { ChangeTopic } from '@dinbahi/domain/realtime';

import type { CoreThunk } from '../redux/store';
import { api } from './api';

/**
 * Refetches the reads of `topics`. RTK Query skips a read that is already running, although its
 * response may predate the change, so each of those runs again when it ends.
 */
export function refetchTopics(topics: ChangeTopic[]): CoreThunk {
  return (dispatch, getState) => {
    const runningQueries = dispatch(api.util.getRunningQueriesThunk());
    dispatch(api.util.invalidateTags(topics));

    runningQueries.forEach(async (query) => {
      await query;

      const changedQueries = api.util.selectInvalidatedBy(getState(), topics);
      if (changedQueries.some(({ queryCacheKey }) => queryCacheKey === query.queryCacheKey)) {
        void query.refetch();
      }
    });
  };
}
