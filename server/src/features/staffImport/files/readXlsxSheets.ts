import { sumBy } from '@dinbahi/domain/collections';
import { normaliseCell, type Sheet } from '@dinbahi/domain/staffImport';
import readXlsxFile from 'read-excel-file/node';

import { ApiError } from '../../../http/ApiError';
import { sanitiseWorkbook } from './sanitiseWorkbook';

/** Spreadsheets show 15 significant digits. Further ones are a formula's floating-point error. */
const SIGNIFICANT_DIGITS = 15;

const MAX_TEXT_LENGTH = 10_000_000;

export async function readXlsxSheets(content: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(sanitiseWorkbook(content), { trim: false });
    assertTextLength(sheets.flatMap(({ data }) => data));

    return sheets.map(({ sheet: name, data }) => ({
      name,
      delimiter: null,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCellText) }))
        .filter(({ cells }) => cells.some(Boolean)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(400, 'import_invalid_workbook', `XLSX is unreadable: ${String(error)}`);
  }
}

/** Cells share their strings, so a small file can repeat one long text in every cell. */
function assertTextLength(rows: unknown[][]): void {
  const textLength = sumBy(rows, (values) =>
    sumBy(values, (value) => (typeof value === 'string' ? value.length : 0)),
  );

  if (textLength > MAX_TEXT_LENGTH) {
    const message = `Workbook has textLength=${textLength}, over the limit of ${MAX_TEXT_LENGTH}`;
    throw new ApiError(413, 'import_sheet_too_large', message);
  }
}

function toCellText(value: unknown): string {
  if (value === null) return '';
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  if (value instanceof Date) {
    // A date cell has no time zone and is read as UTC. Spreadsheets show one out of range as ####.
    return Number.isNaN(value.getTime()) ? '####' : value.toISOString().slice(0, 10);
  }

  return normaliseCell(String(value));
}
