import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test';
import { createRouteFixture, listIdNames } from '../../../test/routeFixture';
import { ROUTE_CASES } from '../../../test/routeTable';

const UNKNOWN_ID = '00000000-0000-4000-8000-00000000ffff';

const server = await startTestServer();
const { business, secondBusiness, otherBusiness, callRoute } = await createRouteFixture(server);

function getId({ businessValues, staffValues }, idName) {
  return businessValues[idName] ?? staffValues[idName];
}

/** Sends an allowed caller's request with one id replaced. */
async function callWithId(routeCase, idName, id) {
  const result = await callRoute(routeCase, routeCase.allowed[0], { [idName]: id });
  return { ...result, text: result.text.replaceAll(id, '<id>') };
}

async function expectUnknownIdResult(routeCase, idName, id) {
  const expectedResult = await callWithId(routeCase, idName, UNKNOWN_ID);

  expect(await callWithId(routeCase, idName, id)).toEqual(expectedResult);
}

describe("another business's id is treated as an unknown id", () => {
  for (const routeCase of ROUTE_CASES) {
    it.each(listIdNames(routeCase))(`${routeCase.title}: %s`, async (idName) => {
      await expectUnknownIdResult(routeCase, idName, getId(otherBusiness, idName));
    });
  }
});

// A request's first id selects the business or the person, so these two replace only the later ids.
describe("an id from the caller's second business is treated as an unknown id", () => {
  for (const routeCase of ROUTE_CASES) {
    it.each(listIdNames(routeCase).slice(1))(`${routeCase.title}: %s`, async (idName) => {
      await expectUnknownIdResult(routeCase, idName, getId(secondBusiness, idName));
    });
  }
});

describe("the id of a colleague's record is treated as an unknown id", () => {
  const { staffId, ...colleagueRecordIds } = business.managerValues;

  for (const routeCase of ROUTE_CASES) {
    const idNames = listIdNames(routeCase)
      .slice(1)
      .filter((idName) => idName in colleagueRecordIds);

    it.each(idNames)(`${routeCase.title}: %s`, async (idName) => {
      await expectUnknownIdResult(routeCase, idName, colleagueRecordIds[idName]);
    });
  }
});

describe("a create that repeats the id of another business's record is refused", () => {
  for (const routeCase of ROUTE_CASES.filter(({ existingIdName }) => existingIdName)) {
    it(routeCase.title, async () => {
      const body = { ...routeCase.body, id: getId(otherBusiness, routeCase.existingIdName) };

      const result = await callRoute({ ...routeCase, body }, routeCase.allowed[0]);

      expect(result).toMatchObject({ outcome: expect.stringMatching(/^40/), changedTables: [] });
    });
  }
});
