import { formatTimeOfDay, toLocalDate } from '@dinbahi/domain/time';
import type { Expression, SelectQueryBuilder } from 'kysely';

import type { CsvCell, CsvRow } from '../../csv';
import { matchIds } from '../../db/expressions';
import { iterateRows } from '../../db/iterateRows';
import type { Tables } from '../../db/tables';
import type { ExportScope } from './exportScope';

type CellValue = CsvCell | boolean | Date | undefined;

/** Maps each header to its cell, in column order. Only what is listed here is exported. */
export type Columns<Row> = Record<string, (row: Row) => CellValue>;

/** One CSV file of the export. */
export interface Sheet {
  name: string;
  /** The tables whose records it holds. */
  tables: (keyof Tables)[];
  header: CsvRow;
  iterateCsvRows(scope: ExportScope): AsyncGenerator<CsvRow>;
}

interface SheetDefinition<Row> extends Pick<Sheet, 'name' | 'tables'> {
  columns: Columns<NoInfer<Row>>;
}

export interface StaffRow {
  staffId: string;
  staffName: string;
}

/** Extends a query of some of the business's staff, which is ordered by name. */
export type SelectStaffRows<Row> = (
  staffQuery: SelectQueryBuilder<Tables, 'staff', StaffRow>,
  scope: ExportScope,
) => Expression<Row>;

export function defineSheet<Row>({
  name,
  tables,
  readRows,
  columns,
}: SheetDefinition<Row> & { readRows: (scope: ExportScope) => AsyncIterable<Row> }): Sheet {
  const cellGetters = Object.values(columns);

  return {
    name,
    tables,
    header: Object.keys(columns),
    async *iterateCsvRows(scope) {
      for await (const row of readRows(scope)) {
        yield cellGetters.map((getCell) => toCsvCell(getCell(row), scope.timeZone));
      }
    },
  };
}

/** Defines a sheet of one query, which must filter by `businessId`. */
export function defineQuerySheet<Row>({
  selectRows,
  ...definition
}: SheetDefinition<Row> & { selectRows: (scope: ExportScope) => Expression<Row> }): Sheet {
  return defineSheet<Row>({
    ...definition,
    readRows: (scope) => iterateRows(scope.db, selectRows(scope)),
  });
}

/** Defines a sheet whose rows start with a person's name and end with their id, since names repeat. */
export function defineStaffSheet<Row extends StaffRow>({
  selectRows,
  columns,
  ...definition
}: SheetDefinition<Row> & { selectRows: SelectStaffRows<Row> }): Sheet {
  return defineSheet<Row>({
    ...definition,
    readRows: (scope) => iterateStaffRows(scope, selectRows),
    columns: addStaffColumns(columns),
  });
}

export function addStaffColumns<Row extends StaffRow>(columns: Columns<Row>): Columns<Row> {
  return { Name: (row) => row.staffName, ...columns, 'Staff ID': (row) => row.staffId };
}

export async function* iterateStaffRows<Row>(
  scope: ExportScope,
  selectRows: SelectStaffRows<Row>,
): AsyncGenerator<Row> {
  for (const staffIds of scope.staffIdBatches) {
    const staffQuery = scope.db
      .selectFrom('staff')
      .select(['staff.id as staffId', 'staff.name as staffName'])
      .where(matchIds('staff.id', staffIds))
      .orderBy('staff.name')
      .orderBy('staff.id');

    yield* iterateRows(scope.db, selectRows(staffQuery, scope));
  }
}

function toCsvCell(value: CellValue, timeZone: string): CsvCell {
  if (value instanceof Date) {
    const instantMs = value.getTime();
    const seconds = String(value.getUTCSeconds()).padStart(2, '0');
    return `${toLocalDate(instantMs, timeZone)} ${formatTimeOfDay(instantMs, timeZone)}:${seconds}`;
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return value ?? null;
}
