import { groupBy } from '../collections';
import type { PayType } from '../staff';
import { formatPhone } from '../text';
import type { LocalDate } from '../time';
import type { StaffTable } from './findStaffTable';
import { hasMonthFirstHint } from './headers';
import { getIdentityKey, matchStoredStaff, type StoredStaff } from './matchStoredStaff';
import { isMonthFirstDate } from './parseDateCell';
import { parseStaffRow, type RowOptions } from './parseStaffRow';
import type {
  ImportedStaff,
  ImportIssue,
  ImportRow,
  InvalidImportRow,
  ValidImportRow,
} from './responses';
import type { SheetRow } from './sheet';
import { toMatchKey } from './toMatchKey';

export interface ImportContext {
  /** For rows that name no outlet. */
  outletId: string;
  /** For rows that state no pay type. */
  payType: PayType;
  today: LocalDate;
  /** The outlets that rows may name. */
  outlets: readonly { id: string; name: string }[];
  storedStaff: readonly StoredStaff[];
  /** Returns the id that an import gives, or earlier gave, to this person. */
  deriveStaffId: (person: ImportedStaff) => string;
}

/** Returns a parser for one of `table.staffRows`, so that the caller can yield between rows. */
export function createRowParser(
  table: StaffTable,
  context: ImportContext,
): (row: SheetRow) => ImportRow {
  const { outletId, payType, today } = context;
  const options: RowOptions = {
    today,
    hasMonthFirstDates: hasMonthFirstDates(table),
    defaults: { outletId, payType, joinDate: today },
    outletsByKey: groupBy(context.outlets, ({ name }) => toMatchKey(name)),
  };

  return (row) => parseStaffRow(row, table, options);
}

/** Returns what an import does with each row of `table`, in the sheet's order. */
export function planStaffImport(
  parsedRows: readonly ImportRow[],
  table: StaffTable,
  context: ImportContext,
): ImportRow[] {
  const rows = markStoredStaff(rejectDuplicates(parsedRows, table), table, context);

  return [...rows, ...table.skippedRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
}

function hasMonthFirstDates({ columns, staffRows }: StaffTable): boolean {
  return columns
    .filter(({ field }) => field === 'joinDate')
    .some(
      ({ header, index }) =>
        hasMonthFirstHint(header) ||
        staffRows.some(({ cells }) => isMonthFirstDate(cells[index] ?? '')),
    );
}

function rejectDuplicates(rows: readonly ImportRow[], table: StaffTable): ImportRow[] {
  const rowNumbersByKey = new Map<string, number>();

  return rows.map((row) => {
    if (row.status !== 'new') return row;

    const key = row.staff.phone ?? getIdentityKey(row.staff);
    const otherRowNumber = rowNumbersByKey.get(key);
    if (otherRowNumber === undefined) {
      rowNumbersByKey.set(key, row.rowNumber);
      return row;
    }

    const code = row.staff.phone ? 'duplicate_phone' : 'duplicate_name';
    return rejectIdentity(row, table, { code, otherRowNumber });
  });
}

function markStoredStaff(
  rows: readonly ImportRow[],
  table: StaffTable,
  { storedStaff, deriveStaffId }: ImportContext,
): ImportRow[] {
  const people = rows.flatMap((row) => (row.status === 'new' ? [row.staff] : []));
  const matches = matchStoredStaff(people, storedStaff, deriveStaffId);

  return rows.map((row) => {
    if (row.status !== 'new') return row;

    const match = matches.get(row.staff);
    if (match === 'phone_in_use') return rejectIdentity(row, table, { code: match });
    if (match === 'existing') return { ...row, status: 'existing' };
    return { ...row, hasNamesake: match === 'namesake' };
  });
}

/** Puts `issue` on the row's phone number or, without one, on its name. */
function rejectIdentity(
  { rowNumber, staff: { name, phone } }: ValidImportRow,
  { columns }: StaffTable,
  issue: Pick<ImportIssue, 'code' | 'otherRowNumber'>,
): InvalidImportRow {
  const column = columns.find(({ field }) => field === (phone ? 'phone' : 'name'));
  const text = phone ? formatPhone(phone) : name;
  const issues = [{ ...issue, columnLetter: column?.letter ?? null, text }];

  return { status: 'invalid', rowNumber, name, issues };
}
