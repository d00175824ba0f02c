import { sumBy } from '@dinbahi/domain/collections';

import { drawText, measureTextHeight, type TextStyle } from '../../../pdf';
import { formatAmount } from './formatters';
import { formatLabel, LABELS } from './labels';
import { drawRule, INSET, STYLES } from './layout';
import type { PayslipLine, PayslipLines } from './listPayslipLines';
import type { PayslipPages } from './startPayslipPages';

const AMOUNT_WIDTH = 96;
const DESCRIPTION_WIDTH = INSET.width - 2 * AMOUNT_WIDTH;
const ROW_PADDING = 4.5;

const DESCRIPTION_COLUMN = { x: INSET.x, width: DESCRIPTION_WIDTH };
const EARNINGS_COLUMN = { x: INSET.x + DESCRIPTION_WIDTH, width: AMOUNT_WIDTH };
const DEDUCTIONS_COLUMN = { x: EARNINGS_COLUMN.x + AMOUNT_WIDTH, width: AMOUNT_WIDTH };

interface TableRow {
  description: string;
  earning?: string;
  deduction?: string;
  style: TextStyle;
}

const HEADER_ROW: TableRow = {
  description: formatLabel(LABELS.description),
  earning: formatLabel(LABELS.earnings),
  deduction: formatLabel(LABELS.deductions),
  style: STYLES.section,
};

/** Repeats the header row on each page that the table reaches. */
export function drawLineTable(pages: PayslipPages, lines: PayslipLines): void {
  listRows(lines).forEach((row, index) => {
    const needsHeader = index === 0 || !pages.hasSpace(measureRow(pages, row));
    drawRowsTogether(pages, needsHeader ? [HEADER_ROW, row] : [row]);
  });

  pages.addGap();
}

function listRows({ earnings, deductions }: PayslipLines): TableRow[] {
  const style = STYLES.body;

  return [
    ...earnings.map((line) => ({ ...line, style, earning: formatAmount(line.amountPaise) })),
    ...deductions.map((line) => ({ ...line, style, deduction: formatAmount(line.amountPaise) })),
    {
      description: formatLabel(LABELS.total),
      earning: formatTotal(earnings),
      deduction: formatTotal(deductions),
      style: STYLES.strong,
    },
  ];
}

function formatTotal(lines: PayslipLine[]): string {
  return formatAmount(sumBy(lines, (line) => line.amountPaise));
}

function measureRow({ document }: PayslipPages, { description, style }: TableRow): number {
  const textHeight = measureTextHeight(document, description, { ...DESCRIPTION_COLUMN, ...style });

  return textHeight + 2 * ROW_PADDING;
}

function drawRowsTogether(pages: PayslipPages, rows: TableRow[]): void {
  const { document } = pages;
  let y = pages.allocateBlock(sumBy(rows, (row) => measureRow(pages, row)));

  for (const { description, earning = '', deduction = '', style } of rows) {
    const cell = { ...style, y: y + ROW_PADDING };
    y += drawText(document, description, { ...DESCRIPTION_COLUMN, ...cell }) + 2 * ROW_PADDING;
    drawText(document, earning, { ...EARNINGS_COLUMN, ...cell, align: 'right' });
    drawText(document, deduction, { ...DEDUCTIONS_COLUMN, ...cell, align: 'right' });
    drawRule(document, y);
  }
}
