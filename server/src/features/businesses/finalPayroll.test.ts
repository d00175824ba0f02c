import { expect, it } from 'vitest';

import { createOwner, createStaff, startTestServer } from '../../../test';

const server = await startTestServer();

async function finaliseJulyAndAugust(owner) {
  await createStaff(server, owner);
  for (const month of ['2026-07', '2026-08']) {
    await owner.client
      .post(`/outlets/${owner.outletId}/payroll-runs/${month}/finalise`, {
        expectedTotalNetPaise: 0,
      })
      .expect(200);
  }
}

async function createOwnerWithFinalRuns() {
  const owner = await createOwner(server);
  await finaliseJulyAndAugust(owner);
  return owner;
}

function postHoliday({ client, businessId }, date) {
  return client.post(`/businesses/${businessId}/holidays`, { name: 'Festival', date });
}

it('refuses a new payCycleDay after a final run', async () => {
  const { client, businessId } = await createOwnerWithFinalRuns();

  const response = await client.patch(`/businesses/${businessId}`, { payCycleDay: 7 }).expect(409);

  expect(response.body.error.code).toBe('pay_cycle_day_locked');
});

it('allows a new name after a final run', async () => {
  const { client, businessId } = await createOwnerWithFinalRuns();

  const response = await client.patch(`/businesses/${businessId}`, {
    name: 'Agrawal Foods',
    payCycleDay: 1,
  });

  expect(response.body).toMatchObject({ name: 'Agrawal Foods', isPayCycleDayLocked: true });
});

it('refuses a schedule edit before the latest final period', async () => {
  const { client, outletId } = await createOwnerWithFinalRuns();

  const response = await client.patch(`/outlets/${outletId}`, {
    shiftStart: '10:00',
    effectiveFrom: '2026-07-31',
  });

  expect(response.body.error.code).toBe('payroll_period_closed');
});

it('refuses a holiday before the latest final period', async () => {
  const response = await postHoliday(await createOwnerWithFinalRuns(), '2026-07-31');

  expect(response.body.error.code).toBe('payroll_period_closed');
});

it('allows a holiday in the latest final period', async () => {
  await postHoliday(await createOwnerWithFinalRuns(), '2026-08-01').expect(201);
});

it('keeps a holiday before the latest final period', async () => {
  const owner = await createOwner(server);
  const { body: holiday } = await postHoliday(owner, '2026-07-31');
  await finaliseJulyAndAugust(owner);

  await owner.client.delete(`/holidays/${holiday.id}`).expect(409);
});

it('deletes a business that has final runs', async () => {
  const { client, businessId } = await createOwnerWithFinalRuns();

  await client
    .delete(`/businesses/${businessId}`, { confirmationName: 'Agrawal Namkeen' })
    .expect(204);
});
