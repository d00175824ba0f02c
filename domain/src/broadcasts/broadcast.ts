import type { Paged } from '../api';
import type { StaffStatus } from '../staff';
import type { BroadcastContent } from './schemas';

const MAX_PREVIEW_LENGTH = 100;

export interface Broadcast extends BroadcastContent {
  id: string;
  businessId: string;
  outletName: string | null;
  senderStaffId: string;
  senderName: string;
  sentAt: string;
  /** Fixed when the broadcast is sent. It includes invited staff, who can read it after joining. */
  recipientCount: number;
  readCount: number;
}

/** Response of `GET /businesses/:businessId/broadcasts`, newest first. */
export interface BroadcastPage extends Paged {
  broadcasts: Broadcast[];
}

export interface BroadcastRecipient {
  staffId: string;
  name: string;
  /** Withheld from a manager once the person has left that manager's outlet. */
  phone: string | null;
  status: StaffStatus;
  readAt: string | null;
}

/** Response of `GET /broadcasts/:broadcastId/recipients`, by name. */
export interface RecipientPage extends Paged {
  recipients: BroadcastRecipient[];
}

export function isSameContent(first: BroadcastContent, second: BroadcastContent): boolean {
  return first.outletId === second.outletId && first.body === second.body;
}

/** Returns the start of `body` on one line. It cuts between code points, never inside an emoji's pair. */
export function buildPreview(body: string): string {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';

  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}
