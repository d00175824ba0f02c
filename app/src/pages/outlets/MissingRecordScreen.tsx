import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { type QueryResult, QueryScreen } from '../../components/query';

interface MissingRecordScreenProps {
  title: string;
  query: QueryResult<unknown>;
}

/** Replaces a detail screen while its list is loading, has failed or no longer holds the record. */
export function MissingRecordScreen({ title, query }: MissingRecordScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryScreen title={title} query={query}>
      {() => <Banner message={t('errors.not_found')} />}
    </QueryScreen>
  );
}
