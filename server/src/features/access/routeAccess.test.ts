import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import { createRouteFixture, listIdNames } from '../../../test/routeFixture';
import { ROUTE_CASES } from '../../../test/routeTable';
import {
  EVERYONE,
  OWNER_AND_SELF,
  SELF,
  SUPERVISORS,
  SUPERVISORS_AND_SELF,
} from '../../../test/routeTable/callers';
import { createHttpApp } from '../../http/createHttpApp';

const server = await startTestServer();
const { business, secondBusiness, otherBusiness, callers, values, callRoute } =
  await createRouteFixture(server);

/** Each entry's `texts` may appear only in responses to its `readers`. */
const PRIVATE_DATA = [
  { texts: [values.secret, values.inviteCode], readers: SUPERVISORS },
  { texts: [values.staffId, values.phone, '3123400'], readers: SUPERVISORS_AND_SELF },
  { texts: [values.payslipId, values.adjustmentId], readers: OWNER_AND_SELF },
  { texts: [values.notificationId], readers: SELF },
  { texts: [values.broadcastId], readers: [...SUPERVISORS_AND_SELF, 'colleague'] },
  { texts: [callers.manager.phone, '4567800'], readers: SUPERVISORS },
  { texts: [callers.otherOutletManager.staffId], readers: ['owner', 'otherOutletManager'] },
  { texts: [callers.staff.email], readers: ['staff'] },
  { texts: Object.values(secondBusiness.businessValues), readers: ['owner', 'staff'] },
  { texts: Object.values(otherBusiness.businessValues), readers: ['otherOwner'] },
  { texts: Object.values(otherBusiness.staffValues), readers: ['otherOwner'] },
  { texts: ['tokenHash', 'codeHash', 'authId'], readers: [] },
];

function listLeakedTexts(caller, responseText) {
  return PRIVATE_DATA.filter(({ readers }) => !readers.includes(caller))
    .flatMap(({ texts }) => texts)
    .filter((text) => responseText.includes(text));
}

function getExpectedRefusal({ refusals, isItemAccepted }, caller) {
  if (caller === 'anonymous') {
    return '401 unauthenticated';
  }
  if (isItemAccepted) {
    return refusals?.[caller] ?? 'item refused';
  }

  const outcomes = {
    otherOwner: '404 not_found',
    deactivated: '403 staff_deactivated',
    ...refusals,
  };
  return outcomes[caller] ?? '403 forbidden';
}

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}

it('has a case in the route table for every route of the Express app', () => {
  const app = createHttpApp(server.context, { trustedProxyCount: 0, sessionRequestsPerMinute: 1 });

  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(listRoutes(app.router)));
});

for (const routeCase of ROUTE_CASES) {
  const { title, allowed } = routeCase;
  const refused = EVERYONE.filter((caller) => !allowed.includes(caller));

  describe(title, () => {
    it.each(allowed)('answers %s with only the data that they may read', async (caller) => {
      const { outcome, text } = await callRoute(routeCase, caller);

      expect(outcome, text).toBe('allowed');
      expect(listLeakedTexts(caller, text)).toEqual([]);
    });

    it.each(refused)('refuses %s', async (caller) => {
      expect(await callRoute(routeCase, caller)).toMatchObject({
        outcome: getExpectedRefusal(routeCase, caller),
        changedTables: [],
      });
    });
  });
}

describe("a manager has only a staff member's rights over their own records", () => {
  const { managerValues } = business;
  const personalCases = ROUTE_CASES.filter((routeCase) =>
    listIdNames(routeCase).some((idName) => idName in managerValues),
  );

  for (const routeCase of personalCases) {
    const expectedOutcome = routeCase.allowed.includes('staff') ? 'allowed' : '403 forbidden';

    it(`${routeCase.title} is ${expectedOutcome}`, async () => {
      const { outcome } = await callRoute(routeCase, 'manager', managerValues);

      expect(outcome).toBe(expectedOutcome);
    });
  }
});
