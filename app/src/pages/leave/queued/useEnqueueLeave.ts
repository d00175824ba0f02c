import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import { useMembership } from '../../../hooks/useMembership';
import { translateErrorCode } from '../../../i18n';
import { useAppDispatch } from '../../../redux/hooks';
import type { LeaveRequestPayload } from '../../../redux/queue/queueItem';
import { enqueueItem } from '../../../redux/queue/queueThunks';
import { syncQueue } from '../../../redux/queue/syncQueue';
import type { AppThunk } from '../../../redux/store';

/** The returned function resolves once the request is on disk. A toast reports the sync later. */
export function useEnqueueLeave(): (id: string, payload: LeaveRequestPayload) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { staffId } = useMembership();
  const dispatch = useAppDispatch();

  return async (id, payload) => {
    const atMs = clock.now().getTime();
    await dispatch(enqueueItem({ id, staffId, atMs, kind: 'leaveRequest', payload }));

    void dispatch(syncAndShowResult(t, id));
  };
}

function syncAndShowResult(t: TFunction, id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(syncQueue());

    const item = getState().queue.entities[id];
    if (item?.reason) {
      showToast(translateErrorCode(t, item.reason), 'error');
    } else if (item?.status === 'pending') {
      showToast(t('leave.queued.saved'), 'info');
    } else if (item?.status === 'received') {
      showToast(t('leave.queued.sent'));
    }
  };
}
