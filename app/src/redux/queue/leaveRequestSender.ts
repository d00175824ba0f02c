import { DAY_MS } from '@dinbahi/domain/time';

import type { LeaveRequestItem } from './queueItem';
import type { QueueSender } from './QueueSender';
import { sendSingleItem } from './sendSingleItem';

export const leaveRequestSender: QueueSender<LeaveRequestItem> = {
  kind: 'leaveRequest',
  batchSize: 1,
  // The Leave tab shows a received request until the refetched history has it.
  retentionMs: DAY_MS,
  topic: 'leave',

  send(items) {
    const item = items[0] as LeaveRequestItem;
    const { leaveName, paid, dayCount, ...input } = item.payload;

    return sendSingleItem(item, {
      method: 'POST',
      url: '/leave-requests',
      data: { ...input, id: item.id, staffId: item.staffId },
    });
  },
};
