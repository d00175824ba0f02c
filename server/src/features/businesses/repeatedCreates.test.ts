import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createCheckpoint,
  createOwner,
  DEFAULT_SCHEDULE,
  OUTLET_POSITION,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

describe.each([
  {
    idName: 'businessId',
    buildPath: () => '/businesses',
    fields: { name: 'Sharma Sweets', ownerName: 'Kavita Sharma' },
    conflictStatus: 400,
  },
  {
    idName: 'outletId',
    buildPath: (owner) => `/businesses/${owner.businessId}/outlets`,
    fields: { name: 'Palasia', ...OUTLET_POSITION, ...DEFAULT_SCHEDULE },
    conflictStatus: 404,
  },
  {
    idName: 'checkpointId',
    buildPath: (owner) => `/outlets/${owner.outletId}/checkpoints`,
    fields: { name: 'Back door' },
    conflictStatus: 400,
  },
])(
  'a create request that supplies its $idName',
  ({ idName, buildPath, fields, conflictStatus }) => {
    it('returns the stored record when it is repeated', async () => {
      const owner = await createOwner(server);
      const body = { id: randomUUID(), ...fields };

      const first = await owner.client.post(buildPath(owner), body).expect(201);
      const second = await owner.client.post(buildPath(owner), body).expect(201);

      expect(second.body).toEqual(first.body);
    });

    it("is refused if the id belongs to another owner's record", async () => {
      const owner = await createOwner(server);
      const otherOwner = await createOwner(server);
      const otherIds = { ...otherOwner, ...(await createCheckpoint(server, otherOwner)) };

      const response = await owner.client.post(buildPath(owner), {
        id: otherIds[idName],
        ...fields,
      });

      expect(response.status).toBe(conflictStatus);
    });
  },
);
