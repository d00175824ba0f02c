import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

export const BODY = 'We open at 8 tomorrow.';

export function sendBroadcast({ api, businessId }, fields = {}) {
  return api.post(`/businesses/${businessId}/broadcasts`, {
    id: randomUUID(),
    body: BODY,
    ...fields,
  });
}

export async function listBroadcasts({ api, businessId }) {
  return (await api.get(`/businesses/${businessId}/broadcasts`)).broadcasts;
}

export function waitForNotification(phone, type) {
  return waitFor(() => {
    const notification = phone.device.notifications.shown.find(({ data }) => data.type === type);
    expect(notification).toBeDefined();
    return notification;
  });
}
