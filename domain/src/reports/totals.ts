import { sumBy } from '../collections';
import { type DateRange, listDates } from '../time';
import { isPresentMark } from './attendanceRows';
import type { DayCell, FigureKey, Figures, ReportKind, ReportRow } from './report';
import { REPORT_TABLES } from './reportTables';

export function sumFigures(kind: ReportKind, rows: readonly ReportRow[]): Figures {
  const { figures, highlights } = REPORT_TABLES[kind];
  const totals: Figures = {};

  for (const key of new Set([...figures, ...highlights])) {
    const total = sumBy(rows, (row) => row[key] ?? 0);
    // `grossDays` has two decimals, which a floating-point sum does not keep exactly.
    totals[key] = Number(total.toFixed(2));
  }

  return totals;
}

export function sumDayCells(
  kind: ReportKind,
  rows: readonly ReportRow[],
  range: DateRange,
): number[] {
  if (!REPORT_TABLES[kind].dayUnit) {
    return [];
  }

  return listDates(range).map((_, index) =>
    sumBy(rows, (row) => getCellQuantity(row.days?.[index] ?? null)),
  );
}

/** Sorts by `key`, largest first. Rows with equal values keep their order. */
export function rankRows(rows: readonly ReportRow[], key: FigureKey): ReportRow[] {
  return [...rows].sort((a, b) => (b[key] ?? 0) - (a[key] ?? 0));
}

function getCellQuantity(cell: DayCell): number {
  return typeof cell === 'number' ? cell : Number(isPresentMark(cell));
}
