import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { QuerySectionListScreen, refreshQuery } from '../../components/query';
import { useGroupByDay } from '../../hooks/useGroupByDay';
import { useInbox } from '../../hooks/useInbox';
import { useAppDispatch } from '../../redux/hooks';
import { fetchNotifications } from '../../services/fetchNotifications';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { InboxRow } from './InboxRow';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { items, unreadCount, query } = useInbox();
  const groupByDay = useGroupByDay();

  return (
    <QuerySectionListScreen
      title={t('tabs.Inbox')}
      subtitle={unreadCount > 0 ? t('common.newCount', { count: unreadCount }) : undefined}
      listHeader={<NotificationPermissionBanner />}
      query={query}
      onRefresh={() => Promise.all([refreshQuery(query), dispatch(fetchNotifications())])}
      getSections={() => groupByDay(items, (item) => item.sentAt)}
      getKey={(item) => item.id}
      renderItem={(item) => <InboxRow item={item} />}
      emptyState={
        <EmptyState
          icon="inbox"
          title={t('inbox.empty.title')}
          message={t('inbox.empty.message')}
        />
      }
    />
  );
}
