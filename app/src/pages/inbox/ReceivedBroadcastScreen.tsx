import type { InboxBroadcast } from '@dinbahi/domain/inbox';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { getQueryData, QueryFallback } from '../../components/query';
import { useInbox } from '../../hooks/useInbox';
import { useMembership } from '../../hooks/useMembership';
import type { AppScreenProps } from '../../navigation';
import { useAppDispatch } from '../../redux/hooks';
import { broadcastOpened } from '../../redux/inboxSlice';
import { useGetInboxBroadcastQuery, useMarkBroadcastReadMutation } from '../../services/inboxApi';
import { MessageCard } from '../messages/MessageCard';
import { ReadAloudButton } from './ReadAloudButton';

export function ReceivedBroadcastScreen({
  route,
}: AppScreenProps<'ReceivedBroadcast'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { businessName, staffId } = useMembership();
  const { broadcastId } = route.params;
  const [markBroadcastRead] = useMarkBroadcastReadMutation();

  // The Inbox holds the whole text, so a listed broadcast also opens offline.
  const listedBroadcast = useInbox()
    .items.filter((item) => item.kind === 'broadcast')
    .find(({ id }) => id === broadcastId);
  const query = useGetInboxBroadcastQuery(
    { staffId, broadcastId },
    { skip: listedBroadcast !== undefined },
  );
  const broadcast = listedBroadcast ?? getQueryData<InboxBroadcast>(query);
  const isUnread = broadcast?.isRead === false;

  useEffect(() => {
    if (isUnread) {
      dispatch(broadcastOpened(broadcastId));
      void markBroadcastRead({ staffId, broadcastId });
    }
  }, [broadcastId, dispatch, isUnread, markBroadcastRead, staffId]);

  return (
    <Screen
      title={t('messages.message')}
      subtitle={businessName}
      footer={broadcast && <ReadAloudButton text={broadcast.body} />}
    >
      {broadcast ? <MessageCard {...broadcast} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
