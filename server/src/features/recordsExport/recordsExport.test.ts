import { seedDemo } from '@dinbahi/dev-server/demo/seedDemo';
import { DEFAULT_TEST_TIME } from '@dinbahi/dev-server/fakeClock';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createApiClient,
  createOwner,
  createStaff,
  createWorkplace,
  scanCheckpoint,
  startTestServer,
} from '../../../test';
import { PDF_CONTENT, postDocument } from '../../../test/documents';
import { createPayrollFixture } from '../payroll/test/createPayrollFixture';
import { SHEETS } from './sheets';
import { downloadArchive } from './test/readArchive';

const server = await startTestServer();

/** The reason why each table is deliberately not exported. */
const EXCLUDED_TABLES = {
  users: 'An account belongs to its person, not to a business',
  notifications: 'Personal copies of exported events',
  sessions: 'Credentials',
  sign_in_codes: 'Credentials',
  revoked_checkpoint_secrets: 'Credentials',
  sign_in_failures: 'Temporary state',
  sign_in_requests: 'Temporary state',
  tracking_statuses: 'Temporary state',
  replaced_geofences: 'Only validates scans that arrive late',
  review_dismissals: 'Each dismissal is in the change history',
  weekly_report_subscriptions: 'A personal preference',
  rate_limits: 'Infrastructure',
  socket_io_attachments: 'Infrastructure',
};

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

it('exports every table that is not listed as excluded', async () => {
  const tables = await server.db.introspection.getTables();
  const tableNames = tables.filter(({ schema }) => schema === 'public').map(({ name }) => name);
  const exportedNames = SHEETS.flatMap((sheet) => sheet.tables).map(toSnakeCase);

  expect(new Set([...exportedNames, ...Object.keys(EXCLUDED_TABLES)])).toEqual(new Set(tableNames));
});

it.each([
  ['a manager', 403, (owner) => createStaff(server, owner, { role: 'manager' })],
  ["another business's owner", 404, () => createOwner(server)],
])('answers %s with %i', async (_name, expectedStatus, createActor) => {
  const owner = await createOwner(server);
  const { client } = await createActor(owner);

  expect((await client.get(`/businesses/${owner.businessId}/export`)).status).toBe(expectedStatus);
});

it("writes a scan with names and the business's local time", async () => {
  const workplace = await createWorkplace(server, { staff: { name: 'रवि कुमार' } });
  await scanCheckpoint(server, workplace, '05:00:07');

  const archive = await downloadArchive(workplace.owner);

  expect(archive.readRows('scans.csv')).toMatchObject([
    { Name: 'रवि कुमार', Time: '2026-09-22 05:00:07', Outlet: 'Vijay Nagar', Status: 'Valid' },
  ]);
});

it('classifies each day from when the person was added until today', async () => {
  const createdAt = new Date('2026-09-20T00:30:00+05:30');
  const workplace = await createWorkplace(server, { staff: { createdAt } });
  await scanCheckpoint(server, workplace, '09:00');
  await scanCheckpoint(server, workplace, '13:45');

  const archive = await downloadArchive(workplace.owner);

  expect(archive.readRows('attendance.csv')).toMatchObject([
    { Date: '2026-09-20', Day: 'Off' },
    { Date: '2026-09-21', Day: 'Absent' },
    { Date: '2026-09-22', Day: 'Half', 'Worked (min)': '285' },
  ]);
});

it('writes a payslip in rupees', async () => {
  const { owner, postAdvance, postAdjustment, finaliseRun } = await createPayrollFixture(server);
  await postAdvance();
  await postAdjustment('2026-09', { label: 'Uniform', amountPaise: -250_50 });
  await finaliseRun('2026-09');

  const archive = await downloadArchive(owner);

  expect(archive.readRows('payslips.csv')).toMatchObject([
    {
      'Gross pay (₹)': '30000',
      'Advance deduction (₹)': '2000',
      'Adjustments (₹)': '-250.5',
      'Net pay (₹)': '27749.5',
    },
  ]);
});

it('describes an audit entry in words', async () => {
  const { owner, postAdvance } = await createPayrollFixture(server);
  await postAdvance();

  const archive = await downloadArchive(owner);

  expect(archive.readRows('change-history.csv')).toMatchObject([
    {
      By: 'Anil Agrawal',
      Change: 'Advance recorded',
      Name: 'Ravi Kumar',
      Details: 'Amount: ₹5,000',
    },
    { By: 'Anil Agrawal', Change: 'Records exported' },
  ]);
});

it('keeps a name that looks like a formula as text', async () => {
  const { owner } = await createWorkplace(server, { staff: { name: '=1+1' } });

  const archive = await downloadArchive(owner);

  expect(archive.readRows('staff-pay-rates.csv')).toMatchObject([{ Name: "'=1+1" }]);
});

it('stores documents with the same unsafe name as separate files in one directory', async () => {
  const { owner, staff } = await createWorkplace(server, { staff: { name: '../..' } });
  const ids = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];
  for (const id of ids) {
    await postDocument(owner, staff, { id, name: 'आधार/1' });
  }

  const { files } = await downloadArchive(owner);

  const contents = ids.map((id) => Buffer.from(files[`documents/..-.. - आधार-1 - ${id}.pdf`]));
  expect(contents).toEqual([PDF_CONTENT, PDF_CONTENT]);
});

describe('the demo business', () => {
  let archive;

  beforeAll(async () => {
    const { ownerClient, business } = await seedDemo(server, Date.parse(DEFAULT_TEST_TIME));
    archive = await downloadArchive({
      client: createApiClient(server, ownerClient.token),
      businessId: business.id,
    });
  }, 120_000);

  it.each(['documents.csv', 'selfies.csv'])('has every file that %s lists', (csvPath) => {
    const paths = archive.readRows(csvPath).flatMap((row) => row.File || []);

    expect(paths).not.toEqual([]);
    expect(Object.keys(archive.files)).toEqual(expect.arrayContaining(paths));
  });

  it.each([
    ['checkpoints', 'secret'],
    ['staff', 'inviteCode'],
    ['sessions', 'tokenHash'],
  ])('has no value of %s.%s', async (table, column) => {
    const rows = await server.db
      .selectFrom(table)
      .select(column)
      .where(column, 'is not', null)
      .execute();

    const anySecret = new RegExp(`\\b(${rows.map((row) => row[column]).join('|')})\\b`);
    expect(archive.readAllText()).not.toMatch(anySecret);
  });

  it("has no rows in another business's export", async () => {
    const otherArchive = await downloadArchive(await createOwner(server));

    const rowCounts = Object.keys(otherArchive.files).map((path) => [
      path,
      otherArchive.readRows(path).length,
    ]);

    expect(Object.fromEntries(rowCounts.filter(([, rowCount]) => rowCount > 0))).toEqual({
      'business.csv': 1,
      'outlets.csv': 1,
      'outlet-shifts.csv': 1,
      'change-history.csv': 1,
      'staff.csv': 1,
    });
  });
});
