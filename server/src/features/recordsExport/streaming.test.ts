import { once } from 'node:events';
import { get } from 'node:http';
import { buffer, text } from 'node:stream/consumers';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createOwner, createStaff, createWorkplace, startTestServer } from '../../../test';
import { PDF_CONTENT, postDocument } from '../../../test/documents';
import { insertWorkedDays } from '../payroll/test/createPayrollFixture';
import { splitIntoCsvEntries } from './splitIntoCsvEntries';
import { downloadArchive, readArchive } from './test/readArchive';

const server = await startTestServer();

const EXPORT_CONNECTIONS = sql`
  pg_locks where relation = 'staff'::regclass and pid <> pg_backend_pid()
    and database = (select oid from pg_database where datname = current_database())
`;

async function countExportConnections() {
  return (await sql`select distinct pid from ${EXPORT_CONNECTIONS}`.execute(server.db)).rows.length;
}

/** Starts an export that is larger than the socket buffers, and does not read its body. */
async function startPausedExport() {
  const { owner, staff } = await createWorkplace(server);
  for (let index = 0; index < 5; index += 1) {
    await postDocument(owner, staff, { content: Buffer.concat([PDF_CONTENT], 8_000_000) });
  }

  const path = `/businesses/${owner.businessId}/export`;
  const request = get(`${server.url}${path}`, {
    headers: { Authorization: `Bearer ${owner.token}` },
  });
  const [response] = await once(request, 'response');
  onTestFinished(() => void request.destroy());

  return { owner, staff, path, response };
}

describe('while the client is not reading', () => {
  it('releases the database connection when the client disconnects', async () => {
    const { response } = await startPausedExport();
    expect(await countExportConnections()).toBe(1);

    response.destroy();

    await expect.poll(countExportConnections, { timeout: 10_000 }).toBe(0);
  });

  it('keeps the records of its snapshot', async () => {
    const { staff, response } = await startPausedExport();

    await server.db.deleteFrom('staffDocuments').where('staffId', '=', staff.staffId).execute();

    const { files } = readArchive(await buffer(response));
    expect(Object.keys(files).filter((path) => path.startsWith('documents/'))).toHaveLength(5);
  });

  it("refuses the owner's second export", async () => {
    const { owner, path } = await startPausedExport();

    expect((await owner.client.get(path)).body.error.code).toBe('export_in_progress');
  });

  it('aborts the download when the database connection is lost', async () => {
    const { response } = await startPausedExport();
    const aborted = once(response, 'error');

    await sql`select pg_terminate_backend(pid) from ${EXPORT_CONNECTIONS}`.execute(server.db);
    response.resume();

    expect(await aborted).toMatchObject([{ code: 'ECONNRESET' }]);
  });
});

it('exports more rows than one fetch returns', async () => {
  const { owner, staff } = await createWorkplace(server);
  await insertWorkedDays(server, staff, { from: '2025-01-01', to: '2025-12-31' });

  expect((await downloadArchive(owner)).readRows('scans.csv')).toHaveLength(626);
});

it('exports more staff than one batch holds', async () => {
  const owner = await createOwner(server);
  const createdAt = server.clock.now();
  await Promise.all(Array.from({ length: 100 }, () => createStaff(server, owner, { createdAt })));

  expect((await downloadArchive(owner)).readRows('staff.csv')).toHaveLength(101);
});

it('continues a table in further files after maxRowCount rows', async () => {
  const table = { name: 'scans', header: ['n'], rows: [[1], [2], [3], [4]].values() };

  const files = {};
  for await (const entry of splitIntoCsvEntries(table, 2)) {
    files[entry.path] = await text(entry.openContent());
  }

  expect(files).toEqual({ 'scans.csv': 'n\r\n1\r\n2\r\n', 'scans-2.csv': 'n\r\n3\r\n4\r\n' });
});
