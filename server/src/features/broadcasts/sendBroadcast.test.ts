import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';

import {
  createOutlet,
  createOwner,
  createStaff,
  createWorkplace,
  startTestServer,
} from '../../../test';
import { BODY, getInbox, postBroadcast, sendBroadcast } from './test/builders';

const server = await startTestServer();

function listNotifiedStaffIds() {
  return server.pushes.map(({ data }) => data.staffId).sort();
}

describe('recipients', () => {
  it('are the staff of every outlet when no outlet is given', async () => {
    const { owner, staff } = await createWorkplace(server);
    const otherOutletStaff = await createStaff(server, await createOutlet(server, owner));
    await createWorkplace(server);

    await sendBroadcast(owner);

    expect(listNotifiedStaffIds()).toEqual([staff.staffId, otherOutletStaff.staffId].sort());
  });

  it('are the staff of the given outlet only', async () => {
    const { owner, staff } = await createWorkplace(server);
    await createStaff(server, await createOutlet(server, owner));

    await sendBroadcast(owner, { outletId: owner.outletId });

    expect(listNotifiedStaffIds()).toEqual([staff.staffId]);
  });

  it('exclude the manager who sends it', async () => {
    const { owner, staff } = await createWorkplace(server);
    const manager = await createStaff(server, owner, { role: 'manager' });

    await sendBroadcast(manager, { outletId: owner.outletId });

    expect(listNotifiedStaffIds()).toEqual([staff.staffId]);
  });

  it.each([
    ['invited', 2],
    ['inactive', 1],
  ])('with one active and one %s record number %i', async (status, expectedCount) => {
    const { owner } = await createWorkplace(server);
    await createStaff(server, owner, { status });

    expect((await sendBroadcast(owner)).recipientCount).toBe(expectedCount);
  });

  it('are required', async () => {
    const response = await postBroadcast(await createOwner(server)).expect(409);

    expect(response.body.error.code).toBe('broadcast_has_no_recipients');
  });
});

describe('the body', async () => {
  const { owner } = await createWorkplace(server);

  it.each(['क', '🙏'])('takes 1,000 characters of %s', async (character) => {
    const body = character.repeat(1000);

    expect((await sendBroadcast(owner, { body })).body).toBe(body);
  });

  it.each([
    ['too_long', 'a'.repeat(1001)],
    ['required', ' \n '],
  ])('can be refused as %s', async (expectedCode, body) => {
    const response = await postBroadcast(owner, { body }).expect(400);

    expect(response.body.error.fieldErrors).toEqual({ body: expectedCode });
  });

  it('is cut to 100 whole characters in the notification', async () => {
    await sendBroadcast(owner, { body: `a${'🙏'.repeat(200)}` });

    expect(server.pushes[0].data.preview).toBe(`a${'🙏'.repeat(99)}…`);
  });
});

describe('a repeated id', () => {
  it('stores and notifies once, also when the requests overlap', async () => {
    const { owner, staff } = await createWorkplace(server);
    const id = randomUUID();

    await Promise.all([sendBroadcast(owner, { id }), sendBroadcast(owner, { id })]);

    expect((await getInbox(staff)).items).toMatchObject([{ id, body: BODY }]);
    expect(server.pushes).toHaveLength(1);
  });

  it('is refused with another text', async () => {
    const { owner } = await createWorkplace(server);
    const { id } = await sendBroadcast(owner);

    const response = await postBroadcast(owner, { id, body: 'We open at 9.' });

    expect(response.body.error.fieldErrors).toEqual({ id: 'already_used' });
  });

  it('is refused from another business', async () => {
    const { id } = await sendBroadcast((await createWorkplace(server)).owner);

    const response = await postBroadcast((await createWorkplace(server)).owner, { id });

    expect(response.body.error.fieldErrors).toEqual({ id: 'already_used' });
  });
});

describe('access', async () => {
  const { owner, staff } = await createWorkplace(server);
  const manager = await createStaff(server, owner, { role: 'manager' });
  const otherOutlet = await createOutlet(server, owner);
  const otherOwner = await createOwner(server);

  it.each([
    ['staff to their outlet', 403, staff, owner.outletId],
    ['a manager to everyone', 403, manager, null],
    ['a manager to another outlet', 403, manager, otherOutlet.outletId],
    ["an owner to another business's outlet", 404, otherOwner, owner.outletId],
  ])('refuses %s with %i', async (_name, expectedStatus, sender, outletId) => {
    expect((await postBroadcast(sender, { outletId })).status).toBe(expectedStatus);
  });
});

describe('at scale', () => {
  async function insertActiveStaff({ businessId, outletId }, staffCount) {
    await sql`
      with new_users as (
        insert into users (auth_id, created_at)
        select gen_random_uuid(), '2025-01-01' from generate_series(1, ${staffCount})
        returning id
      ), new_staff as (
        insert into staff (business_id, user_id, name, role, join_date, status, created_at)
        select ${businessId}, id, 'Ravi Kumar', 'staff', '2025-01-01', 'active', '2025-01-01'
        from new_users
        returning id
      )
      insert into outlet_assignments (staff_id, effective_from, outlet_id)
      select id, '2025-01-01', ${outletId} from new_staff
    `.execute(server.db);
  }

  /** Counts the request pool's queries. The job runner and the socket adapter have their own pools. */
  async function countBroadcastQueries(staffCount) {
    const owner = await createOwner(server);
    await insertActiveStaff(owner, staffCount);
    const poolClients = new Set();
    server.context.pool.on('acquire', (client) => poolClients.add(client));
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');

    await sendBroadcast(owner, { outletId: owner.outletId });

    const queryCount = querySpy.mock.contexts.filter((client) => poolClients.has(client)).length;
    querySpy.mockRestore();
    return queryCount;
  }

  it.each([1, 10_000])('notifies %i staff in 12 queries', async (staffCount) => {
    expect(await countBroadcastQueries(staffCount)).toBe(12);
    expect(server.pushes).toHaveLength(staffCount);
  });
});
