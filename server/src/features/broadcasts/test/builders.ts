import { randomUUID } from 'node:crypto';

export const BODY = 'We open at 8 tomorrow.';

export function postBroadcast({ client, businessId }, fields = {}) {
  return client.post(`/businesses/${businessId}/broadcasts`, {
    id: randomUUID(),
    body: BODY,
    ...fields,
  });
}

export async function sendBroadcast(sender, fields = {}) {
  return (await postBroadcast(sender, fields).expect(201)).body;
}

export function postRead({ client, staffId }, broadcast) {
  return client.post(`/staff/${staffId}/broadcasts/${broadcast.id}/read`);
}

export async function getInbox({ client, staffId }, query = {}) {
  return (await client.get(`/staff/${staffId}/inbox`, query).expect(200)).body;
}
