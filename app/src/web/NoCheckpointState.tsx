import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components';
import { type QueryResult, refreshQuery } from '../components/query';

export function NoCheckpointState({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="qrCode"
      title={t('web.noCheckpoints.title')}
      message={t('web.noCheckpoints.message')}
      action={{
        label: t('web.noCheckpoints.refresh'),
        icon: 'refresh',
        onPress: () => refreshQuery(query),
      }}
    />
  );
}
