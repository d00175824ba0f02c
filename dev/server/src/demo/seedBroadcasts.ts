import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@dinbahi/domain/time';

import type { Demo } from './Demo';
import type { DemoClient } from './demoClient';
import type { DemoStaff } from './seedStaff';

const READ_INTERVAL_MIN = 7;

interface DemoBroadcast {
  sender: DemoClient;
  outletId?: string;
  ageHours: number;
  body: string;
  readers: DemoStaff[];
}

/** Adds three broadcasts from the last four days, each with fewer readers than the one before. */
export async function seedBroadcasts(demo: Demo): Promise<void> {
  const { kavita, meena, pooja, ravi, suresh, sunita } = demo.staff;

  await sendBroadcast(demo, {
    sender: demo.ownerClient,
    ageHours: 96,
    body: 'Stock-taking starts on Monday. Please come by 08:30 that week. The extra time is paid as overtime.',
    readers: Object.values(demo.staff),
  });
  await sendBroadcast(demo, {
    sender: kavita.client,
    outletId: demo.outlet.id,
    ageHours: 25,
    body: 'नई यूनिफ़ॉर्म आ गई है। शिफ़्ट के बाद स्टोर रूम से अपना साइज़ ले लें।',
    readers: [meena, pooja, ravi, suresh, sunita],
  });
  await sendBroadcast(demo, {
    sender: demo.ownerClient,
    ageHours: 1,
    body: 'The food safety officer visits tomorrow at 11:00.\n\nWear your cap and gloves all day, and keep the packing tables clear.',
    readers: [meena, pooja, suresh],
  });
}

async function sendBroadcast(
  { business, nowMs, server }: Demo,
  { sender, outletId, ageHours, body, readers }: DemoBroadcast,
): Promise<void> {
  const id = randomUUID();

  server.clock.setTime(nowMs - ageHours * HOUR_MS);
  await sender.post(`/businesses/${business.id}/broadcasts`, { id, outletId, body });

  for (const { client, staffId } of readers) {
    server.clock.advanceMinutes(READ_INTERVAL_MIN);
    await client.post(`/staff/${staffId}/broadcasts/${id}/read`);
  }
}
