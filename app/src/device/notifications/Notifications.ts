import type { NotificationData } from '@dinbahi/domain/notifications';

import type { PermissionStatus } from '../PermissionStatus';
import type { Unsubscribe } from '../Unsubscribe';

export interface LocalNotification {
  /** Showing the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
  /** Translated name under which Android's Settings lists the app's notifications. */
  channelName: string;
}

export type NotificationTap = Pick<LocalNotification, 'id' | 'data'>;

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  /** Removes the app's notifications from the tray. */
  cancelAll(): Promise<void>;
  /**
   * Delivers each tap once. A tap that occurs before any subscription, such as the one that
   * launched the app, is delivered to the first subscriber.
   */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}
