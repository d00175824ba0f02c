import { DAY_MS } from '@dinbahi/domain/time';
import { z } from 'zod';

import { sendRequest } from '../../services/sendRequest';
import type { LeaveRequestItem } from './queueItem';
import type { QueueSender } from './QueueSender';

const responseSchema = z.object({ id: z.string() });

export const leaveRequestSender: QueueSender<LeaveRequestItem> = {
  kind: 'leaveRequest',
  batchSize: 1,
  // The Leave tab shows a received request until the refetched history has it.
  retentionMs: DAY_MS,
  topic: 'leave',

  send(items) {
    return async (dispatch) => {
      const item = items[0] as LeaveRequestItem;
      const { leaveName, paid, dayCount, ...input } = item.payload;

      const { data, error } = await dispatch(
        sendRequest({
          method: 'POST',
          url: '/leave-requests',
          data: { ...input, id: item.id, staffId: item.staffId },
        }),
      );
      if (responseSchema.safeParse(data).data?.id !== item.id) {
        return { error: error ?? { kind: 'foreign_response' } };
      }

      return { data: [{ ...item, status: 'received' }] };
    };
  },
};
