import type { Paged } from '../api';
import type { Month } from '../time';

interface InboxEntry {
  /** The id of the broadcast, payslip or selfie request. */
  id: string;
  sentAt: string;
  isRead: boolean;
}

export interface InboxBroadcast extends InboxEntry {
  kind: 'broadcast';
  senderName: string;
  body: string;
}

interface InboxPayslip extends InboxEntry {
  kind: 'payslip';
  month: Month;
  netPaise: number;
}

/** It is listed, and unread, until it is answered or expires. */
interface InboxSelfieRequest extends InboxEntry {
  kind: 'selfie_request';
  senderName: string;
  expiresAt: string;
}

export type InboxItem = InboxBroadcast | InboxPayslip | InboxSelfieRequest;

/** Response of `GET /staff/:staffId/inbox`, newest first. */
export interface InboxPage extends Paged {
  items: InboxItem[];
  /** Counts all pages. */
  unreadCount: number;
}
