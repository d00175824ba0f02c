import { randomUUID } from 'node:crypto';

import type { StaffDetail } from '@dinbahi/domain/staff';
import { addDays, type LocalDate, toInstantMs, toMinuteOfDay } from '@dinbahi/domain/time';

import type { Demo } from './Demo';
import { listAbsentDates } from './seedPunches';
import type { DemoStaff } from './seedStaff';

export const PERSON_WITHOUT_PHONE = { name: 'Kamla Bai', payType: 'daily', ratePaise: 350_00 };

/** About 550 metres. */
const OUT_OF_RANGE_LAT_OFFSET = 0.005;

/** Adds a person whom the owner marks, a rejected scan and a pending correction request. */
export async function seedCorrections(demo: Demo): Promise<void> {
  await seedCorrectionRequest(demo);
  await seedPersonWithoutPhone(demo);
  await seedRejectedScan(demo);
}

/** Returns the person's latest absence of the last four weeks, or yesterday if they have none. */
function getRecentAbsentDate(demo: Demo, person: DemoStaff): LocalDate {
  const recentDates = listAbsentDates(demo, person).filter(
    (date) => date >= addDays(demo.today, -28),
  );

  return recentDates.at(-1) ?? addDays(demo.today, -1);
}

async function seedCorrectionRequest(demo: Demo): Promise<void> {
  const { sunita } = demo.staff;

  await sunita.client.post('/correction-requests', {
    id: randomUUID(),
    staffId: sunita.staffId,
    date: getRecentAbsentDate(demo, sunita),
    inTime: '09:00',
    outTime: '18:00',
    reason: 'फ़ोन घर पर रह गया',
  });
}

async function seedPersonWithoutPhone(demo: Demo): Promise<void> {
  const { ownerClient, outlet, startDate, today } = demo;

  const { id } = await ownerClient.post<StaffDetail>(`/outlets/${outlet.id}/staff`, {
    ...PERSON_WITHOUT_PHONE,
    joinDate: startDate,
  });
  await ownerClient.post(`/staff/${id}/attendance-marks`, {
    from: startDate,
    to: addDays(today, -1),
    class: 'full',
  });
}

async function seedRejectedScan(demo: Demo): Promise<void> {
  const { pooja } = demo.staff;
  const { frontDoor } = demo.checkpoints;
  const date = getRecentAbsentDate(demo, pooja);
  const at = new Date(toInstantMs(date, toMinuteOfDay('09:04'), demo.business.timeZone));

  demo.server.clock.setTime(at.getTime());
  await pooja.client.post('/punches/sync', {
    sentAt: at,
    punches: [
      {
        id: randomUUID(),
        staffId: pooja.staffId,
        checkpointId: frontDoor.id,
        secret: frontDoor.secret,
        at,
        lat: demo.outlet.lat + OUT_OF_RANGE_LAT_OFFSET,
        lng: demo.outlet.lng,
        accuracyM: 40,
      },
    ],
  });
}
