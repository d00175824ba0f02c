import { describe, expect, it } from 'vitest';

import {
  createOutlet,
  createOwner,
  createStaff,
  listAuditEvents,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

describe('PUT /staff/:staffId/role', () => {
  it.each([
    ['staff', 'manager', 200],
    ['manager', 'staff', 403],
  ])(
    'after a change from %s to %s answers their staff list with %i',
    async (previousRole, role, expectedStatus) => {
      const owner = await createOwner(server);
      const staff = await createStaff(server, owner, { role: previousRole });

      await owner.client.put(`/staff/${staff.staffId}/role`, { role }).expect(200);

      await staff.client.get(`/businesses/${owner.businessId}/staff`).expect(expectedStatus);
    },
  );

  it.each(['invited', 'inactive'])('does not make an %s person a manager', async (status) => {
    const owner = await createOwner(server);
    const { staffId } = await createStaff(server, owner, { status });

    await owner.client.put(`/staff/${staffId}/role`, { role: 'manager' }).expect(409);
  });

  it("does not change the owner's own role", async () => {
    const owner = await createOwner(server);

    await owner.client.put(`/staff/${owner.staffId}/role`, { role: 'staff' }).expect(404);
  });

  it('refuses a manager', async () => {
    const owner = await createOwner(server);
    const manager = await createStaff(server, owner, { role: 'manager' });
    const { staffId } = await createStaff(server, owner);

    await manager.client.put(`/staff/${staffId}/role`, { role: 'manager' }).expect(403);
  });

  it('audits the new role', async () => {
    const owner = await createOwner(server);
    const { staffId } = await createStaff(server, owner);

    await owner.client.put(`/staff/${staffId}/role`, { role: 'manager' }).expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: staffId })).toEqual([
      { action: 'role_changed', role: 'manager' },
    ]);
  });
});

describe.each([
  ['patch', '', { isField: true }],
  ['put', '/pay-terms', { payType: 'daily', ratePaise: 600_00 }],
  ['put', '/schedule', { schedule: null }],
  ['post', '/deactivate', {}],
  ['post', '/reactivate', {}],
])("a manager's %s /staff/:staffId%s", (method, pathSuffix, body) => {
  async function createManager() {
    return createStaff(server, await createOwner(server), { role: 'manager' });
  }

  function sendRequest(manager, { staffId }) {
    return manager.client[method](`/staff/${staffId}${pathSuffix}`, body);
  }

  it('is allowed for staff of their outlet', async () => {
    const manager = await createManager();

    await sendRequest(manager, await createStaff(server, manager)).expect(200);
  });

  it('is refused for their own record', async () => {
    const manager = await createManager();

    await sendRequest(manager, manager).expect(403);
  });

  it('is refused for another manager', async () => {
    const manager = await createManager();

    await sendRequest(manager, await createStaff(server, manager, { role: 'manager' })).expect(403);
  });

  it('is refused for staff of another outlet', async () => {
    const manager = await createManager();
    const staff = await createStaff(server, await createOutlet(server, manager));

    await sendRequest(manager, staff).expect(403);
  });
});
