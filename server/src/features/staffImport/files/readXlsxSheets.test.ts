import { unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { createOwner, startTestServer } from '../../../../test';
import { previewFile } from '../test/uploads';

const server = await startTestServer();
const owner = await createOwner(server);

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Name', 'Salary', 'Phone', 'Joining date'];

function buildWorkbook(rowsBySheet: Record<string, unknown[][]>) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Builds a workbook with one person in row 2, followed by the rows of `rowsXml`. */
async function buildWorkbookWithXml(rowsXml: string) {
  const parts = unzipSync(await buildWorkbook({ Staff: [HEADER, ['Asha', 15_000]] }));
  const xml = Buffer.from(parts[SHEET_PATH]).toString();
  parts[SHEET_PATH] = Buffer.from(xml.replace('</sheetData>', `${rowsXml}</sheetData>`));

  return Buffer.from(zipSync(parts));
}

it('reads number and date cells, and numbers rows past a title and empty rows', async () => {
  const joinDate = { value: new Date('2024-04-03'), format: 'mm/dd/yyyy' };
  const workbook = await buildWorkbook({
    Staff: [['Staff list'], [], HEADER, [], ['आशा', 16_500, 919_876_543_210, joinDate]],
  });

  const { rows } = (await previewFile(owner, workbook)).body;

  expect(rows[1]).toMatchObject({
    rowNumber: 5,
    staff: { name: 'आशा', ratePaise: 1_650_000, phone: '+919876543210', joinDate: '2024-04-03' },
  });
});

it("drops a formula's floating-point error", async () => {
  const workbook = await buildWorkbook({ Staff: [HEADER, ['Asha', 13_200.000000000002]] });

  const { rows } = (await previewFile(owner, workbook)).body;

  expect(rows[0].staff.ratePaise).toBe(1_320_000);
});

it('reports an error cell in an optional column', async () => {
  const workbook = await buildWorkbookWithXml(`<row r="3">
    <c r="A3" t="str"><v>Mohan</v></c><c r="B3"><v>9000</v></c><c r="C3" t="e"><v>#REF!</v></c>
  </row>`);

  const { rows } = (await previewFile(owner, workbook)).body;

  expect(rows[1].issues).toEqual([{ code: 'formula_error', columnLetter: 'C', text: '#REF!' }]);
});

it.each([
  ['the first sheet with a staff table', {}, 'Shop'],
  ['the chosen sheet', { sheetName: 'Factory' }, 'Factory'],
])('reads %s and names the others', async (_case, fields, sheetName) => {
  const workbook = await buildWorkbook({
    Notes: [['Updated in April']],
    Shop: [HEADER, ['Asha', 15_000]],
    Factory: [HEADER, ['Mohan', 9000]],
  });

  const response = await previewFile(owner, workbook, fields);

  expect(response.body).toMatchObject({ sheetName, sheetNames: ['Notes', 'Shop', 'Factory'] });
});

it("ignores formatting in the sheet's last cell", async () => {
  const workbook = await buildWorkbookWithXml('<row r="1048576"><c r="XFD1048576" s="0"/></row>');

  const { rows } = (await previewFile(owner, workbook)).body;

  expect(rows).toMatchObject([{ staff: { name: 'Asha' } }]);
});

it.each([
  ["a value in the sheet's last cell", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ['a small file that inflates to 20 MB', ' '.repeat(20_000_000)],
])('refuses %s', async (_case, rowsXml) => {
  const response = await previewFile(owner, await buildWorkbookWithXml(rowsXml));

  expect(response.body.error.code).toBe('import_sheet_too_large');
});

it('refuses a long shared string that is repeated in many cells', async () => {
  const rows = Array.from({ length: 400 }, () => ['x'.repeat(30_000)]);

  const response = await previewFile(owner, await buildWorkbook({ Staff: [HEADER, ...rows] }));

  expect(response.body.error.code).toBe('import_sheet_too_large');
});

it('refuses a sheet of 12,000 people', async () => {
  const rows = Array.from({ length: 12_000 }, () => ['Asha', 15_000]);

  const response = await previewFile(owner, await buildWorkbook({ Staff: [HEADER, ...rows] }));

  expect(response.body.error.code).toBe('import_too_many_rows');
});

it('refuses a truncated workbook', async () => {
  const workbook = await buildWorkbookWithXml('');

  const response = await previewFile(owner, workbook.subarray(0, workbook.length / 2));

  expect(response.body.error.code).toBe('import_invalid_workbook');
});

it('names an XLS file as the cause', async () => {
  const response = await previewFile(owner, Buffer.from('d0cf11e0a1b11ae1', 'hex'));

  expect(response.body.error.code).toBe('import_legacy_workbook');
});
