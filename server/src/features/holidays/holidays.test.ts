import { expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, startTestServer } from '../../../test';

const server = await startTestServer();

function postHoliday({ client, businessId }, fields = {}) {
  return client.post(`/businesses/${businessId}/holidays`, {
    name: 'Diwali',
    date: '2026-11-09',
    ...fields,
  });
}

async function listHolidayNames({ client, businessId }) {
  const response = await client.get(`/businesses/${businessId}/holidays`, { year: 2026 });
  return response.body.holidays.map((holiday) => holiday.name);
}

it("lists one year's holidays in date order", async () => {
  const owner = await createOwner(server);
  await postHoliday(owner, { name: 'Year end', date: '2026-12-31' });
  await postHoliday(owner, { name: 'New Year', date: '2026-01-01' });
  await postHoliday(owner, { name: 'Next New Year', date: '2027-01-01' });

  expect(await listHolidayNames(owner)).toEqual(['New Year', 'Year end']);
});

it("omits other outlets' holidays for staff", async () => {
  const owner = await createOwner(server);
  const otherOutlet = await createOutlet(server, owner);
  await postHoliday(owner);
  await postHoliday(owner, { name: 'Stock-taking', date: '2026-03-31', outletId: owner.outletId });
  await postHoliday(owner, { name: 'Local fair', outletId: otherOutlet.outletId });

  expect(await listHolidayNames(await createStaff(server, owner))).toEqual([
    'Stock-taking',
    'Diwali',
  ]);
});

it("omits a deleted outlet's holidays", async () => {
  const owner = await createOwner(server);
  await postHoliday(owner, { outletId: owner.outletId }).expect(201);

  await owner.client.delete(`/outlets/${owner.outletId}`);

  expect(await listHolidayNames(owner)).toEqual([]);
});

it('removes a holiday', async () => {
  const owner = await createOwner(server);
  const { body: holiday } = await postHoliday(owner);

  await owner.client.delete(`/holidays/${holiday.id}`).expect(204);

  expect(await listHolidayNames(owner)).toEqual([]);
});

it('refuses a second holiday on one date', async () => {
  const owner = await createOwner(server);
  await postHoliday(owner);

  const response = await postHoliday(owner).expect(409);

  expect(response.body.error.code).toBe('holiday_exists');
});

it('lets a manager add a holiday for their outlet', async () => {
  const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

  await postHoliday(manager, { outletId: manager.outletId }).expect(201);
});

it('does not let a manager add a holiday for the business', async () => {
  const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

  await postHoliday(manager).expect(403);
});

it('does not let a manager remove a holiday of the business', async () => {
  const owner = await createOwner(server);
  const manager = await createStaff(server, owner, { role: 'manager' });
  const { body: holiday } = await postHoliday(owner);

  await manager.client.delete(`/holidays/${holiday.id}`).expect(403);
});

it('answers 404 for an outlet that the owner manages in another business', async () => {
  const owner = await createOwner(server);
  const otherOwner = await createOwner(server);
  await createStaff(server, otherOwner, { user: owner, role: 'manager' });

  await postHoliday(owner, { outletId: otherOwner.outletId }).expect(404);
});

it("answers 404 for another business's holiday", async () => {
  const { body: holiday } = await postHoliday(await createOwner(server)).expect(201);
  const otherOwner = await createOwner(server);

  await otherOwner.client.delete(`/holidays/${holiday.id}`).expect(404);
});
