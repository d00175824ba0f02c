import { leaveRequestSender } from './leaveRequestSender';
import { pingSender } from './pingSender';
import { punchSender } from './punchSender';
import type { QueueSender } from './QueueSender';
import { selfieSender } from './selfieSender';

/** In sending order. Punches are first: the server keeps a ping only after its check-in. */
export const QUEUE_SENDERS: readonly QueueSender[] = [
  punchSender,
  leaveRequestSender,
  selfieSender,
  pingSender,
];
