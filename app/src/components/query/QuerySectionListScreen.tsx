import type { ReactElement } from 'react';

import {
  SectionListScreen,
  type ListSection,
  type SectionListScreenProps,
} from '../lists/SectionListScreen';
import { QueryFallback } from './QueryFallback';
import { getQueryData, refreshQuery, type QueryResult } from './queryResult';
import { QueryStaleNote } from './QueryStaleNote';

export interface QuerySectionListScreenProps<Data, Item> extends Omit<
  SectionListScreenProps<Item>,
  'sections' | 'onEndReached' | 'isLoadingMore'
> {
  query: QueryResult<Data>;
  getSections: (data: Data) => readonly ListSection<Item>[];
}

/** A virtualised list of one read. An infinite query loads its next page at the list's end. */
export function QuerySectionListScreen<Data, Item>({
  query,
  getSections,
  listHeader,
  emptyState,
  ...screenProps
}: QuerySectionListScreenProps<Data, Item>): ReactElement {
  const data = getQueryData(query);
  const isStale = data !== undefined && Boolean(query.error);
  const header = (isStale || listHeader) && (
    <>
      {isStale && <QueryStaleNote query={query} />}
      {listHeader}
    </>
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      query.fetchNextPage?.();
    }
  }

  return (
    <SectionListScreen
      onRefresh={() => refreshQuery(query)}
      {...screenProps}
      sections={data === undefined ? [] : getSections(data)}
      listHeader={header}
      emptyState={data === undefined ? <QueryFallback query={query} /> : emptyState}
      onEndReached={loadNextPage}
      isLoadingMore={query.isFetching && query.hasNextPage}
    />
  );
}
