import { MAX_NOTE_LENGTH } from '../api';
import type { CellResult } from './cellParsers';
import type { RowIssueCode } from './errorCodes';
import type { ImportColumn, ImportField, ImportIssue } from './responses';
import { type SheetRow, toExcerpt } from './sheet';

const EMPTY_PLACEHOLDER = /^([-–—]*|₹ ?-|n\/a|n\.?a\.?|nil|none|null|no|no phone|नहीं|नहीं है)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;

// What is left of Indic text that was saved in, or decoded as, a Windows code page.
const CORRUPTED_TEXT = /\?\?|\uFFFD|à[¤-µ]/;

export interface RowReader {
  /** Returns undefined for an empty cell, and for a cell whose issue it has recorded. */
  readField<Value>(
    field: ImportField,
    parseCell: (text: string) => CellResult<Value>,
  ): Value | undefined;
  /** Returns the field's column that has a value in this row, else its first column. */
  findColumn(field: string): ImportColumn | undefined;
  /** Keeps only the first issue of each field. */
  addIssue(field: string, code: RowIssueCode): void;
  listIssues(): ImportIssue[];
}

/** Several columns may hold one field, such as `Monthly salary` and `Daily wage`. */
export function createRowReader({ cells }: SheetRow, columns: readonly ImportColumn[]): RowReader {
  const issuesByField = new Map<string, ImportIssue>();

  function getText(column: ImportColumn | undefined): string {
    return (column && cells[column.index]) ?? '';
  }

  function listFilledColumns(field: string): ImportColumn[] {
    return columns.filter((column) => column.field === field && hasValue(field, getText(column)));
  }

  function findColumn(field: string): ImportColumn | undefined {
    return listFilledColumns(field)[0] ?? columns.find((column) => column.field === field);
  }

  function addIssue(field: string, code: RowIssueCode): void {
    if (issuesByField.has(field)) return;

    const column = findColumn(field);
    const text = toExcerpt(getText(column));
    issuesByField.set(field, { code, columnLetter: column?.letter ?? null, text });
  }

  function getColumnIndex({ columnLetter }: ImportIssue): number {
    return columns.findIndex(({ letter }) => letter === columnLetter);
  }

  return {
    findColumn,
    addIssue,
    listIssues: () =>
      [...issuesByField.values()].sort(
        (first, second) => getColumnIndex(first) - getColumnIndex(second),
      ),
    readField(field, parseCell) {
      const [column, ...otherColumns] = listFilledColumns(field);
      if (!column) return undefined;

      const text = getText(column);
      const hasConflict = otherColumns.some(
        (other) => getText(other) !== text || other.payType !== column.payType,
      );
      const issueCode = hasConflict ? 'conflicting_columns' : findTextIssue(text);
      const result = issueCode ? { issueCode } : parseCell(text);
      if ('value' in result) return result.value;

      addIssue(field, result.issueCode);
      return undefined;
    },
  };
}

function hasValue(field: string, text: string): boolean {
  // Nil is also a name.
  return field === 'name' ? text !== '' : !EMPTY_PLACEHOLDER.test(text);
}

function findTextIssue(text: string): RowIssueCode | null {
  if (text.length > MAX_NOTE_LENGTH) return 'too_long';
  if (FORMULA_ERROR.test(text)) return 'formula_error';

  return CORRUPTED_TEXT.test(text) ? 'corrupted_text' : null;
}
