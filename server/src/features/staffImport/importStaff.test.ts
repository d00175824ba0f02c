import { describe, expect, it } from 'vitest';

import {
  countQueries,
  createOutlet,
  createOwner,
  createStaff,
  startTestServer,
} from '../../../test';
import { buildCsv, importFile, previewFile } from './test/uploads';

const server = await startTestServer();

const TWO_PEOPLE = 'Name,Phone,Salary\nAsha Devi,9876543210,15000\nMohan,,500/day';

async function listStaff({ client, businessId }) {
  return (await client.get(`/businesses/${businessId}/staff`)).body.staff;
}

describe('an import', () => {
  it('stores an invited record with every column', async () => {
    const owner = await createOwner(server);
    await createOutlet(server, owner, { name: 'Palasia' });
    const template = await owner.client.get(`/outlets/${owner.outletId}/staff-imports/template`, {
      language: 'hi',
    });
    const line = 'आशा देवी,9876543210,600,दिहाड़ी,80,03/04/2024,Palasia,हाँ,Asha@example.com';

    await importFile(owner, template.text + line).expect(201);

    expect(await listStaff(owner)).toMatchObject([
      {
        name: 'आशा देवी',
        phone: '+919876543210',
        email: 'asha@example.com',
        payType: 'daily',
        ratePaise: 60_000,
        otRatePerHourPaise: 8000,
        joinDate: '2024-04-03',
        outletName: 'Palasia',
        isField: true,
        status: 'invited',
      },
    ]);
  });

  it('gives the chosen pay type to rows without one', async () => {
    const owner = await createOwner(server);

    await importFile(owner, 'Name,Rate\nAsha,90\nMohan,500/day', { payType: 'hourly' });

    expect((await listStaff(owner)).map(({ payType }) => payType)).toEqual(['hourly', 'daily']);
  });

  it('stores nobody when one row is invalid', async () => {
    const owner = await createOwner(server);

    const response = await importFile(owner, `${TWO_PEOPLE}\nSuresh,123,9000`);

    expect(response.body.error.code).toBe('import_has_invalid_rows');
    expect(await listStaff(owner)).toEqual([]);
  });

  it('stores nobody in a preview', async () => {
    const owner = await createOwner(server);

    await previewFile(owner, TWO_PEOPLE).expect(200);

    expect(await listStaff(owner)).toEqual([]);
  });

  it('records one audit entry', async () => {
    const owner = await createOwner(server);

    await importFile(owner, TWO_PEOPLE, { fileName: 'स्टाफ़.csv' });

    const response = await owner.client.get(`/businesses/${owner.businessId}/audit-entries`);
    expect(response.body.entries.map(({ event }) => event)).toEqual([
      { action: 'staff_imported', staffCount: 2, fileName: 'स्टाफ़.csv' },
    ]);
  });

  it('makes as many queries for 5,000 rows as for one', async () => {
    const [firstOwner, secondOwner] = [await createOwner(server), await createOwner(server)];

    const expectedCount = await countQueries(() => importFile(firstOwner, buildCsv(1)));
    const queryCount = await countQueries(() =>
      importFile(secondOwner, buildCsv(5000)).expect(201),
    );

    // A random invite code that is already taken costs one more query.
    expect(queryCount).toBeLessThanOrEqual(expectedCount + 1);
  });
});

describe('a repeated import', () => {
  it('adds only the new rows', async () => {
    const owner = await createOwner(server);
    await importFile(owner, TWO_PEOPLE);

    const response = await importFile(owner, `${TWO_PEOPLE}\nSuresh,,9000`);

    expect(response.body).toMatchObject({ addedStaff: [{ name: 'Suresh' }], existingCount: 2 });
  });

  it('adds each person once when the requests are concurrent', async () => {
    const owner = await createOwner(server);

    const responses = await Promise.all([1, 2, 3].map(() => importFile(owner, TWO_PEOPLE)));

    expect(responses.map(({ body }) => body.addedStaff.length).sort()).toEqual([0, 0, 2]);
  });

  it('recognises a person whose name and phone number were edited since', async () => {
    const owner = await createOwner(server);
    const { addedStaff } = (await importFile(owner, TWO_PEOPLE)).body;
    await owner.client
      .patch(`/staff/${addedStaff[0].id}`, { name: 'Asha Verma', phone: '9876500000' })
      .expect(200);

    const response = await importFile(owner, TWO_PEOPLE);

    expect(response.body).toEqual({ addedStaff: [], existingCount: 2 });
  });

  it('does not add again a person who has left', async () => {
    const owner = await createOwner(server);
    await createStaff(server, owner, { name: 'Mohan', status: 'inactive', endDate: '2026-01-31' });

    const response = await importFile(owner, TWO_PEOPLE);

    expect(response.body.addedStaff).toMatchObject([{ name: 'Asha Devi' }]);
  });

  it('adds the same people to another business', async () => {
    await importFile(await createOwner(server), TWO_PEOPLE);

    const response = await importFile(await createOwner(server), TWO_PEOPLE);

    expect(response.body.addedStaff).toHaveLength(2);
  });
});

describe('access', () => {
  it('limits a manager to their own outlet', async () => {
    const owner = await createOwner(server);
    await createOutlet(server, owner, { name: 'Palasia' });
    const manager = await createStaff(server, owner, { role: 'manager' });
    const csv = 'Name,Salary,Outlet\nAsha,15000,Vijay Nagar\nMohan,15000,Palasia';

    const response = await previewFile(manager, csv);

    expect(response.body.rows).toMatchObject([
      { status: 'new' },
      { issues: [{ code: 'unknown_outlet' }] },
    ]);
  });

  it('refuses a staff member', async () => {
    const staff = await createStaff(server, await createOwner(server));

    expect((await importFile(staff, TWO_PEOPLE)).status).toBe(403);
  });
});
