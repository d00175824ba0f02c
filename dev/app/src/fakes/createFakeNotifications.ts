import { createTapDispatcher } from '@dinbahi/app/src/device/notifications/createTapDispatcher';
import type {
  LocalNotification,
  Notifications,
  NotificationTap,
} from '@dinbahi/app/src/device/notifications/Notifications';
import type { PermissionStatus } from '@dinbahi/app/src/device/PermissionStatus';

import { createFakePermission, type FakePermission } from './createFakePermission';

export interface FakeNotifications extends Notifications {
  /** Every notification shown with the permission granted, since the last `cancelAll`. */
  shown: LocalNotification[];
  setPermission: FakePermission<PermissionStatus>['set'];
  /** A tap before the app mounts simulates a cold start. */
  tap(notification: NotificationTap): void;
}

export function createFakeNotifications(): FakeNotifications {
  const permission = createFakePermission<PermissionStatus>();
  const { dispatchTap, subscribeToTaps } = createTapDispatcher();
  const shown: LocalNotification[] = [];

  return {
    getPermission: permission.get,
    requestPermission: permission.request,
    async show(notification) {
      if ((await permission.get()) === 'granted') {
        shown.push(notification);
      }
    },
    cancelAll: async () => void shown.splice(0),
    subscribeToTaps,
    shown,
    setPermission: permission.set,
    tap: ({ id, data }) => dispatchTap({ id, data }),
  };
}
