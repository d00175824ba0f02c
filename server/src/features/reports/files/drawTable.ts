import type { CellValue, ReportRow } from '@dinbahi/domain/reports';
import type { Language } from '@dinbahi/domain/text';

import {
  drawText,
  measureText,
  measureTextHeight,
  PDF_COLORS,
  type PdfDocument,
  type TextStyle,
} from '../../../pdf';
import { formatCell, formatWeekday } from './formatters';
import type { TableColumn, TableLayout } from './layOutTable';

export const HEADER_ROW_HEIGHT = 32;
export const TOTAL_ROW_HEIGHT = 20;

const PADDING_X = 2;
const DATE_PADDING_X = 0.75;
const PADDING_Y = 2.5;
const RULE_WIDTH = 0.4;

const MARK_COLORS: Partial<Record<string, string>> = {
  half: PDF_COLORS.primary,
  part: PDF_COLORS.primary,
  absent: PDF_COLORS.error,
  off: PDF_COLORS.secondaryText,
};

export interface Table extends TableLayout {
  document: PdfDocument;
  language: Language;
}

/** Only the names of the person and the outlet wrap. They are never truncated. */
export function measureRowHeight({ document, columns, fontSize }: Table, row: ReportRow): number {
  const textHeights = columns.filter(isNameColumn).map((column) =>
    measureTextHeight(document, String(column.getValue(row)), {
      size: fontSize,
      width: getTextWidth(column),
    }),
  );

  return Math.max(...textHeights) + 2 * PADDING_Y;
}

/** Draws the header row at `top` and `rows` below it, and returns the `y` of their bottom edge. */
export function drawTablePage(table: Table, rows: ReportRow[], top: number): number {
  const { document, columns, x, width } = table;
  const rowBottoms: number[] = [];
  let y = top + HEADER_ROW_HEIGHT;

  drawHeaderRow(table, top);
  for (const row of rows) {
    for (const column of columns) {
      drawValue(table, column, column.getValue(row), { y });
    }
    y += measureRowHeight(table, row);
    rowBottoms.push(y);
  }

  for (const rowBottom of rowBottoms) {
    document.moveTo(x, rowBottom).lineTo(x + width, rowBottom);
  }
  for (const column of columns.filter(({ date }) => date)) {
    document.rect(column.x, top, column.width, y - top);
  }
  document.lineWidth(RULE_WIDTH).stroke(PDF_COLORS.rule);

  return y;
}

export function drawTotalRow(table: Table, y: number): void {
  table.document.rect(table.x, y, table.width, TOTAL_ROW_HEIGHT).fill(PDF_COLORS.primaryContainer);

  for (const column of table.columns) {
    drawValue(table, column, column.total, { y: y + 1, isBold: true });
  }
}

function drawHeaderRow(
  { document, columns, fontSize, language, x, width }: Table,
  y: number,
): void {
  document.rect(x, y, width, HEADER_ROW_HEIGHT).fill(PDF_COLORS.surface);

  for (const column of columns) {
    const style = { size: fontSize, isBold: true, y: y + PADDING_Y };

    if (column.date) {
      const height = drawCellText(document, column, String(Number(column.date.slice(-2))), style);
      drawCellText(document, column, formatWeekday(column.date, language), {
        size: fontSize,
        color: PDF_COLORS.secondaryText,
        y: style.y + height,
      });
    } else {
      const wordSizes = column.label
        .split(' ')
        .map((word) => fitFontSize(document, column, word, style));
      drawCellText(document, column, column.label, { ...style, size: Math.min(...wordSizes) });
    }
  }
}

function drawValue(
  { document, fontSize, language }: Table,
  column: TableColumn,
  value: CellValue,
  { y, isBold }: { y: number; isBold?: boolean },
): void {
  if (value === null) {
    return;
  }

  const text = formatCell(value, column.unit, language);
  const color = column.unit === 'mark' || column.unit === 'term' ? MARK_COLORS[value] : undefined;
  const size = isNameColumn(column)
    ? fontSize
    : fitFontSize(document, column, text, { size: fontSize, isBold });

  // Text that was shrunk moves down, to stay near the row's baseline.
  drawCellText(document, column, text, { size, isBold, color, y: y + PADDING_Y + fontSize - size });
}

function drawCellText(
  document: PdfDocument,
  column: TableColumn,
  text: string,
  { y, size, isBold, color }: TextStyle & { y: number },
): number {
  const width = getTextWidth(column);
  const x = column.x + (column.width - width) / 2;

  return drawText(document, text, { x, y, width, size, isBold, color, align: column.align });
}

/** Returns the largest size up to `style.size` at which `text` fits on one line of `column`. */
function fitFontSize(
  document: PdfDocument,
  column: TableColumn,
  text: string,
  style: TextStyle,
): number {
  const fittingSize = (style.size * getTextWidth(column)) / measureText(document, text, style);

  return Math.min(style.size, Math.floor(fittingSize * 10 - 0.01) / 10);
}

function getTextWidth({ width, date }: TableColumn): number {
  return width - 2 * (date ? DATE_PADDING_X : PADDING_X);
}

function isNameColumn({ key }: TableColumn): boolean {
  return key === 'name' || key === 'outletName';
}
