import { findStaffTable, type Sheet, type StaffTable } from '@dinbahi/domain/staffImport';

import { ApiError } from '../../../http/ApiError';
import { createInvalidInputError } from '../../../http/parseInput';
import { readCsvSheet } from './readCsvSheet';
import { readXlsxSheets } from './readXlsxSheets';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface StaffFile {
  table: StaffTable;
  sheetNames: string[];
}

/** Reads the sheet `sheetName`, or else the first sheet that has a staff table. */
export async function readStaffFile(content: Buffer, sheetName?: string): Promise<StaffFile> {
  const sheets = (await readSheets(content)).filter(({ rows }) => rows.length > 0);
  const sheetNames = sheets.map(({ name }) => name);
  if (sheetName && !sheetNames.includes(sheetName)) {
    throw createInvalidInputError({ sheetName: 'invalid' });
  }

  const results = sheets.filter(({ name }) => !sheetName || name === sheetName).map(findStaffTable);
  const table = results.find((result) => 'columns' in result);
  if (table) {
    return { table, sheetNames };
  }

  const errorCodes = results.flatMap((result) => ('errorCode' in result ? [result.errorCode] : []));
  // A cover sheet has no header, so any other sheet's error says more.
  const code =
    errorCodes.find((errorCode) => errorCode !== 'import_header_missing') ??
    errorCodes[0] ??
    'import_no_rows';
  const isTooLarge = code === 'import_too_many_rows' || code === 'import_sheet_too_large';
  throw new ApiError(isTooLarge ? 413 : 400, code, `File has no importable staff table: ${code}`);
}

/** The content decides the format, because Android reports a CSV file's type inconsistently. */
async function readSheets(content: Buffer): Promise<Sheet[]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError(400, 'import_legacy_workbook', 'File is an XLS or an encrypted workbook');
  }

  return signature === ZIP_SIGNATURE ? readXlsxSheets(content) : [readCsvSheet(content)];
}
