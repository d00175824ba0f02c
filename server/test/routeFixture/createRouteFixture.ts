import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';

import { createOutlet, createOwner, createStaff, generateEmail, signInUser } from '../builders';
import type { Caller } from '../routeTable/callers';
import { DRAFT_MONTH, PAST_DATE, type RouteCase } from '../routeTable/RouteCase';
import type { TestServer } from '../startTestServer';
import { buildRequest, sendRequest } from './routeRequests';
import { seedBusiness } from './seedBusiness';
import { snapshotDatabase } from './snapshotDatabase';

/** Issues a sign-in code for a new user, and an invite to a business that employs no caller. */
async function issueCodes(server: TestServer) {
  const signInEmail = generateEmail();
  await server.anonymousClient.post('/auth/request', { email: signInEmail }).expect(200);

  const invite = { inviteCode: 'JKMNPQ', inviteExpiresAt: new Date('2026-09-29') };
  await createStaff(server, await createOwner(server), { status: 'invited', ...invite });

  return {
    signInEmail,
    signInCode: findSignInCode(server.emails, signInEmail),
    newEmployerInviteCode: invite.inviteCode,
  };
}

function getOutcome({ isItemAccepted }: RouteCase, { ok, status, body }) {
  if (!ok) {
    return `${status} ${body.error.code}`;
  }
  return !isItemAccepted || isItemAccepted(body) ? 'allowed' : 'item refused';
}

/**
 * Creates the callers and the records that the route table names. `secondBusiness` has the same
 * owner and the same staff member as `business`; `otherBusiness` shares nobody with it.
 */
export async function createRouteFixture(server: TestServer) {
  const business = await seedBusiness(server, { name: 'Agrawal Sweets' });
  const { owner, manager, staff, formerManager } = business.people;
  const [secondBusiness, otherBusiness] = await Promise.all([
    seedBusiness(server, { name: 'Agrawal Transport', owner, staffUser: staff }),
    seedBusiness(server, { name: 'Sharma Textiles' }),
  ]);
  const otherOutlet = await createOutlet(server, staff, { name: 'Palasia' });

  const callers = {
    owner,
    manager,
    otherOutletManager: await createStaff(server, otherOutlet, { name: 'Omkar', role: 'manager' }),
    staff,
    sharedCode: await signInUser(server, staff.userId, staff.staffId),
    colleague: await createStaff(server, staff, { name: 'Chetan' }),
    otherOwner: otherBusiness.people.owner,
    deactivated: formerManager,
    anonymous: { client: server.anonymousClient },
  };

  const draft = await owner.client.get(`/outlets/${staff.outletId}/payroll-runs/${DRAFT_MONTH}`);
  const values = {
    ...business.businessValues,
    ...business.staffValues,
    ...(await issueCodes(server)),
    phone: staff.phone,
    date: PAST_DATE,
    month: DRAFT_MONTH,
    draftTotalPaise: draft.body.totalNetPaise,
    confirmationNames: Object.fromEntries(
      [business, secondBusiness, otherBusiness].map(({ businessValues }) => [
        businessValues.businessId,
        businessValues.businessName,
      ]),
    ),
  };

  const { restoreRows, listChangedTables } = await snapshotDatabase(server.context.pool);

  /** Sends a case's request, with `overrides` in place of fixture values, and reverts its writes. */
  async function callRoute(routeCase: RouteCase, caller: Caller, overrides = {}) {
    const request = buildRequest(routeCase, { ...values, ...overrides });
    const response = await sendRequest(callers[caller].client, request);

    const changedTables = await listChangedTables();
    if (changedTables.length > 0) {
      await restoreRows();
    }
    return { outcome: getOutcome(routeCase, response), text: response.text ?? '', changedTables };
  }

  return { business, secondBusiness, otherBusiness, callers, values, callRoute, restoreRows };
}
