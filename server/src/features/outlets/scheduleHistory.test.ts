import { expect, it } from 'vitest';

import { createOwner, createStaff, OUTLET_POSITION, startTestServer } from '../../../test';

const server = await startTestServer();

/** Creates an outlet today, 22 September, with a shift from 09:00. */
async function createNewOutlet() {
  const { client, businessId } = await createOwner(server);
  const { body: outlet } = await client.post(`/businesses/${businessId}/outlets`, {
    name: 'Palasia',
    ...OUTLET_POSITION,
    shiftStart: '09:00',
    shiftEnd: '18:00',
  });

  return { client, businessId, outletId: outlet.id };
}

async function patchOutlet({ client, outletId }, fields) {
  const response = await client.patch(`/outlets/${outletId}`, fields).expect(200);
  return response.body;
}

/** Returns the shift starts of 20, 21 and 22 September. */
async function listShiftStarts({ client, staffId }) {
  const range = { from: '2026-09-20', to: '2026-09-22' };
  const response = await client.get(`/staff/${staffId}/attendance`, range).expect(200);
  return response.body.days.map((day) => day.shiftStart);
}

it('keeps the earlier days of staff who joined before the outlet was added', async () => {
  const outlet = await createNewOutlet();
  const staff = await createStaff(server, outlet);

  await patchOutlet(outlet, { shiftStart: '10:00' });

  expect(await listShiftStarts(staff)).toEqual(['09:00', '09:00', '10:00']);
});

it('applies a backdated edit from effectiveFrom, over later edits', async () => {
  const outlet = await createNewOutlet();
  const staff = await createStaff(server, outlet);
  await patchOutlet(outlet, { shiftStart: '10:00' });

  await patchOutlet(outlet, { shiftStart: '11:00', effectiveFrom: '2026-09-21' });

  expect(await listShiftStarts(staff)).toEqual(['09:00', '11:00', '11:00']);
});

it('replaces the first schedule of an outlet that has never had staff', async () => {
  const outlet = await createNewOutlet();

  await patchOutlet(outlet, { shiftStart: '10:00' });

  const staff = await createStaff(server, outlet);
  expect(await listShiftStarts(staff)).toEqual(['10:00', '10:00', '10:00']);
});

it('keeps a future change when another field is edited', async () => {
  const outlet = await createNewOutlet();
  await patchOutlet(outlet, { shiftStart: '10:00', effectiveFrom: '2026-10-01' });

  expect(await patchOutlet(outlet, { name: 'Rajwada' })).toMatchObject({
    shiftStart: '09:00',
    nextSchedule: { effectiveFrom: '2026-10-01', schedule: { shiftStart: '10:00' } },
  });
});

it("cancels a future change when today's schedule is applied from its date", async () => {
  const outlet = await createNewOutlet();
  await patchOutlet(outlet, { shiftStart: '10:00', effectiveFrom: '2026-10-01' });

  const { nextSchedule } = await patchOutlet(outlet, { effectiveFrom: '2026-10-01' });

  expect(nextSchedule).toBeNull();
});
