import { act, waitFor } from '@testing-library/react-native';

import { waitForOnlyItem } from './waitForOnlyItem';

export function waitForNotification(phone, type) {
  return waitFor(() => {
    const notification = phone.device.notifications.shown.find(({ data }) => data.type === type);
    expect(notification).toBeDefined();
    return notification;
  });
}

export async function tapNotification(phone, type) {
  const notification = await waitForNotification(phone, type);
  await act(async () => phone.device.notifications.tap(notification));
}

/** Fails unless the tray holds exactly one notification. */
export async function tapOnlyNotification(phone) {
  const { data } = await waitForOnlyItem(phone.device.notifications.shown);
  await tapNotification(phone, data.type);
}
