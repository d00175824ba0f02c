import type { AppNotification, NotificationEvent } from '@dinbahi/domain/notifications';
import type { ChangeTopic } from '@dinbahi/domain/realtime';

import { showToast } from '../components/feedback/showToast';
import { translateNotification } from '../i18n/translateNotification';
import { selectToken } from '../redux/authSlice';
import { notificationShown, selectIsNotificationShown } from '../redux/notificationsSlice';
import type { AppThunk } from '../redux/store';
import { api } from './api';
import { sendRequest } from './sendRequest';

/** These notifications add a row to the Inbox, so they also act as change events. */
const INBOX_TOPICS: Partial<Record<NotificationEvent['type'], ChangeTopic>> = {
  broadcast_sent: 'broadcasts',
  payslip_sent: 'payslips',
  selfie_requested: 'selfies',
};

function showNotificationOnce(
  { id, data, serverTime }: AppNotification,
  isPermitted: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, i18n: { t } }) => {
    if (selectIsNotificationShown(getState(), id)) {
      return;
    }
    dispatch(notificationShown(id));

    const { title, body } = translateNotification(t, data, Date.parse(serverTime));
    if (isPermitted) {
      const channelName = t('notifications.channelName');
      await device.notifications.show({ id, title, body, data, channelName });
    } else {
      showToast(`${title}: ${body}`, 'info');
    }
  };
}

/**
 * Shows the notifications that this phone has not shown yet, and acknowledges all of them. Without
 * the permission, an open app shows a toast, and an app in the background leaves them undelivered.
 */
export function receiveNotifications(notifications: AppNotification[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const token = selectToken(getState());
    const isPermitted = (await device.notifications.getPermission()) === 'granted';
    const canShow = isPermitted || device.appState.isForeground();
    if (!canShow || token !== selectToken(getState())) {
      return;
    }

    const topics = notifications.flatMap(({ data }) => INBOX_TOPICS[data.type] ?? []);
    dispatch(api.util.invalidateTags(topics));

    for (const notification of notifications) {
      await dispatch(showNotificationOnce(notification, isPermitted));

      // A sign-out may have cleared the tray before this notification reached it.
      if (token !== selectToken(getState())) {
        return device.notifications.cancelAll();
      }
    }

    const data = { ids: notifications.map(({ id }) => id) };
    await dispatch(sendRequest({ method: 'POST', url: '/notifications/acknowledge', data }));
  };
}
