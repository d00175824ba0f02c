import type { OutletList } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';

import { type QueryResult, QueryScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { NoOutletState } from './NoOutletState';

interface NoOutletScreenProps {
  title: string;
  query: QueryResult<OutletList>;
}

/** Replaces a screen that needs an outlet while the list is loading, has failed or is empty. */
export function NoOutletScreen({ title, query }: NoOutletScreenProps): ReactElement {
  const { businessName } = useMembership();

  return (
    <QueryScreen title={title} subtitle={businessName} query={query}>
      {() => <NoOutletState />}
    </QueryScreen>
  );
}
