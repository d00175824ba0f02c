import { MAX_SHEET_ROWS } from '@dinbahi/domain/staffImport';
import { type Zippable, zipSync } from 'fflate';

import { ApiError } from '../../../http/ApiError';
import { inflateXmlParts } from './inflateXmlParts';

const MAX_GRID_CELLS = 2_000_000;
/** Each row's array costs about as much memory as this many cells. */
const MIN_COLUMN_COUNT = 20;

const EMPTY_CELL_OR_ROW = /<(c|row)\s[^<>]*(\/>|><\/\1>)/g;
// The reader ignores this declaration, and REFERENCE_ATTRIBUTE would match it.
const NAMESPACE_DECLARATION = /\sxmlns:r=("[^"]*"|'[^']*')/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;
const ROW_WITHOUT_NUMBER = /<(?:[^\s<>/:]*:)?row\b(?! r="[1-9])/g;
const REFERENCE_ATTRIBUTE = /\br\s*=\s*["']([^"']*)/g;
const REFERENCE = /^([A-Z]{0,3})(\d{1,7})$/;
const LETTER_COUNT = 26;

/**
 * Returns a copy of an XLSX file that read-excel-file can read safely. That library inflates
 * without a limit, allocates every cell up to the last one in use (17 billion for a value in
 * XFD1048576), and returns a cell such as `#N/A` as empty.
 */
export function sanitiseWorkbook(content: Buffer): Buffer {
  const parts: Zippable = {};
  let cellCount = 0;

  for (const [path, xml] of inflateXmlParts(content)) {
    if (xml.includes('sheetData')) {
      const sheetXml = sanitiseSheet(xml);
      assertRowCount(sheetXml);
      cellCount += countGridCells(sheetXml);
      parts[path] = Buffer.from(sheetXml);
    } else {
      parts[path] = Buffer.from(xml);
    }
  }

  if (cellCount > MAX_GRID_CELLS) {
    const message = `Workbook spans cellCount=${cellCount}, over the limit of ${MAX_GRID_CELLS}`;
    throw new ApiError(413, 'import_sheet_too_large', message);
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** Removes cells that hold only formatting, then the rows that this empties. Errors become text. */
function sanitiseSheet(xml: string): string {
  return xml
    .replace(EMPTY_CELL_OR_ROW, '')
    .replace(EMPTY_CELL_OR_ROW, '')
    .replace(NAMESPACE_DECLARATION, '')
    .replace(ERROR_CELL_TYPE, '$1"str"');
}

/** Refuses a long sheet without the cost of parsing it. */
function assertRowCount(xml: string): void {
  const rowCount = xml.match(/<\/row>/g)?.length ?? 0;
  if (rowCount > MAX_SHEET_ROWS) {
    const message = `Sheet has rowCount=${rowCount}, over the limit of ${MAX_SHEET_ROWS}`;
    throw new ApiError(413, 'import_too_many_rows', message);
  }
}

/** Returns an upper bound for the size of the rectangle from A1 to the last row and column. */
function countGridCells(xml: string): number {
  let lastRowNumber = 0;
  let lastColumnNumber = MIN_COLUMN_COUNT;

  for (const [, reference = ''] of xml.matchAll(REFERENCE_ATTRIBUTE)) {
    const [, letters = '', digits] = REFERENCE.exec(reference) ?? [];
    if (!digits) {
      throw new Error('Sheet has a malformed cell reference');
    }
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    lastColumnNumber = Math.max(lastColumnNumber, toColumnNumber(letters));
  }

  const unnumberedRowCount = xml.match(ROW_WITHOUT_NUMBER)?.length ?? 0;
  return (lastRowNumber + unnumberedRowCount) * lastColumnNumber;
}

function toColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  return columnNumber;
}
