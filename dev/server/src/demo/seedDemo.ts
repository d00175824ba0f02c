import {
  addMonths,
  DEFAULT_TIME_ZONE,
  getMonth,
  getMonthRange,
  toInstantMs,
  toLocalDate,
} from '@dinbahi/domain/time';

import type { DevServer } from '../startDevServer';
import type { Demo } from './Demo';
import { DEMO_PEOPLE, INVITED_PERSON } from './people';
import { seedBroadcasts } from './seedBroadcasts';
import { seedBusiness } from './seedBusiness';
import { seedCorrections } from './seedCorrections';
import { seedDocuments } from './seedDocuments';
import { seedLeave } from './seedLeave';
import { seedLocations } from './seedLocations';
import { seedPayroll } from './seedPayroll';
import { seedPunches } from './seedPunches';
import { seedRestaurant } from './seedRestaurant';
import { seedSelfies } from './seedSelfies';
import { invitePerson, seedStaff } from './seedStaff';

/** Run in order, each with the clock at `demo.nowMs`. */
const FEATURE_SEEDS: ((demo: Demo) => Promise<unknown>)[] = [
  seedPunches,
  seedLocations,
  seedSelfies,
  seedLeave,
  seedCorrections,
  seedPayroll,
  seedBroadcasts,
  seedDocuments,
  (demo) => invitePerson(demo, INVITED_PERSON),
];

/** Creates the demo businesses through the API, and leaves the server's clock frozen at `nowMs`. */
export async function seedDemo(server: DevServer, nowMs: number): Promise<Demo> {
  const today = toLocalDate(nowMs, DEFAULT_TIME_ZONE);
  const startDate = getMonthRange(addMonths(getMonth(today), -2)).from;

  server.clock.setTime(toInstantMs(startDate, 0, DEFAULT_TIME_ZONE));
  const demoBusiness = await seedBusiness(server);
  const staff = await seedStaff(server, demoBusiness, DEMO_PEOPLE);
  const restaurant = await seedRestaurant(server, demoBusiness.ownerClient);
  const demo: Demo = { ...demoBusiness, server, staff, restaurant, startDate, today, nowMs };

  for (const seedFeature of FEATURE_SEEDS) {
    server.clock.setTime(nowMs);
    await seedFeature(demo);
  }

  server.clock.setTime(nowMs);
  return demo;
}
