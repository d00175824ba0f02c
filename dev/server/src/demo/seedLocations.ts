import { randomUUID } from 'node:crypto';

import type { AttendanceCalendar } from '@dinbahi/domain/attendance';
import { PING_INTERVAL_MS, type PingInput } from '@dinbahi/domain/locations';
import { addDays, getWeekday, type LocalDate } from '@dinbahi/domain/time';

import type { Demo } from './Demo';

const TRAIL_DAY_COUNT = 14;
const DEGREES_PER_KM = 0.009;

/** A delivery round. Each stop is an offset from the outlet that lasts `pingCount` intervals. */
const STOPS = [
  { northKm: 0, eastKm: 0, pingCount: 3 },
  { northKm: -0.3, eastKm: -1.4, pingCount: 1 },
  { northKm: -1.2, eastKm: -2.6, pingCount: 4 },
  { northKm: -2.4, eastKm: -2.3, pingCount: 1 },
  { northKm: -3.3, eastKm: -3.1, pingCount: 5 },
  { northKm: -3.9, eastKm: -1.7, pingCount: 2 },
  { northKm: -3.6, eastKm: -0.4, pingCount: 4, isPhoneOff: true },
  { northKm: -3.4, eastKm: 0.9, pingCount: 6 },
  { northKm: -2.6, eastKm: 1.3, pingCount: 1 },
  { northKm: -2.1, eastKm: 2.6, pingCount: 8 },
  { northKm: -1.1, eastKm: 2.2, pingCount: 6 },
  { northKm: -0.2, eastKm: 1.5, pingCount: 7 },
  { northKm: 0, eastKm: 0, pingCount: 16 },
];

function buildPings({ outlet, staff }: Demo, date: LocalDate, checkInMs: number): PingInput[] {
  const degreesPerKm = DEGREES_PER_KM * (0.8 + 0.1 * getWeekday(date));
  const stopByInterval = STOPS.flatMap((stop) =>
    Array.from({ length: stop.pingCount }, () => stop),
  );

  return stopByInterval.flatMap(({ northKm, eastKm, isPhoneOff }, index) => {
    const jitterDegrees = 0.0001 * Math.sin(index);
    const ping = {
      id: randomUUID(),
      staffId: staff.arif.staffId,
      at: new Date(checkInMs + (index + 1) * PING_INTERVAL_MS).toISOString(),
      lat: outlet.lat + northKm * degreesPerKm + jitterDegrees,
      lng: outlet.lng + eastKm * degreesPerKm - jitterDegrees,
      accuracyM: 12 + (index % 9),
    };

    return isPhoneOff ? [] : [ping];
  });
}

/** Gives the field worker a trail on each recent day that has a check-in. */
export async function seedLocations(demo: Demo): Promise<void> {
  const { client, staffId } = demo.staff.arif;
  await client.put(`/staff/${staffId}/tracking-status`, { status: 'enabled' });

  const { days } = await client.get<AttendanceCalendar>(
    `/staff/${staffId}/attendance?from=${addDays(demo.today, -TRAIL_DAY_COUNT)}&to=${demo.today}`,
  );

  for (const { date, firstIn, lastOut } of days) {
    if (firstIn) {
      const endMs = lastOut ? Date.parse(lastOut) : demo.nowMs;
      const pings = buildPings(demo, date, Date.parse(firstIn)).filter(
        ({ at }) => Date.parse(at) < endMs,
      );
      await client.post('/location-pings/sync', { pings });
    }
  }
}
