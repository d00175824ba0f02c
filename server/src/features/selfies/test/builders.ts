import sharp from 'sharp';

import { createWorkplace } from '../../../../test';

export function createImage(width = 240, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
}

export function sendSelfieRequest(supervisor, staff) {
  return supervisor.client.post(`/staff/${staff.staffId}/selfie-requests`);
}

/** Creates a workplace whose owner has just requested a selfie of its staff member. */
export async function createPendingSelfie(server, staffOptions = {}) {
  const workplace = await createWorkplace(server, { staff: staffOptions });
  const { body } = await sendSelfieRequest(workplace.owner, workplace.staff).expect(201);

  return { ...workplace, selfieRequestId: body.id, path: `/selfie-requests/${body.id}` };
}

/** Uploads a photo that was taken at the server's current time, unless `parts` say otherwise. */
export async function uploadSelfie(server, { staff, path }, parts = {}) {
  const now = server.clock.now().toISOString();
  const { photo = await createImage(), ...fields } = parts;

  return staff.client
    .post(`${path}/photo`)
    .field({ takenAt: now, sentAt: now, lat: 22.7196, lng: 75.8577, accuracyM: 12, ...fields })
    .attach('photo', photo, 'photo.jpg');
}

export async function fetchSelfieRequest({ owner, path }) {
  const { body } = await owner.client.get(path).expect(200);

  return body;
}
