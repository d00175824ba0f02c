import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { QueryListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import type { AppScreenProps } from '../../navigation';
import { useListSelfieRequestsInfiniteQuery } from '../../services/selfiesApi';
import { SelfieRequestRow } from './SelfieRequestRow';

export function SelfiesScreen({ route: { params } }: AppScreenProps<'Selfies'>): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const query = useListSelfieRequestsInfiniteQuery(params?.staffId ?? membership.staffId);

  return (
    <QueryListScreen
      title={t(params ? 'selfies.title' : 'selfies.myTitle')}
      subtitle={params?.staffName}
      query={query}
      getItems={({ pages }) => pages.flatMap((page) => page.selfieRequests)}
      getKey={(request) => request.id}
      renderItem={(request) => <SelfieRequestRow request={request} />}
      emptyState={
        <EmptyState icon="camera" title={t('selfies.empty')} message={t('selfies.emptyHint')} />
      }
    />
  );
}
