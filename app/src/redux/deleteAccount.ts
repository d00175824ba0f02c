import type { DeleteAccountInput } from '@dinbahi/domain/auth';

import { sendRequest } from '../services/sendRequest';
import { selectQueueItems } from './queue/queueSelectors';
import { QUEUE_SENDERS } from './queue/queueSenders';
import { deleteQueueItems } from './queue/queueThunks';
import { signOut } from './session';
import type { AppThunk } from './store';

/**
 * Deletes the account, then its data on this phone. Rejects with a `RequestError`. It is not a
 * mutation, because the session can end before the response arrives, which aborts all mutations.
 */
export function deleteAccount(input: DeleteAccountInput): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const queueItems = selectQueueItems(getState());

    const { error } = await dispatch(sendRequest({ method: 'DELETE', url: '/me', data: input }));
    if (error) {
      throw error;
    }

    await dispatch(signOut());
    await dispatch(deleteQueueItems(queueItems));
    for (const item of queueItems) {
      await QUEUE_SENDERS.find(({ kind }) => kind === item.kind)?.deleteFiles?.(item, device.files);
    }
  };
}
