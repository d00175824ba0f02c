import type { DeleteAccountInput } from '@dinbahi/domain/auth';

import { sendRequest } from '../services/sendRequest';
import { selectQueueItems } from './queue/queueSelectors';
import { deleteQueueItems } from './queue/queueThunks';
import { signOut } from './session';
import type { AppThunk } from './store';

/**
 * Deletes the account, then its data on this phone. Rejects with a `RequestError`. It is not a
 * mutation, because the session can end before the response arrives, which aborts all mutations.
 */
export function deleteAccount(input: DeleteAccountInput): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queueItems = selectQueueItems(getState());

    const { error } = await dispatch(sendRequest({ method: 'DELETE', url: '/me', data: input }));
    if (error) {
      throw error;
    }

    await dispatch(deleteQueueItems(queueItems));
    await dispatch(signOut());
  };
}
