import { buildPreview, type Broadcast } from '@dinbahi/domain/broadcasts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { QuerySectionListScreen } from '../../components/query';
import { useGroupByDay } from '../../hooks/useGroupByDay';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { useAppNavigation } from '../../navigation';
import { useListBroadcastsInfiniteQuery } from '../../services/broadcastsApi';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { MessageRow } from './MessageRow';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { outlets, query: outletsQuery } = useSelectedOutlet();
  const { businessId, businessName } = useMembership();
  const query = useListBroadcastsInfiniteQuery(businessId);
  const groupByDay = useGroupByDay();

  if (outlets.length === 0) {
    return <NoOutletScreen title={t('tabs.Messages')} query={outletsQuery} />;
  }

  return (
    <QuerySectionListScreen
      title={t('tabs.Messages')}
      subtitle={businessName}
      listHeader={
        <>
          <NotificationPermissionBanner />
          <Button
            label={t('messages.write')}
            icon="edit"
            onPress={() => navigation.navigate('NewBroadcast')}
          />
        </>
      }
      query={query}
      getSections={({ pages }) =>
        groupByDay(
          pages.flatMap((page) => page.broadcasts),
          (broadcast) => broadcast.sentAt,
        )
      }
      getKey={(broadcast) => broadcast.id}
      renderItem={(broadcast) => <BroadcastRow broadcast={broadcast} />}
      emptyState={
        <EmptyState
          icon="messages"
          title={t('messages.empty.title')}
          message={t('messages.empty.message')}
        />
      }
    />
  );
}

function BroadcastRow({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { outletName, readCount, recipientCount } = broadcast;
  const isReadByAll = readCount === recipientCount;

  return (
    <MessageRow
      icon={outletName === null ? 'staff' : 'outlet'}
      title={outletName ?? t('messages.everyone')}
      preview={buildPreview(broadcast.body)}
      sentAt={broadcast.sentAt}
      chip={{
        label: t('messages.readCount', { readCount, recipientCount }),
        icon: isReadByAll ? 'check' : 'view',
        tone: isReadByAll ? 'success' : 'info',
      }}
      onPress={() => navigation.navigate('SentBroadcast', { broadcastId: broadcast.id })}
    />
  );
}
