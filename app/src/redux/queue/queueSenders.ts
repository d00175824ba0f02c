import { leaveRequestSender } from './leaveRequestSender';
import { pingSender } from './pingSender';
import { punchSender } from './punchSender';
import type { QueueSender } from './QueueSender';
import { selfieSender } from './selfieSender';

export const QUEUE_SENDERS: readonly QueueSender[] = [
  punchSender,
  leaveRequestSender,
  selfieSender,
  pingSender,
];
