import { validateInput } from '../api';
import { createStaffSchema, type PayType } from '../staff';
import {
  parseAmountCell,
  parseBooleanCell,
  parseNameCell,
  parseOutletCell,
  parsePayTypeCell,
  parsePhoneCell,
  parseRateCell,
} from './cellParsers';
import { createRowReader, type RowReader } from './createRowReader';
import { findDelimiterIssue } from './findDelimiterIssue';
import type { StaffTable } from './findStaffTable';
import { type DateOptions, parseDateCell } from './parseDateCell';
import type { DefaultedField, ImportedStaff, InvalidImportRow, ValidImportRow } from './responses';
import { type SheetRow, toExcerpt } from './sheet';

const DEFAULTED_FIELDS: DefaultedField[] = ['outletId', 'payType', 'joinDate'];

export interface RowOptions extends DateOptions {
  defaults: Pick<ImportedStaff, DefaultedField>;
  outletsByKey: ReadonlyMap<string, { id: string }[]>;
}

/** Converts a row's cells, then validates them with the schema for adding one person. */
export function parseStaffRow(
  row: SheetRow,
  table: StaffTable,
  options: RowOptions,
): ValidImportRow | InvalidImportRow {
  const { rowNumber } = row;
  const reader = createRowReader(row, table.columns);
  const input = {
    name: readName(reader),
    phone: reader.readField('phone', parsePhoneCell),
    ...readPay(reader),
    otRatePerHourPaise: reader.readField('otRatePerHourPaise', parseAmountCell),
    joinDate: reader.readField('joinDate', (text) => parseDateCell(text, options)),
    outletId: reader.readField('outletId', (text) => parseOutletCell(text, options.outletsByKey)),
    isField: reader.readField('isField', parseBooleanCell),
    email: reader.readField('email', (text) => ({ value: text })),
  };

  const { defaults } = options;
  const payType = input.payType ?? defaults.payType;
  const result = validateInput(createStaffSchema, { ...input, payType });
  if (!result.isValid) {
    Object.entries(result.fieldErrors).forEach(([field, code]) => reader.addIssue(field, code));
  }

  const delimiterIssue = findDelimiterIssue(row, table);
  const issues = delimiterIssue ? [delimiterIssue] : reader.listIssues();
  if (!result.isValid || issues.length > 0) {
    return { status: 'invalid', rowNumber, name: toExcerpt(input.name), issues };
  }

  const { phone = null, email = null, isField = false, joinDate = defaults.joinDate } = result.data;
  const outletId = input.outletId ?? defaults.outletId;
  return {
    status: 'new',
    rowNumber,
    staff: { ...result.data, phone, email, isField, joinDate, outletId },
    defaultedFields: DEFAULTED_FIELDS.filter((field) => input[field] === undefined),
    hasNamesake: false,
  };
}

function readName(reader: RowReader): string {
  const firstName = reader.readField('name', parseNameCell);
  const lastName = reader.readField('lastName', parseNameCell);

  return [firstName, lastName].filter(Boolean).join(' ');
}

/** The pay type may be stated in its own column, after the amount or in the amount's header. */
function readPay(reader: RowReader): { ratePaise?: number; payType?: PayType } {
  const rate = reader.readField('ratePaise', parseRateCell);
  const statedPayTypes = [
    reader.readField('payType', parsePayTypeCell),
    rate?.payType,
    rate && reader.findColumn('ratePaise')?.payType,
  ].filter((payType) => payType !== undefined);

  if (new Set(statedPayTypes).size > 1) {
    reader.addIssue('ratePaise', 'conflicting_pay_type');
  }
  return { ratePaise: rate?.amountPaise, payType: statedPayTypes[0] };
}
