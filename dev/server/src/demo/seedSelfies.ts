import type { Position } from '@dinbahi/domain/geo';
import type { SelfieRequest } from '@dinbahi/domain/selfies';
import { addDays, DEFAULT_TIME_ZONE, MINUTE_MS, toInstantMs } from '@dinbahi/domain/time';

import type { Demo } from './Demo';
import { drawSelfie } from './drawSelfie';

const ACCURACY_M = 14;
const CAPTURE_DELAY_MS = 3 * MINUTE_MS;

/** One unanswered, one uploaded late and one answered in time. */
const REQUESTS = [
  { daysAgo: 5, minuteOfDay: 16 * 60 + 10, uploadDelayMin: null },
  { daysAgo: 3, minuteOfDay: 11 * 60 + 50, uploadDelayMin: 42 },
  { daysAgo: 1, minuteOfDay: 14 * 60 + 20, uploadDelayMin: 3 },
];

const STAMP_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: DEFAULT_TIME_ZONE,
});

/** A selfie also counts as a ping, so any other position would add a detour to the trail. */
async function findTrailPosition({ server, staff, outlet }: Demo, at: Date): Promise<Position> {
  const ping = await server.context.db
    .selectFrom('locationPings')
    .select(['lat', 'lng'])
    .where('staffId', '=', staff.arif.staffId)
    .where('at', '<=', at)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();

  return ping ?? outlet;
}

async function uploadSelfie(demo: Demo, { id, requestedAt }: SelfieRequest): Promise<void> {
  const takenAt = new Date(Date.parse(requestedAt) + CAPTURE_DELAY_MS);
  const { lat, lng } = await findTrailPosition(demo, takenAt);
  const photo = await drawSelfie(
    STAMP_TIME_FORMAT.format(takenAt),
    `${lat.toFixed(5)}, ${lng.toFixed(5)} · ±${ACCURACY_M} m`,
  );

  const formData = new FormData();
  formData.append('takenAt', takenAt.toISOString());
  formData.append('sentAt', demo.server.clock.now().toISOString());
  formData.append('lat', String(lat));
  formData.append('lng', String(lng));
  formData.append('accuracyM', String(ACCURACY_M));
  formData.append('photo', new Blob([new Uint8Array(photo)]), 'photo.jpg');

  await demo.staff.arif.client.post(`/selfie-requests/${id}/photo`, formData);
}

export async function seedSelfies(demo: Demo): Promise<void> {
  const { server, ownerClient, staff, today } = demo;

  for (const { daysAgo, minuteOfDay, uploadDelayMin } of REQUESTS) {
    server.clock.setTime(toInstantMs(addDays(today, -daysAgo), minuteOfDay, DEFAULT_TIME_ZONE));
    const request = await ownerClient.post<SelfieRequest>(
      `/staff/${staff.arif.staffId}/selfie-requests`,
    );

    if (uploadDelayMin !== null) {
      server.clock.advanceMinutes(uploadDelayMin);
      await uploadSelfie(demo, request);
    }
  }
}
