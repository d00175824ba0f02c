import { randomUUID } from 'node:crypto';

export const BROADCAST_BODY = 'We open at 8 tomorrow.';

export function sendBroadcast({ api, businessId }, fields = {}) {
  return api.post(`/businesses/${businessId}/broadcasts`, {
    id: randomUUID(),
    body: BROADCAST_BODY,
    ...fields,
  });
}

export async function listBroadcasts({ api, businessId }) {
  return (await api.get(`/businesses/${businessId}/broadcasts`)).broadcasts;
}
