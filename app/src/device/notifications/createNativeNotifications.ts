import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../PermissionStatus';
import { createTapDispatcher } from './createTapDispatcher';
import type { LocalNotification, Notifications } from './Notifications';

/** The drawable that plugins/withNotificationIcon.js adds to the Android project. */
const ANDROID_ICON_NAME = 'notification_icon';

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function getPermission(): Promise<PermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  if (isAuthorized(settings)) {
    return 'granted';
  }
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // Android reports DENIED before the first prompt too. iOS prompts only once.
  return Platform.OS === 'android' ? 'denied' : 'blocked';
}

async function requestPermission(): Promise<PermissionStatus> {
  return isAuthorized(await notifee.requestPermission()) ? 'granted' : 'blocked';
}

async function showNotification({ channelName, ...content }: LocalNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  const body = escapeText(content.body);
  await notifee.displayNotification({
    ...content,
    title: escapeText(content.title),
    body,
    android: {
      channelId,
      smallIcon: ANDROID_ICON_NAME,
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
      // The default style truncates the body to one line.
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  });
}

/** On Android, notifee renders the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
    : text;
}

/** Call once from the entry file: notifee needs its background handler before any screen mounts. */
export function createNativeNotifications(): Notifications {
  const { dispatchTap, subscribeToTaps } = createTapDispatcher();
  // A cold-start tap can arrive both as an event and as the initial notification.
  const tappedIds = new Set<string>();

  function handleTap({ id, data = {} }: Notification = {}): void {
    if (id && !tappedIds.has(id)) {
      tappedIds.add(id);
      dispatchTap({ id, data: data as LocalNotification['data'] });
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    show(notification) {
      tappedIds.delete(notification.id);
      return showNotification(notification);
    },
    cancelAll: () => notifee.cancelDisplayedNotifications(),
    subscribeToTaps(listener) {
      // Read here because Android has no activity yet when a background task loads the entry file.
      void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
      return subscribeToTaps(listener);
    },
  };
}
