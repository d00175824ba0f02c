import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createOutlet, createOwner, createStaff, insertRow, startTestServer } from '../../../test';
import * as access from '.';
import { findActor } from './actor';

const server = await startTestServer();
const owner = await createOwner(server);
const otherOutlet = await createOutlet(server, owner, { name: 'Palasia' });
const people = {
  owner,
  manager: await createStaff(server, owner, { role: 'manager' }),
  otherManager: await createStaff(server, otherOutlet, { role: 'manager' }),
  staff: await createStaff(server, owner),
  colleague: await createStaff(server, owner),
};
const otherOwner = await createOwner(server);
const deactivatedManager = await createStaff(server, owner, {
  role: 'manager',
  status: 'inactive',
});

async function runGuard(guardName, person, id) {
  const actor = await findActor(server.context, person.token);
  const guard = access[guardName];
  try {
    await (guardName.includes('Business') ? guard(actor, id) : guard(server.context, actor, id));
    return 'allowed';
  } catch (error) {
    return `${error.status} ${error.code}`;
  }
}

describe.each([
  ['requireBusinessMember', owner.businessId, Object.keys(people)],
  ['requireBusinessSupervisor', owner.businessId, ['owner', 'manager', 'otherManager']],
  ['requireBusinessOwner', owner.businessId, ['owner']],
  ['requireOutletSupervisor', owner.outletId, ['owner', 'manager']],
  ['requireOutletOwner', owner.outletId, ['owner']],
  ['requireStaffSelfOrSupervisor', people.staff.staffId, ['owner', 'manager', 'staff']],
  ['requireStaffSupervisor', people.staff.staffId, ['owner', 'manager']],
  ['requireStaffOwner', people.staff.staffId, ['owner']],
  ['requireStaffSelf', people.staff.staffId, ['staff']],
])('%s', (guardName, id, allowedNames) => {
  it.each(allowedNames)('allows %s', async (name) => {
    expect(await runGuard(guardName, people[name], id)).toBe('allowed');
  });

  const refusedNames = Object.keys(people).filter((name) => !allowedNames.includes(name));
  it.each(refusedNames)('answers 403 to %s', async (name) => {
    expect(await runGuard(guardName, people[name], id)).toBe('403 forbidden');
  });

  it("answers 404 to another business's owner", async () => {
    expect(await runGuard(guardName, otherOwner, id)).toBe('404 not_found');
  });

  it('answers 404 for an unknown id', async () => {
    expect(await runGuard(guardName, owner, randomUUID())).toBe('404 not_found');
  });

  it('answers staff_deactivated to a deactivated manager', async () => {
    expect(await runGuard(guardName, deactivatedManager, id)).toBe('403 staff_deactivated');
  });
});

it('does not let a manager decide about their own record', async () => {
  const { manager } = people;

  expect(await runGuard('requireStaffSupervisor', manager, manager.staffId)).toBe('403 forbidden');
});

it("does not let a manager read the owner's record", async () => {
  const outcome = await runGuard('requireStaffSelfOrSupervisor', people.manager, owner.staffId);

  expect(outcome).toBe('403 forbidden');
});

it('answers 404 for a deleted outlet', async () => {
  const { outletId } = await createOutlet(server, owner, { deletedAt: server.clock.now() });

  expect(await runGuard('requireOutletOwner', owner, outletId)).toBe('404 not_found');
});

describe('current outlet', () => {
  it.each([
    ['before the first assignment', '2026-08-01T12:00:00+05:30', 'Vijay Nagar'],
    ['on the eve of a transfer', '2026-09-30T23:59:00+05:30', 'Vijay Nagar'],
    ["from midnight in the business's time zone", '2026-10-01T00:00:00+05:30', 'Palasia'],
  ])('%s (%s) is %s', async (_case, time, expectedOutletName) => {
    const staff = await createStaff(server, owner, { joinDate: '2026-09-01' });
    await insertRow(server, 'outletAssignments', {
      staffId: staff.staffId,
      effectiveFrom: '2026-10-01',
      outletId: otherOutlet.outletId,
    });
    server.clock.setTime(time);

    const response = await staff.client.get('/me');

    expect(response.body.memberships[0].outletName).toBe(expectedOutletName);
  });
});
