import type { Broadcast, ReadStatus } from '@dinbahi/domain/broadcasts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SegmentedTabs } from '../../components';
import { getQueryData, QueryFallbackScreen, QueryListScreen } from '../../components/query';
import type { AppScreenProps } from '../../navigation';
import { useGetBroadcastQuery, useListRecipientsInfiniteQuery } from '../../services/broadcastsApi';
import { MessageCard } from './MessageCard';
import { RecipientRow } from './RecipientRow';

export function SentBroadcastScreen({ route }: AppScreenProps<'SentBroadcast'>): ReactElement {
  const { t } = useTranslation();
  const { broadcastId } = route.params;
  const [status, setStatus] = useState<ReadStatus>('unread');
  const broadcastQuery = useGetBroadcastQuery(broadcastId);
  const recipientsQuery = useListRecipientsInfiniteQuery({ broadcastId, status });
  const broadcast = getQueryData<Broadcast>(broadcastQuery);

  if (!broadcast) {
    return <QueryFallbackScreen title={t('messages.message')} query={broadcastQuery} />;
  }

  const { body, outletName, readCount, recipientCount } = broadcast;

  return (
    <QueryListScreen
      title={t('messages.message')}
      subtitle={t('messages.audience', { audience: outletName ?? t('messages.everyone') })}
      listHeader={
        <>
          <MessageCard {...broadcast} />
          <SegmentedTabs
            options={[
              {
                value: 'unread',
                label: t('messages.recipients.unread', { count: recipientCount - readCount }),
              },
              { value: 'read', label: t('messages.recipients.read', { count: readCount }) },
            ]}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      query={recipientsQuery}
      onRefresh={() => Promise.all([broadcastQuery.refetch(), recipientsQuery.refetch()])}
      getItems={({ pages }) => pages.flatMap((page) => page.recipients)}
      getKey={(recipient) => recipient.staffId}
      renderItem={(recipient) => <RecipientRow recipient={recipient} body={body} />}
      emptyState={
        status === 'unread' ? (
          <EmptyState icon="check" tone="success" title={t('messages.recipients.allRead')} />
        ) : (
          <EmptyState icon="clock" title={t('messages.recipients.noneRead')} />
        )
      }
    />
  );
}
