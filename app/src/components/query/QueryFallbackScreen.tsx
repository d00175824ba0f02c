import type { ReactElement } from 'react';

import { Screen } from '../layout/Screen';
import { QueryFallback } from './QueryFallback';
import type { QueryResult } from './queryResult';

interface QueryFallbackScreenProps {
  title: string;
  query: QueryResult<unknown>;
}

/** Replaces a screen that cannot mount until `query` has data. */
export function QueryFallbackScreen({ title, query }: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
