import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { translateErrorCode } from '../../i18n';
import { useAppDispatch } from '../../redux/hooks';
import type { QueueItem } from '../../redux/queue/queueItem';
import { deleteQueueItems } from '../../redux/queue/queueThunks';
import { syncQueue } from '../../redux/queue/syncQueue';

interface QueueActions {
  sendItems(): Promise<void>;
  dismissItems(items: QueueItem[]): Promise<void>;
}

export function useQueueActions(): QueueActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return {
    async sendItems() {
      const isEverythingSent = await dispatch(syncQueue());
      if (!isEverythingSent) {
        showToast(t('queue.sendFailed'), 'info');
      }
    },
    dismissItems: (items) =>
      dispatch(deleteQueueItems(items)).catch(() =>
        showToast(translateErrorCode(t, 'unknown_error'), 'error'),
      ),
  };
}
