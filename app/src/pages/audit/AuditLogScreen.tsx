import type { AuditEntry } from '@dinbahi/domain/audit';
import { groupBy } from '@dinbahi/domain/collections';
import { toLocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type ListSection } from '../../components';
import { QuerySectionListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../i18n';
import type { AppScreenProps } from '../../navigation';
import { useListAuditEntriesInfiniteQuery } from '../../services/auditApi';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditLogScreen({ route }: AppScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { businessId, timeZone } = useMembership();
  const query = useListAuditEntriesInfiniteQuery({ businessId, staffId: route.params?.staffId });

  function groupByDate(entries: AuditEntry[]): ListSection<AuditEntry>[] {
    const groups = groupBy(entries, (entry) => toLocalDate(Date.parse(entry.createdAt), timeZone));

    return Array.from(groups, ([date, data]) => ({
      key: date,
      title: formatRelativeDate(t, date, today),
      data,
    }));
  }

  return (
    <QuerySectionListScreen
      title={t('audit.title')}
      subtitle={route.params?.staffName ?? t('audit.subtitle')}
      query={query}
      getSections={({ pages }) => groupByDate(pages.flatMap((page) => page.entries))}
      getKey={(entry) => String(entry.id)}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      emptyState={
        <EmptyState icon="log" title={t('audit.empty.title')} message={t('audit.empty.message')} />
      }
    />
  );
}
