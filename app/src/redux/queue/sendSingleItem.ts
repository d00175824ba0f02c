import { z } from 'zod';

import type { ApiRequest, ApiResult } from '../../services/httpClient';
import { sendRequest } from '../../services/sendRequest';
import type { AppThunk } from '../store';
import type { QueueItem } from './queueItem';

const responseSchema = z.object({ id: z.string() });

/** Sends a batch of one. `item` counts as received only if the response carries its `id`. */
export function sendSingleItem<Item extends QueueItem>(
  item: Item,
  request: ApiRequest,
): AppThunk<Promise<ApiResult<Item[]>>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(sendRequest(request));
    if (responseSchema.safeParse(data).data?.id !== item.id) {
      return { error: error ?? { kind: 'foreign_response' } };
    }

    return { data: [{ ...item, status: 'received' }] };
  };
}
