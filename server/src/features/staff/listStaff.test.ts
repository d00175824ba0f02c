import { describe, expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, startTestServer } from '../../../test';

const server = await startTestServer();

async function listNames({ client, businessId }, query = {}) {
  const { body } = await client.get(`/businesses/${businessId}/staff`, query).expect(200);
  return body.staff.map(({ name }) => name);
}

async function createTwoOutlets() {
  const owner = await createOwner(server);
  const otherOutlet = await createOutlet(server, owner);
  const manager = await createStaff(server, owner, { name: 'Meena', role: 'manager' });
  const staff = await createStaff(server, otherOutlet, { name: 'Arif' });
  return { owner, manager, staff };
}

describe('GET /businesses/:businessId/staff', () => {
  it("lists every outlet's staff by name, without the owner", async () => {
    const { owner } = await createTwoOutlets();

    expect(await listNames(owner)).toEqual(['Arif', 'Meena']);
  });

  it('filters by outlet', async () => {
    const { owner, staff } = await createTwoOutlets();

    expect(await listNames(owner, { outletId: staff.outletId })).toEqual(['Arif']);
  });

  it('limits a manager to their outlet', async () => {
    const { manager } = await createTwoOutlets();

    expect(await listNames(manager)).toEqual(['Meena']);
  });

  it('refuses a staff member', async () => {
    const { staff } = await createTwoOutlets();

    await staff.client.get(`/businesses/${staff.businessId}/staff`).expect(403);
  });

  it.each([
    ['current', ['active', 'invited']],
    ['former', ['inactive']],
  ])('lists %s staff as %j', async (employment, expectedNames) => {
    const owner = await createOwner(server);
    for (const status of ['active', 'invited', 'inactive']) {
      await createStaff(server, owner, { name: status, status });
    }

    expect(await listNames(owner, { employment })).toEqual(expectedNames);
  });

  it.each([
    ['kUMar', ['Ravi Kumar']],
    ['सीता', ['सीता देवी']],
    ['+91 98765-43', ['Ravi Kumar']],
    ['09876543210', ['Ravi Kumar']],
    ['९८७६५', ['Ravi Kumar']],
    ['%', ['100% Arif']],
    ['_', []],
    ['\\', []],
  ])('finds %j as %j', async (search, expectedNames) => {
    const owner = await createOwner(server);
    await createStaff(server, owner, { name: 'Ravi Kumar', phone: '+919876543210' });
    await createStaff(server, owner, { name: 'सीता देवी', phone: null });
    await createStaff(server, owner, { name: '100% Arif' });

    expect(await listNames(owner, { search })).toEqual(expectedNames);
  });

  it('pages through people with the same name once each', async () => {
    const owner = await createOwner(server);
    const records = await Promise.all([1, 2, 3].map(() => createStaff(server, owner)));
    const path = `/businesses/${owner.businessId}/staff`;

    const { body: firstPage } = await owner.client.get(path, { limit: 2 });
    const { body: lastPage } = await owner.client.get(path, {
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.staff, ...lastPage.staff].map(({ id }) => id)).toEqual(
      records.map(({ staffId }) => staffId).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});
