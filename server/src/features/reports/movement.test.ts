import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createStaff,
  createWorkplace,
  insertRow,
  OUTLET_POSITION,
  startTestServer,
  toIsoInstant,
} from '../../../test';
import { getReport, listNames, scanDays } from './test/createReportFixture';

const RANGE = { from: '2026-09-21', to: '2026-09-23' };
const METRES_PER_DEGREE = 111_195;

const server = await startTestServer();

/** Ravi works on 21 and 22 September. `northMByTime` gives his pings, in metres north of the outlet. */
async function createMovement(northMByTime) {
  const workplace = await createWorkplace(server);
  await scanDays(server, workplace, {
    '2026-09-21': ['09:00', '18:00'],
    '2026-09-22': ['09:00', '18:00'],
  });

  for (const [time, northM] of Object.entries(northMByTime)) {
    await insertRow(server, 'locationPings', {
      id: randomUUID(),
      staffId: workplace.staff.staffId,
      at: toIsoInstant(time),
      lat: OUTLET_POSITION.lat + northM / METRES_PER_DEGREE,
      lng: OUTLET_POSITION.lng,
      accuracyM: 10,
      source: 'tracker',
    });
  }

  return workplace.owner;
}

it('sums the distance of each day', async () => {
  const owner = await createMovement({
    '2026-09-21 09:00': 0,
    '2026-09-21 09:10': 1000,
    '2026-09-21 09:20': 3000,
    '2026-09-22 09:00': 0,
    '2026-09-22 09:10': 500,
  });

  const { rows, dayTotals } = await getReport(owner, 'movement', RANGE);

  expect(rows).toMatchObject([{ days: [3000, 500, null], trackedDayCount: 2, distanceM: 3500 }]);
  expect(dayTotals).toEqual([3000, 500, 0]);
});

it('counts consecutive pings at one spot as one stop', async () => {
  const owner = await createMovement({ '09:00': 0, '09:10': 900, '09:20': 900, '09:40': 900 });

  const { totals } = await getReport(owner, 'movement', RANGE);

  expect(totals.stopCount).toBe(1);
});

it('sums the gaps of more than 25 minutes', async () => {
  const owner = await createMovement({ '09:00': 0, '09:25': 1000, '10:05': 2000 });

  const { totals } = await getReport(owner, 'movement', RANGE);

  expect(totals.gapMin).toBe(40);
});

it('leaves out someone with no ping', async () => {
  const owner = await createMovement({ '09:00': 0 });
  await createStaff(server, owner, { name: 'Meena Joshi' });

  expect(listNames(await getReport(owner, 'movement', RANGE))).toEqual(['Ravi Kumar']);
});
