import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createOwner, createStaff, startTestServer } from '../../../test';

const server = await startTestServer();

function changePay({ client }, { staffId }, ratePaise = 3_600_000) {
  return client.put(`/staff/${staffId}/pay-terms`, { payType: 'monthly', ratePaise }).expect(200);
}

function getAuditEntries({ client, businessId }, query = {}) {
  return client.get(`/businesses/${businessId}/audit-entries`, query);
}

async function createOwnerWithEntry() {
  const owner = await createOwner(server);
  const staff = await createStaff(server, owner);
  await changePay(owner, staff);
  return { owner, staff };
}

describe('GET /businesses/:businessId/audit-entries', () => {
  it('returns who changed what, for whom and when', async () => {
    server.clock.setTime('2026-09-22T05:00:00.000Z');
    const { owner } = await createOwnerWithEntry();

    const response = await getAuditEntries(owner);

    expect(response.body.entries).toMatchObject([
      {
        actorName: 'Anil Agrawal',
        subjectName: 'Ravi Kumar',
        event: { action: 'pay_changed', next: { ratePaise: 3_600_000 } },
        createdAt: '2026-09-22T05:00:00.000Z',
      },
    ]);
  });

  it('pages entries of the same instant, newest first', async () => {
    const owner = await createOwner(server);
    const staff = await createStaff(server, owner);
    for (const ratePaise of [100, 200, 300]) {
      await changePay(owner, staff, ratePaise);
    }

    const firstPage = await getAuditEntries(owner, { limit: 2 });
    const secondPage = await getAuditEntries(owner, { cursor: firstPage.body.nextCursor });

    const rates = [firstPage, secondPage].map(({ body }) =>
      body.entries.map(({ event }) => event.next.ratePaise),
    );
    expect(rates).toEqual([[300, 200], [100]]);
  });

  it('filters by the changes made to and by one person', async () => {
    const { owner, staff } = await createOwnerWithEntry();
    const manager = await createStaff(server, owner, { role: 'manager', name: 'Meena Joshi' });
    await changePay(owner, manager);
    await changePay(manager, staff, 4_000_000);

    const response = await getAuditEntries(owner, { staffId: manager.staffId });

    expect(response.body.entries).toMatchObject([
      { actorName: 'Meena Joshi', subjectName: 'Ravi Kumar' },
      { actorName: 'Anil Agrawal', subjectName: 'Meena Joshi' },
    ]);
  });

  it("omits another business's entries", async () => {
    await createOwnerWithEntry();

    const response = await getAuditEntries(await createOwner(server));

    expect(response.body).toEqual({ entries: [], nextCursor: null });
  });

  it("answers 404 for another business's staffId", async () => {
    const { staff } = await createOwnerWithEntry();

    const response = await getAuditEntries(await createOwner(server), { staffId: staff.staffId });

    expect(response.status).toBe(404);
  });

  it('refuses a manager', async () => {
    const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

    expect((await getAuditEntries(manager)).status).toBe(403);
  });
});

describe('audit_entries', () => {
  it.each([
    `update audit_entries set event = '{}'`,
    'delete from audit_entries',
    'truncate audit_entries',
    `delete from staff where role = 'staff'`,
  ])('refuses "%s"', async (statement) => {
    await createOwnerWithEntry();

    await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
  });

  it('is deleted with its business', async () => {
    const { owner } = await createOwnerWithEntry();

    await owner.client.delete(`/businesses/${owner.businessId}`, {
      confirmationName: 'Agrawal Namkeen',
    });

    const entries = await server.db
      .selectFrom('auditEntries')
      .select('id')
      .where('businessId', '=', owner.businessId)
      .execute();
    expect(entries).toEqual([]);
  });
});
