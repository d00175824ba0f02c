import type { Readable } from 'node:stream';

import { METRES_PER_KILOMETRE } from '@dinbahi/domain/geo';
import {
  type CellUnit,
  type CellValue,
  type Report,
  REPORT_TEXTS,
  type ReportTexts,
  translateCell,
} from '@dinbahi/domain/reports';
import type { Language } from '@dinbahi/domain/text';

import { createCsvStream, type CsvCell, type CsvRow, toRupeeCell } from '../../../csv';
import { type FileColumn, listFileColumns } from './listFileColumns';

/** Quantities are plain numbers that a spreadsheet can sum. The header names their units. */
export function createReportCsv(report: Report, language: Language): Readable {
  return createCsvStream(generateRows(report, REPORT_TEXTS[language]));
}

function* generateRows(report: Report, texts: ReportTexts): Generator<CsvRow> {
  const columns = listFileColumns(report, texts);

  yield columns.map((column) => formatHeader(column, texts));
  for (const row of report.rows) {
    yield columns.map((column) => toCsvCell(column.getValue(row), column.unit, texts));
  }
  yield columns.map((column) => toCsvCell(column.total, column.unit, texts));
}

function formatHeader({ label, unit }: FileColumn, texts: ReportTexts): string {
  const unitLabels: Partial<Record<CellUnit, string>> = texts.units;

  return unitLabels[unit] ? `${label} (${unitLabels[unit]})` : label;
}

function toCsvCell(value: CellValue, unit: CellUnit, texts: ReportTexts): CsvCell {
  if (value === null) {
    return null;
  }
  if (typeof value === 'string') {
    return translateCell(value, unit, texts);
  }

  switch (unit) {
    case 'paise':
      return toRupeeCell(value);
    case 'metres':
      return value / METRES_PER_KILOMETRE;
    default:
      return value;
  }
}
