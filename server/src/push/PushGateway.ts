import type { NotificationData } from '@dinbahi/domain/notifications';
import type { Clock } from '@dinbahi/domain/time';

import type { Database } from '../db/database';
import type { Realtime } from '../realtime/realtime';

export interface PushGateway {
  /** Announces that the device with this session token can receive notifications. */
  register(token: string): Promise<void>;
  send(userId: string, title: string, body: string, data: NotificationData): Promise<void>;
}

export interface PushGatewayDependencies {
  db: Database;
  clock: Clock;
  realtime: Realtime;
}
