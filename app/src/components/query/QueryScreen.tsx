import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '../layout/Screen';
import { QueryContent, type QueryContentProps } from './QueryContent';
import { refreshQuery } from './queryResult';

/** A scrolling screen of one read, with pull to refresh. */
export function QueryScreen<Data>({
  query,
  children,
  ...screenProps
}: Omit<ScreenProps, 'children'> & QueryContentProps<Data>): ReactElement {
  return (
    <Screen onRefresh={() => refreshQuery(query)} {...screenProps}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
