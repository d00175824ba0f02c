import {
  findHeaderRow,
  HEADER_SEARCH_ROWS,
  MAX_SHEET_ROWS,
  normaliseCell,
  type Sheet,
  type SheetRow,
} from '@dinbahi/domain/staffImport';
import Papa from 'papaparse';

import { ApiError } from '../../../http/ApiError';

const DELIMITERS = [',', ';', '\t', '|'];

// Spreadsheets do not show or number this first line.
const SEPARATOR_DIRECTIVE = /^sep=.\n/;

/** Counts empty rows, which a spreadsheet saves when they are formatted. */
const MAX_ROW_NUMBER = 100_000;
const MAX_CELLS_PER_ROW = 16_384;

/** 5,000 rows of 40 quoted cells. Papa Parse allocates an error object for each stray quote. */
const MAX_QUOTE_COUNT = 400_000;

export function readCsvSheet(content: Buffer): Sheet {
  const text = decodeUtf8(content).replace(/\r\n?/g, '\n').replace(SEPARATOR_DIRECTIVE, '');
  if (text.split('"', MAX_QUOTE_COUNT + 1).length > MAX_QUOTE_COUNT) {
    const message = `CSV reaches quoteCount=${MAX_QUOTE_COUNT}`;
    throw new ApiError(413, 'import_sheet_too_large', message);
  }

  const delimiter = findDelimiter(text);
  // One row past the limit is enough to refuse the file.
  const rows = parseRows(text, delimiter, MAX_SHEET_ROWS + 1);

  return { name: '', delimiter, rows };
}

function decodeUtf8(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ApiError(400, 'import_not_utf8', 'File is neither XLSX nor UTF-8 text');
  }
}

/** The header decides. Papa Parse's own guess is misled by titles and by amounts such as `15,000`. */
function findDelimiter(text: string): string {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseRows(text, delimiter, HEADER_SEARCH_ROWS),
  }));
  const sample =
    samples.find(({ rows }) => findHeaderRow(rows, ['name', 'ratePaise'])) ??
    samples.find(({ rows }) => findHeaderRow(rows, ['name']));

  return sample?.delimiter ?? ',';
}

/** Returns the first `maxRowCount` rows that have any text. */
function parseRows(text: string, delimiter: string, maxRowCount: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER || data.length > MAX_CELLS_PER_ROW) {
        const message = `CSV reaches rowNumber=${rowNumber} with cellCount=${data.length}`;
        throw new ApiError(413, 'import_sheet_too_large', message);
      }

      const cells = data.map((cell) => cell && normaliseCell(cell));
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells, hasUnbalancedQuotes: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });

  return rows;
}
