import type { PayTerms, PayType } from '../staff';
import type { LocalDate } from '../time';
import type { RowIssueCode } from './errorCodes';

export interface ImportedStaff extends PayTerms {
  name: string;
  phone: string | null;
  email: string | null;
  isField: boolean;
  joinDate: LocalDate;
  outletId: string;
}

export type ImportField = keyof ImportedStaff | 'lastName';

export type DefaultedField = 'outletId' | 'payType' | 'joinDate';

export interface ImportColumn {
  index: number;
  /** As a spreadsheet labels it: A, B, …, AA. */
  letter: string;
  header: string;
  /** Null for a column that is ignored. */
  field: ImportField | null;
  /** Set by a rate header such as `Daily wage`. */
  payType?: PayType;
}

export interface ImportIssue {
  code: RowIssueCode;
  /** Null when the issue concerns the whole row. */
  columnLetter: string | null;
  text: string;
  /** The earlier row of a duplicate. */
  otherRowNumber?: number;
}

export interface ValidImportRow {
  /** An `existing` person is left unchanged. */
  status: 'new' | 'existing';
  rowNumber: number;
  staff: ImportedStaff;
  defaultedFields: DefaultedField[];
  /** A new person has the name of a stored one whose phone number or e-mail differs. */
  hasNamesake: boolean;
}

export interface InvalidImportRow {
  status: 'invalid';
  rowNumber: number;
  name: string;
  issues: ImportIssue[];
}

export type SkipReason = 'title' | 'repeated_header' | 'total' | 'no_staff_data';

export interface SkippedImportRow {
  status: 'skipped';
  rowNumber: number;
  reason: SkipReason;
  text: string;
}

export type ImportRow = ValidImportRow | InvalidImportRow | SkippedImportRow;

export interface StaffImportPreview {
  /** Empty for a CSV file. */
  sheetName: string;
  /** Every sheet with any text. Only `sheetName` was read. */
  sheetNames: string[];
  columns: ImportColumn[];
  /** Every row with any text, except the header. */
  rows: ImportRow[];
}

export interface StaffImportResult {
  addedStaff: { id: string; name: string; phone: string | null }[];
  existingCount: number;
}
