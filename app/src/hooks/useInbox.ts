import type { InboxItem, InboxPage } from '@dinbahi/domain/inbox';

import { getQueryData, type QueryResult } from '../components/query';
import { useAppSelector } from '../redux/hooks';
import { selectOpenedBroadcastIds } from '../redux/inboxSlice';
import { useListInboxInfiniteQuery } from '../services/inboxApi';
import { useMembership } from './useMembership';

interface Inbox {
  items: InboxItem[];
  unreadCount: number;
  /** Broadcasts that were opened on this phone, and that the server still lists as unread. */
  unreportedIds: string[];
  query: QueryResult<{ pages: InboxPage[] }>;
}

/** Returns the user's own Inbox. An owner's is empty. */
export function useInbox(): Inbox {
  const { role, staffId } = useMembership();
  const openedIds = useAppSelector(selectOpenedBroadcastIds);
  const query: Inbox['query'] = useListInboxInfiniteQuery(staffId, { skip: role === 'owner' });

  const pages = getQueryData(query)?.pages ?? [];
  const items = pages.flatMap((page) => page.items);
  const unreportedIds = items
    .filter(({ id, isRead }) => !isRead && openedIds.includes(id))
    .map(({ id }) => id);

  return {
    items: items.map((item) =>
      unreportedIds.includes(item.id) ? { ...item, isRead: true } : item,
    ),
    unreadCount: Math.max(0, (pages[0]?.unreadCount ?? 0) - unreportedIds.length),
    unreportedIds,
    query,
  };
}
