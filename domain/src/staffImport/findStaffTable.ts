import type { StaffImportErrorCode } from './errorCodes';
import { parseHeader } from './headers';
import { HEADER_SEARCH_ROWS, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, MAX_SHEET_ROWS } from './limits';
import type { ImportColumn, ImportField, SkippedImportRow, SkipReason } from './responses';
import { type Sheet, type SheetRow, toExcerpt } from './sheet';
import { toMatchKey, toMatchKeys } from './toMatchKey';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const TOTAL_KEYS = toMatchKeys('total, totals, sub total, grand total, कुल, कुल योग, योग, टोटल');

export interface StaffTable {
  sheet: Sheet;
  headerRow: SheetRow;
  /** The columns that have a header or any value. */
  columns: ImportColumn[];
  staffRows: SheetRow[];
  skippedRows: SkippedImportRow[];
}

type StaffTableResult = StaffTable | { errorCode: StaffImportErrorCode };

/** Finds the header, and separates the rows of people from titles and totals. */
export function findStaffTable(sheet: Sheet): StaffTableResult {
  if (sheet.rows.length === 0) return { errorCode: 'import_no_rows' };
  if (sheet.rows.length > MAX_SHEET_ROWS) return { errorCode: 'import_too_many_rows' };
  if (sheet.rows.some(({ cells }) => cells.slice(MAX_IMPORT_COLUMNS).some(Boolean))) {
    return { errorCode: 'import_sheet_too_large' };
  }

  const headerRow = findHeaderRow(sheet.rows, ['name', 'ratePaise']);
  if (!headerRow) {
    const hasNameColumn = findHeaderRow(sheet.rows, ['name']) !== undefined;
    return { errorCode: hasNameColumn ? 'import_rate_column_missing' : 'import_header_missing' };
  }

  const columns = listColumns(sheet, headerRow);
  const staffRows: SheetRow[] = [];
  const skippedRows: SkippedImportRow[] = [];
  for (const row of sheet.rows.filter((sheetRow) => sheetRow !== headerRow)) {
    const reason = getSkipReason(row, headerRow, columns);
    if (reason) {
      const text = toExcerpt(row.cells.filter(Boolean).join(' · '));
      skippedRows.push({ status: 'skipped', rowNumber: row.rowNumber, reason, text });
    } else {
      staffRows.push(row);
    }
  }

  if (staffRows.length === 0) return { errorCode: 'import_no_rows' };
  if (staffRows.length > MAX_IMPORT_ROWS) return { errorCode: 'import_too_many_rows' };
  return { sheet, headerRow, columns, staffRows, skippedRows };
}

/** Returns the first row that names all of `requiredFields`. */
export function findHeaderRow(
  rows: readonly SheetRow[],
  requiredFields: readonly ImportField[],
): SheetRow | undefined {
  return rows.slice(0, HEADER_SEARCH_ROWS).find(({ cells }) => {
    const fields = cells
      .slice(0, MAX_IMPORT_COLUMNS)
      .map((cell) => parseHeader(toExcerpt(cell)).field);
    return requiredFields.every((field) => fields.includes(field));
  });
}

function listColumns({ rows }: Sheet, headerRow: SheetRow): ImportColumn[] {
  const tableRows = rows.slice(rows.indexOf(headerRow));
  const indexes = Array.from({ length: MAX_IMPORT_COLUMNS }, (_, index) => index);

  return indexes
    .filter((index) => tableRows.some(({ cells }) => cells[index]))
    .map((index) => {
      const header = toExcerpt(headerRow.cells[index] ?? '');
      return { index, letter: toColumnLetter(index), header, ...parseHeader(header) };
    });
}

function toColumnLetter(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;

  return ALPHABET.charAt(prefixIndex) + ALPHABET.charAt(index % ALPHABET.length);
}

function getSkipReason(
  { rowNumber, cells, hasUnbalancedQuotes }: SheetRow,
  headerRow: SheetRow,
  columns: readonly ImportColumn[],
): SkipReason | null {
  // Such a row may contain the rows after it, so it must be reported.
  if (hasUnbalancedQuotes) return null;
  if (rowNumber < headerRow.rowNumber) return 'title';

  const usedColumns = columns.filter(({ field }) => field !== null);
  if (usedColumns.every(({ index }) => cells[index] === headerRow.cells[index])) {
    return 'repeated_header';
  }

  const nameColumn = usedColumns.find(({ field, index }) => field === 'name' && cells[index]);
  const label = nameColumn ? cells[nameColumn.index] : cells.find(Boolean);
  if (TOTAL_KEYS.includes(toMatchKey(label ?? ''))) return 'total';

  return usedColumns.some(({ index }) => cells[index]) ? null : 'no_staff_data';
}
