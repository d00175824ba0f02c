import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, SectionListScreen } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPendingItems,
  selectRejectedItems,
  selectUnsentPings,
} from '../../redux/queue/queueSelectors';
import { QueueItemRow } from './QueueItemRow';
import { useQueueActions } from './useQueueActions';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const userItems = useAppSelector(selectPendingItems);
  const unsentPings = useAppSelector(selectUnsentPings);
  // The oldest ping's row counts all of them.
  const pendingItems = [...userItems, ...unsentPings.slice(0, 1)];
  const rejectedItems = useAppSelector(selectRejectedItems);
  const { sendItems, dismissItems } = useQueueActions();
  const hasPendingItems = pendingItems.length > 0;

  const footer = (
    <>
      {rejectedItems.length > 1 && (
        <Button
          variant="tonal"
          label={t('queue.dismissAll')}
          onPress={() => dismissItems(rejectedItems)}
        />
      )}
      {hasPendingItems && <Button icon="send" label={t('queue.sendNow')} onPress={sendItems} />}
    </>
  );

  return (
    <SectionListScreen
      title={t('queue.title')}
      listHeader={hasPendingItems && <Banner message={t('queue.pendingHint')} />}
      sections={[
        { key: 'rejected', title: t('queue.rejected'), data: rejectedItems },
        { key: 'pending', title: t('queue.pending'), data: pendingItems },
      ]}
      getKey={(item) => item.id}
      renderItem={(item) => <QueueItemRow item={item} />}
      emptyState={
        <EmptyState
          icon="check"
          tone="success"
          title={t('queue.empty')}
          message={t('queue.emptyHint')}
        />
      }
      footer={footer}
    />
  );
}
