import { REPORT_KINDS } from '@dinbahi/domain/reports';
import { describe, expect, it } from 'vitest';

import {
  countQueries,
  createOutlet,
  createOwner,
  createStaff,
  startTestServer,
} from '../../../test';
import { getReport, listNames, requestReport, SEPTEMBER } from './test/createReportFixture';

/** Satisfies every kind of report. */
const PERIOD = { ...SEPTEMBER, date: '2026-09-21' };

const server = await startTestServer();
const owner = await createOwner(server);
const otherOutlet = await createOutlet(server, owner, { name: 'Palasia' });
const manager = await createStaff(server, owner, { name: 'Pooja Verma', role: 'manager' });
const staff = await createStaff(server, otherOutlet);

describe('access', () => {
  it('gives the owner all outlets, without their own record', async () => {
    const report = await getReport(owner, 'muster-roll', SEPTEMBER);

    expect(listNames(report)).toEqual(['Pooja Verma', 'Ravi Kumar']);
  });

  it('gives a manager their own outlet', async () => {
    const report = await getReport(manager, 'muster-roll', SEPTEMBER);

    expect(report).toMatchObject({ outletName: 'Vijay Nagar', rows: [{ name: 'Pooja Verma' }] });
  });

  it('refuses a manager another outlet', async () => {
    const query = { ...SEPTEMBER, outletId: otherOutlet.outletId };

    await requestReport(manager, 'muster-roll', query).expect(403);
  });

  it('refuses a manager the wage register', async () => {
    await requestReport(manager, 'wage-register', SEPTEMBER).expect(403);
  });

  it.each(REPORT_KINDS)('refuses a staff member %s', async (kind) => {
    await requestReport(staff, kind, PERIOD).expect(403);
  });

  it('answers 404 for an outlet of another business of the same owner', async () => {
    const { body } = await owner.client
      .post('/businesses', { name: 'Agrawal Dairy', ownerName: 'Anil' })
      .expect(201);
    const { outletId } = await createOutlet(server, { businessId: body.id });

    await requestReport(owner, 'wage-register', { ...SEPTEMBER, outletId }).expect(404);
  });
});

describe('input', () => {
  it('accepts a range of 31 days', async () => {
    const report = await getReport(owner, 'overtime', { from: '2026-08-01', to: '2026-08-31' });

    expect(report.dayTotals).toHaveLength(31);
  });

  it.each([
    ['overtime', { from: '2026-08-01', to: '2026-09-01' }, { to: 'date_range_too_long' }],
    ['movement', { from: '2026-09-02', to: '2026-09-01' }, { to: 'date_before_start' }],
    ['late-arrivals', { from: 'yesterday', to: '2026-09-01' }, { from: 'invalid_date' }],
    ['muster-roll', { month: '2026-13' }, { month: 'invalid_date' }],
    ['daily-attendance', { date: '2026-02-30' }, { date: 'invalid_date' }],
    ['wage-register', { from: '2026-09-01', to: '2026-09-30' }, { month: 'required' }],
    ['muster-roll', { ...SEPTEMBER, format: 'xlsx' }, { format: 'invalid' }],
  ])('refuses %s with %j', async (kind, query, expectedErrors) => {
    const { body } = await requestReport(owner, kind, query).expect(400);

    expect(body.error.fieldErrors).toMatchObject(expectedErrors);
  });
});

it.each(REPORT_KINDS)('loads %s for ten people in as many queries as for one', async (kind) => {
  const growingOwner = await createOwner(server);
  await createStaff(server, growingOwner);
  const expectedCount = await countQueries(() => getReport(growingOwner, kind, PERIOD));

  await Promise.all(Array.from({ length: 9 }, () => createStaff(server, growingOwner)));

  expect(expectedCount).toBeGreaterThan(0);
  expect(await countQueries(() => getReport(growingOwner, kind, PERIOD))).toBe(expectedCount);
});

it("refuses a user's 16th report PDF in a minute", async () => {
  const query = { ...SEPTEMBER, format: 'pdf' };
  await requestReport(manager, 'muster-roll', query).expect(200);
  await server.db.updateTable('rateLimits').set({ points: 15 }).execute();

  await requestReport(manager, 'muster-roll', query).expect(429);
});
