import { DEFAULT_TIME_ZONE, toLocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { formatDateTime, formatTime } from '../../i18n';
import { useAppSelector } from '../../redux/hooks';
import { selectFetchedAtMs } from '../../redux/readCacheSlice';
import { selectMembership } from '../../redux/selectMembership';
import { StaleDataNote } from '../feedback/StaleDataNote';
import { refreshQuery, type QueryResult } from './queryResult';

/** Says how old the data of `query` is. Renders nothing unless its last refetch failed. */
export function QueryStaleNote({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const timeZone = useAppSelector(selectMembership)?.timeZone ?? DEFAULT_TIME_ZONE;
  const fetchedAtMs = useAppSelector((state) =>
    query.error && query.requestId ? selectFetchedAtMs(state, query.requestId) : undefined,
  );
  if (fetchedAtMs === undefined) {
    return null;
  }

  const isToday = toLocalDate(fetchedAtMs, timeZone) === toLocalDate(nowMs, timeZone);
  const time = isToday
    ? formatTime(fetchedAtMs, timeZone)
    : formatDateTime(t, fetchedAtMs, timeZone);

  return <StaleDataNote time={time} onRetry={() => refreshQuery(query)} />;
}
