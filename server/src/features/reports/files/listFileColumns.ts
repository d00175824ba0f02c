import {
  type CellUnit,
  type CellValue,
  COLUMN_UNITS,
  type ColumnKey,
  type Report,
  REPORT_TABLES,
  type ReportRow,
  type ReportTexts,
} from '@dinbahi/domain/reports';
import { listDates, type LocalDate } from '@dinbahi/domain/time';

export interface FileColumn {
  label: string;
  unit: CellUnit;
  /** A column has either the `key` of a row's field, or the `date` of one of its `days`. */
  key?: ColumnKey;
  date?: LocalDate;
  total: CellValue;
  getValue(row: ReportRow): CellValue;
}

/** Expands a report's table definition into the columns of its CSV and its PDF. */
export function listFileColumns(report: Report, texts: ReportTexts): FileColumn[] {
  const { attributes, figures } = REPORT_TABLES[report.kind];

  function createColumn(key: ColumnKey, total: CellValue = null): FileColumn {
    return {
      key,
      label: texts.columns[key],
      unit: COLUMN_UNITS[key],
      total,
      getValue: (row) => row[key] ?? null,
    };
  }

  return [
    createColumn('name', texts.total),
    ...(report.outletName === null ? [createColumn('outletName')] : []),
    ...attributes.map((key) => createColumn(key)),
    ...listDateColumns(report),
    ...figures.map((key) => createColumn(key, report.totals[key])),
  ];
}

function listDateColumns({ kind, range, dayTotals }: Report): FileColumn[] {
  const unit = REPORT_TABLES[kind].dayUnit;
  if (!unit) {
    return [];
  }

  return listDates(range).map((date, index) => ({
    label: date,
    unit,
    date,
    total: dayTotals[index] ?? null,
    getValue: (row) => row.days?.[index] ?? null,
  }));
}
