import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { QuerySectionListScreen } from '../../components/query';
import { useGroupByDay } from '../../hooks/useGroupByDay';
import { useMembership } from '../../hooks/useMembership';
import type { AppScreenProps } from '../../navigation';
import { useListAuditEntriesInfiniteQuery } from '../../services/auditApi';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditLogScreen({ route }: AppScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const groupByDay = useGroupByDay();
  const { businessId } = useMembership();
  const query = useListAuditEntriesInfiniteQuery({ businessId, staffId: route.params?.staffId });

  return (
    <QuerySectionListScreen
      title={t('audit.title')}
      subtitle={route.params?.staffName ?? t('audit.subtitle')}
      query={query}
      getSections={({ pages }) =>
        groupByDay(
          pages.flatMap((page) => page.entries),
          (entry) => entry.createdAt,
        )
      }
      getKey={(entry) => String(entry.id)}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      emptyState={
        <EmptyState icon="log" title={t('audit.empty.title')} message={t('audit.empty.message')} />
      }
    />
  );
}
