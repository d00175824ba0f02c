import type { NotificationData } from '@dinbahi/domain/notifications';
import type { PushGateway } from '@dinbahi/server/push/PushGateway';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: NotificationData;
}

/** Appends each send to `pushes`, after delivering it through `deliveryGateway`. */
export function createFakePushGateway(
  deliveryGateway: PushGateway,
  pushes: RecordedPush[],
): PushGateway {
  return {
    register: (token) => deliveryGateway.register(token),
    async send(userId, title, body, data) {
      await deliveryGateway.send(userId, title, body, data);
      pushes.push({ userId, title, body, data });
    },
  };
}
