import type { ReactElement, ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';
import { getQueryData, type QueryResult } from './queryResult';
import { QueryStaleNote } from './QueryStaleNote';

export interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a read as part of a screen: loading, failed, or its data with any "Not updated" note. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const data = getQueryData(query);
  if (data === undefined) {
    return <QueryFallback query={query} />;
  }

  return (
    <>
      <QueryStaleNote query={query} />
      {children(data)}
    </>
  );
}
