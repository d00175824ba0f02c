import { DAY_MS } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useAppSelector } from '../../redux/hooks';
import type { QueueItem } from '../../redux/queue/queueItem';
import { selectPendingItems, selectRejectedItems } from '../../redux/queue/queueSelectors';

/** Half of the time for which the server accepts a punch. */
const OVERDUE_AGE_MS = DAY_MS;

function isPunch(item: QueueItem): boolean {
  return item.kind === 'punch';
}

export function QueueBanners({ nowMs }: { nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pendingItems = useAppSelector(selectPendingItems);
  const rejectedItems = useAppSelector(selectRejectedItems);

  const isOverdue = pendingItems.some(
    (item) => isPunch(item) && nowMs - item.atMs >= OVERDUE_AGE_MS,
  );
  const pendingKey = pendingItems.every(isPunch) ? 'queue.pendingScans' : 'queue.pendingItems';
  const rejectedKey = rejectedItems.every(isPunch) ? 'queue.rejectedScans' : 'queue.rejectedItems';

  function openQueue(): void {
    navigation.navigate('Queue');
  }

  return (
    <>
      {isOverdue && (
        <Banner
          tone="error"
          icon="clock"
          message={t('queue.overdue')}
          detail={t('queue.overdueHint')}
        />
      )}
      {pendingItems.length > 0 && (
        <Banner
          tone="warning"
          icon="offline"
          message={t(pendingKey, { count: pendingItems.length })}
          onPress={openQueue}
        />
      )}
      {rejectedItems.length > 0 && (
        <Banner
          tone="error"
          message={t(rejectedKey, { count: rejectedItems.length })}
          onPress={openQueue}
        />
      )}
    </>
  );
}
