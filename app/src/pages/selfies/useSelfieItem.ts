import { useAppSelector } from '../../redux/hooks';
import type { QueueItem } from '../../redux/queue/queueItem';
import { selectQueueItems } from '../../redux/queue/queueSelectors';

/** Returns the queue item of the photo that this phone took for a request, if there is one. */
export function useSelfieItem(selfieRequestId: string | undefined): QueueItem | undefined {
  return useAppSelector((state) =>
    selectQueueItems(state).find(({ id }) => id === selfieRequestId),
  );
}
