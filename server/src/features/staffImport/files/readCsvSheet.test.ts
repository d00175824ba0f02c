import { expect, it } from 'vitest';

import { createOwner, startTestServer } from '../../../../test';
import { buildCsv, previewFile } from '../test/uploads';

const server = await startTestServer();
const owner = await createOwner(server);

it.each([
  ['a clean file', 'Name,Salary\nआशा,15000\nMohan,9000\n'],
  ['a BOM and CRLF', '\uFEFF"Name",Salary\r\nआशा,"15,000"\r\nMohan,9000\r\n'],
  ['mixed line endings', 'Name,Salary\rआशा,15000\r\nMohan,9000\n'],
  ['semicolons', 'Name;Salary\nआशा;15,000\nMohan;9,000'],
  ['tabs', 'Name\tSalary\nआशा\t15,000\nMohan\t9,000'],
  ['a title with commas', 'Sharma Sweets, Indore, MP\n\nName;Salary\nआशा;15,000\nMohan;9,000'],
  ['empty rows and columns', ',,\n,Name,Salary,\n,आशा,15000,\n\n , , ,\n,Mohan,9000,\n,,'],
  ['other headers in another order', 'SALARY , employee name\n₹15000, आशा\n9000 ,Mohan'],
])('reads the same people from %s', async (_case, csv) => {
  const { rows } = (await previewFile(owner, csv)).body;

  expect(rows.filter(({ status }) => status !== 'skipped')).toMatchObject([
    { staff: { name: 'आशा', ratePaise: 1_500_000 } },
    { staff: { name: 'Mohan', ratePaise: 900_000 } },
  ]);
});

it('numbers rows as a spreadsheet does', async () => {
  const csv =
    'sep=,\nStaff list\n\nName,Salary,Address\nAsha,15000,"12 MG Road\nIndore"\n\nMohan,0,';

  const { rows } = (await previewFile(owner, csv)).body;

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 4, 6]);
});

it('reports an unclosed quote that hides the rows after it', async () => {
  const csv = 'Name,Salary,Notes\nAsha,15000,"cook\nMohan,9000,driver';

  const { rows } = (await previewFile(owner, csv)).body;

  expect(rows).toMatchObject([{ rowNumber: 2, issues: [{ code: 'unbalanced_quotes' }] }]);
});

it.each([
  ['Windows-1252', 'import_not_utf8', Buffer.from('Name,Salary\nRené,15000', 'latin1')],
  ['UTF-16', 'import_not_utf8', Buffer.from('\uFEFFName,Salary\nRavi,15000', 'utf16le')],
  ['an empty file', 'import_no_rows', ''],
  ['5,001 people', 'import_too_many_rows', buildCsv(5001)],
  ['100,000 people', 'import_too_many_rows', buildCsv(100_000)],
  ['a million empty rows', 'import_sheet_too_large', '\n'.repeat(1_000_000)],
  ['a million stray quotes', 'import_sheet_too_large', '"a'.repeat(1_000_000)],
  ['more than 5 MB', 'payload_too_large', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
])('refuses %s with %s', async (_case, expectedCode, content) => {
  const response = await previewFile(owner, content);

  expect(response.body.error.code).toBe(expectedCode);
});
