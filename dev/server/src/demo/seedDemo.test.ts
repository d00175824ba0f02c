import { toLocalDate } from '@dinbahi/domain/time';
import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../../../server/test';
import { startCheckpointListServer } from '../checkpointListServer';
import { seedDemo } from './seedDemo';

const server = await startTestServer();
const demo = await seedDemo(server, server.clock.now().getTime());

async function listDays({ staffId }, from, to) {
  const { days } = await demo.ownerClient.get(`/staff/${staffId}/attendance?from=${from}&to=${to}`);
  return days;
}

it.each(['ravi', 'gopal'])('gives %s full days from the month before last', async (key) => {
  const days = await listDays(demo.staff[key], '2026-07-01', '2026-07-04');

  expect(days.map((day) => day.class)).toContain('full');
});

it("leaves yesterday's missing check-out to review", async () => {
  const [day] = await listDays(demo.staff.suresh, '2026-09-21', '2026-09-21');

  expect(day.flags).toEqual(['missing_check_out']);
});

it('lists the shop before the restaurant, so that the app opens the shop', async () => {
  const { memberships } = await demo.ownerClient.get('/me');

  expect(memberships.map(({ businessName }) => businessName)).toEqual([
    'Agrawal Namkeen',
    'Malwa Rasoi',
  ]);
});

it("counts the cook's check-out after midnight on the day that his shift began", async () => {
  const [day] = await listDays(demo.restaurant.staff.ramesh, '2026-07-01', '2026-07-01');

  expect(toLocalDate(Date.parse(day.lastOut), 'Asia/Kolkata')).toBe('2026-07-02');
});

it('lists its QR codes for the fake camera', async () => {
  const checkpointList = await startCheckpointListServer(server.db, 0);
  onTestFinished(checkpointList.stop);
  const { id, secret } = demo.checkpoints.frontDoor;

  const { checkpoints } = await (await fetch(checkpointList.url)).json();

  expect(checkpoints).toContainEqual({
    id,
    name: 'Front door',
    outletName: 'Vijay Nagar',
    payload: `{"v":1,"cp":"${id}","s":"${secret}"}`,
    lat: 22.7533,
    lng: 75.8937,
  });
});
