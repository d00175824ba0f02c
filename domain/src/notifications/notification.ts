import type { LocalDate, Month } from '../time';

/**
 * What happened. The phone builds the text from these fields, in its own language. No field is
 * null, because notifee refuses null in a notification's data.
 */
export type NotificationEvent =
  | { type: 'sign_in_requested'; staffName: string }
  | {
      type: 'checkpoint_moved';
      outletId: string;
      outletName: string;
      checkpointId: string;
      checkpointName: string;
      staffName: string;
      distanceM: number;
    }
  | { type: 'leave_requested'; staffName: string; from: LocalDate; to: LocalDate }
  | {
      type: 'leave_decided';
      status: 'approved' | 'rejected' | 'cancelled';
      from: LocalDate;
      to: LocalDate;
    }
  | { type: 'correction_requested'; outletId?: string; staffName: string; date: LocalDate }
  | { type: 'correction_decided'; status: 'approved' | 'rejected'; date: LocalDate }
  | { type: 'payslip_sent'; payslipId: string; month: Month }
  | { type: 'broadcast_sent'; broadcastId: string; senderName: string; preview: string }
  | { type: 'selfie_requested'; selfieRequestId: string; expiresAt: string }
  | { type: 'selfie_submitted'; selfieRequestId: string; staffName: string };

/** `staffId` is the recipient's own staff record. */
export type NotificationData = NotificationEvent & { staffId: string };

export interface NotificationText {
  title: string;
  body: string;
}

export interface AppNotification extends NotificationText {
  id: string;
  data: NotificationData;
  createdAt: string;
  /** The server's clock at this delivery. An expiry cannot be judged by the phone's. */
  serverTime: string;
}

export interface NotificationList {
  notifications: AppNotification[];
}
