import type { PingInput } from '@dinbahi/domain/locations';
import { z } from 'zod';

import { accountApi } from '../../services/accountApi';
import { isRefusal } from '../../services/requestError';
import { scanApi } from '../../services/scanApi';
import { sendRequest } from '../../services/sendRequest';
import type { AppThunk } from '../store';
import { selectFieldMemberships } from '../tracking/trackingSelectors';
import type { PingItem } from './queueItem';
import type { QueueSender } from './QueueSender';

/** About 20 kB, which a 2G link uploads within the request timeout. The server takes 500. */
const BATCH_SIZE = 100;

const responseSchema = z.object({ discardedCount: z.number() });

function toPingInput({ id, staffId, atMs, payload }: PingItem): PingInput {
  return { ...payload, id, staffId, at: new Date(atMs).toISOString() };
}

/** With no screen mounted, nothing else fetches a deactivation, a removed flag or a check-out. */
function refetchFieldDuty(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const options = { forceRefetch: true, subscribe: false };
    await dispatch(accountApi.endpoints.getAccount.initiate(undefined, options));

    for (const { staffId } of selectFieldMemberships(getState())) {
      await dispatch(scanApi.endpoints.getScanContext.initiate(staffId, options));
    }
  };
}

export const pingSender: QueueSender<PingItem> = {
  kind: 'ping',
  batchSize: BATCH_SIZE,
  retentionMs: 0,
  topic: 'locations',

  send(items) {
    return async (dispatch) => {
      const { data, error } = await dispatch(
        sendRequest({
          method: 'POST',
          url: '/location-pings/sync',
          data: { pings: items.map(toPingInput) },
        }),
      );
      const result = responseSchema.safeParse(data).data;
      if (!result && !isRefusal(error)) {
        return { error: error ?? { kind: 'foreign_response' } };
      }
      if (result?.discardedCount !== 0) {
        await dispatch(refetchFieldDuty());
      }

      // A discarded ping affects no pay and leaves the person nothing to do, so it is not listed.
      return { data: items.map((item) => ({ ...item, status: 'received' })) };
    };
  },
};
