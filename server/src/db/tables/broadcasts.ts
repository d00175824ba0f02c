import type { Generated } from 'kysely';

export interface BroadcastTables {
  /** The counts are stored, because a live list would otherwise count every recipient on each read. */
  broadcasts: {
    id: string;
    businessId: string;
    outletId: string | null;
    senderStaffId: string;
    body: string;
    sentAt: Date;
    recipientCount: number;
    readCount: Generated<number>;
  };
  broadcastRecipients: { broadcastId: string; staffId: string; readAt: Date | null };
}
