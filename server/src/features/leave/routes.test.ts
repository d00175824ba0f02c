import { describe, expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, createUser, startTestServer } from '../../../test';
import {
  cancelLeave,
  createApprovedLeave,
  createLeaveWorkplace,
  createPendingLeave,
  decideLeave,
  sendLeave,
  setQuota,
} from './test/builders';

const server = await startTestServer();

it('lists the six leave types of a new business', async () => {
  const { client } = await createUser(server);
  const { body: business } = await client.post('/businesses', { name: 'Shop', ownerName: 'Anil' });

  const { body } = await client.get(`/businesses/${business.id}/leave-types`).expect(200);

  expect(body.leaveTypes.map(({ name, paid, yearlyQuota }) => [name, paid, yearlyQuota])).toEqual([
    ['privilege', true, 12],
    ['sick', true, 6],
    ['casual', true, 6],
    ['privilege', false, null],
    ['sick', false, null],
    ['casual', false, null],
  ]);
});

it('pages the history from the latest dates', async () => {
  const workplace = await createLeaveWorkplace(server);
  const { client, staffId } = workplace.staff;
  for (const from of ['2026-09-01', '2026-10-01', '2026-08-01']) {
    await createPendingLeave(workplace, { from });
  }

  const path = `/staff/${staffId}/leave-requests`;
  const { body: firstPage } = await client.get(path, { limit: 2 });
  const { body: lastPage } = await client.get(path, { cursor: firstPage.nextCursor });

  expect([firstPage, lastPage]).toMatchObject([
    { leaveRequests: [{ from: '2026-10-01' }, { from: '2026-09-01' }] },
    { leaveRequests: [{ from: '2026-08-01' }], nextCursor: null },
  ]);
});

describe('pending requests', () => {
  /** Ravi and the manager Kavita work at one outlet and Arif at another. Each has one pending. */
  async function createTwoOutlets() {
    const workplace = await createLeaveWorkplace(server);
    const { owner } = workplace;
    const manager = await createStaff(server, owner, { name: 'Kavita', role: 'manager' });
    const otherOutlet = await createOutlet(server, owner);
    const otherStaff = await createStaff(server, otherOutlet, { name: 'Arif' });

    await createApprovedLeave(workplace);
    await createPendingLeave(workplace, { from: '2026-10-07' });
    await createPendingLeave({ ...workplace, staff: manager }, { from: '2026-10-06' });
    await createPendingLeave({ ...workplace, staff: otherStaff }, { from: '2026-10-05' });

    return { owner, manager, otherOutlet };
  }

  async function listPending({ client, businessId }, query = {}) {
    const { body } = await client
      .get(`/businesses/${businessId}/pending-leave-requests`, query)
      .expect(200);
    return { names: body.leaveRequests.map(({ staffName }) => staffName), count: body.totalCount };
  }

  it('are listed earliest first, with the count of all pages', async () => {
    const { owner } = await createTwoOutlets();

    expect(await listPending(owner, { limit: 2 })).toEqual({ names: ['Arif', 'Kavita'], count: 3 });
  });

  it('can be limited to one outlet', async () => {
    const { owner, otherOutlet } = await createTwoOutlets();

    const pending = await listPending(owner, { outletId: otherOutlet.outletId });

    expect(pending).toEqual({ names: ['Arif'], count: 1 });
  });

  it("exclude a manager's own and those of other outlets", async () => {
    const { manager } = await createTwoOutlets();

    expect(await listPending(manager)).toEqual({ names: ['Ravi Kumar'], count: 1 });
  });

  it('are closed to staff', async () => {
    const { staff } = await createLeaveWorkplace(server);

    await staff.client.get(`/businesses/${staff.businessId}/pending-leave-requests`).expect(403);
  });
});

describe('access', () => {
  it.each([
    ['a colleague', 403, (owner) => createStaff(server, owner)],
    [
      "another outlet's manager",
      403,
      async (owner) => createStaff(server, await createOutlet(server, owner), { role: 'manager' }),
    ],
    ["another business's owner", 404, () => createOwner(server)],
  ])(
    "answers %s with %d on each route of a person's leave",
    async (_actor, status, createActor) => {
      const workplace = await createLeaveWorkplace(server);
      const request = await createPendingLeave(workplace);
      const actor = await createActor(workplace.owner);

      await actor.client.get(`/staff/${request.staffId}/leave-context`).expect(status);
      await actor.client.get(`/staff/${request.staffId}/leave-requests`).expect(status);
      await sendLeave(workplace, { from: '2026-10-05' }, actor).expect(status);
      await decideLeave(actor, request, 'approved').expect(status);
      await cancelLeave(actor, request).expect(status);
    },
  );

  it('does not let a manager decide their own request', async () => {
    const workplace = await createLeaveWorkplace(server, { staff: { role: 'manager' } });

    await decideLeave(workplace.staff, await createPendingLeave(workplace), 'approved').expect(403);
  });

  it('does not let a manager edit a quota', async () => {
    const workplace = await createLeaveWorkplace(server, { staff: { role: 'manager' } });

    await setQuota(workplace.staff, workplace.paidType, 30).expect(403);
  });

  it("does not accept another business's leave type", async () => {
    const { paidType } = await createLeaveWorkplace(server);

    await sendLeave(await createLeaveWorkplace(server), { leaveTypeId: paidType.id }).expect(404);
  });

  it("has no leave for the owner's own record", async () => {
    const workplace = await createLeaveWorkplace(server);

    await sendLeave({ ...workplace, staff: workplace.owner }).expect(404);
  });
});
