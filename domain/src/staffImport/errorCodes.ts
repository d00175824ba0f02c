import type { FieldErrorCode } from '../api/fieldErrorCodes';

/** Refusals of a whole file. */
export type StaffImportErrorCode =
  | 'import_not_utf8'
  | 'import_legacy_workbook'
  | 'import_invalid_workbook'
  | 'import_sheet_too_large'
  | 'import_too_many_rows'
  | 'import_no_rows'
  | 'import_header_missing'
  | 'import_rate_column_missing'
  | 'import_has_invalid_rows';

const IMPORT_ISSUE_CODES = [
  'unbalanced_quotes',
  'extra_cells',
  'split_amount',
  'conflicting_columns',
  'formula_error',
  'corrupted_text',
  'invalid_name',
  'scientific_notation',
  'multiple_phones',
  'ambiguous_amount',
  'invalid_pay_type',
  'conflicting_pay_type',
  'invalid_date',
  'serial_date',
  'ambiguous_date',
  'invalid_boolean',
  'unknown_outlet',
  'ambiguous_outlet',
  'duplicate_phone',
  'duplicate_name',
  'phone_in_use',
] as const;

/** What is wrong with one row, beyond the field errors of adding one person. */
export type ImportIssueCode = (typeof IMPORT_ISSUE_CODES)[number];

export type RowIssueCode = ImportIssueCode | FieldErrorCode;

export function isImportIssueCode(code: string): code is ImportIssueCode {
  return IMPORT_ISSUE_CODES.some((issueCode) => issueCode === code);
}
