import { describe, expect, it } from 'vitest';

import { createOwner, createStaff, listAuditEvents, startTestServer } from '../../../test';
import { createPayslipFixture } from '../payslips/test/createPayslipFixture';
import { addStaff } from './test/builders';

const CONTACT_CHANGES = [{ phone: '9876543210' }, { email: 'other@example.com' }];

const server = await startTestServer();

async function createManager() {
  return createStaff(server, await createOwner(server), { role: 'manager' });
}

describe('a manager and a person who has neither joined nor been paid', () => {
  it.each(CONTACT_CHANGES)('can save %j', async (fields) => {
    const manager = await createManager();
    const { id } = await addStaff(manager);

    await manager.client.patch(`/staff/${id}`, fields).expect(200);
  });

  it('has a change of e-mail address audited', async () => {
    const manager = await createManager();
    const { id } = await addStaff(manager, { email: 'puja@example.com' });

    await manager.client.patch(`/staff/${id}`, { email: 'pooja@example.com' }).expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: id })).toEqual([
      { action: 'email_changed', previous: 'puja@example.com', next: 'pooja@example.com' },
    ]);
  });
});

describe('a manager and a person who has joined', () => {
  it.each(CONTACT_CHANGES)('cannot save %j', async (fields) => {
    const manager = await createManager();
    const { staffId } = await createStaff(server, manager);

    await manager.client.patch(`/staff/${staffId}`, fields).expect(403);
  });

  it('can save a new name with the unchanged phone and e-mail', async () => {
    const manager = await createManager();
    const { staffId, phone, email } = await createStaff(server, manager);

    await manager.client.patch(`/staff/${staffId}`, { name: 'Ravi', phone, email }).expect(200);
  });
});

describe('a manager and an invited person who has a payslip', () => {
  async function createPaidRecord() {
    const fixture = await createPayslipFixture(server, { status: 'invited' });
    await fixture.owner.client.post(`${fixture.staffPath}/invite`).expect(200);

    return { ...fixture, manager: await createStaff(server, fixture.owner, { role: 'manager' }) };
  }

  it.each(CONTACT_CHANGES)('cannot save %j', async (fields) => {
    const { manager, staffPath } = await createPaidRecord();

    await manager.client.patch(staffPath, fields).expect(403);
  });

  it('cannot reissue the invite', async () => {
    const { manager, staffPath } = await createPaidRecord();

    await manager.client.post(`${staffPath}/invite`).expect(403);
  });

  it('gets no response with the invite code that the owner reads', async () => {
    const { owner, manager, staff, staffPath } = await createPaidRecord();
    const { inviteCode } = (await owner.client.get(staffPath)).body;

    const bodies = [
      (await manager.client.get(staffPath).expect(200)).body,
      (await manager.client.get(`/businesses/${owner.businessId}/staff`).expect(200)).body,
      (await manager.client.patch(staffPath, { isField: true }).expect(200)).body,
      await addStaff(manager, { id: staff.staffId }),
    ];

    expect(inviteCode).toHaveLength(6);
    expect(JSON.stringify(bodies)).not.toContain(inviteCode);
  });

  it('is not e-mailed the payslip when the record has their address', async () => {
    const { owner, manager, staffPath, sendPayslips } = await createPaidRecord();
    await owner.client.patch(staffPath, { email: manager.email }).expect(200);

    await sendPayslips();

    expect(server.emails).toEqual([]);
  });
});
