import { type Report, REPORT_TEXTS, type ReportRow, translateCell } from '@dinbahi/domain/reports';
import type { Language } from '@dinbahi/domain/text';

import { drawText, PDF_COLORS, type PdfDocument } from '../../../pdf';
import {
  drawTablePage,
  drawTotalRow,
  HEADER_ROW_HEIGHT,
  measureRowHeight,
  type Table,
  TOTAL_ROW_HEIGHT,
} from './drawTable';
import { FILE_TEXTS } from './fileTexts';
import { formatRange, formatScope, listHighlights } from './formatters';
import { layOutTable } from './layOutTable';
import { listFileColumns } from './listFileColumns';

const MARGIN = 24;
const TABLE_TOP = 84;
const FOOTER_HEIGHT = 16;
const PAGE_NUMBER_WIDTH = 80;
const DATES_WIDTH = 220;

const NOTE_STYLE = { size: 7.5, color: PDF_COLORS.secondaryText, maxLineCount: 1 };

export interface ReportDocument {
  report: Report;
  language: Language;
}

/** Every page repeats the title and the header row, and the last one ends with the totals. */
export function drawReport(document: PdfDocument, { report, language }: ReportDocument): void {
  const texts = REPORT_TEXTS[language];
  const layout = report.kind === 'daily-attendance' ? 'portrait' : 'landscape';
  const pageOptions = { size: 'A4', layout, margin: 0 } as const;

  document.info.Title = `${texts.titles[report.kind]}, ${formatRange(report.range, language)}`;
  document.addPage(pageOptions);

  const width = document.page.width - 2 * MARGIN;
  const footerTop = document.page.height - MARGIN - FOOTER_HEIGHT;
  const table = {
    document,
    language,
    ...layOutTable(listFileColumns(report, texts), MARGIN, width),
  };
  const pages = paginateRows(table, report.rows, footerTop - TABLE_TOP);

  pages.forEach((rows, index) => {
    if (index > 0) {
      document.addPage(pageOptions);
    }

    drawTitle(table, report);
    const tableBottom = drawTablePage(table, rows, TABLE_TOP);
    if (rows.length === 0) {
      drawText(document, texts.emptyTitles[report.kind], {
        x: MARGIN,
        y: tableBottom + MARGIN,
        width,
        size: 11,
        align: 'center',
      });
    } else if (index === pages.length - 1) {
      drawTotalRow(table, tableBottom);
    }
    drawFooter(table, FILE_TEXTS[language].formatPageNumber(index + 1, pages.length), footerTop);
  });
}

/** Returns at least one page. Each leaves room for the total row, so that it never stands alone. */
function paginateRows(table: Table, rows: ReportRow[], tableHeight: number): ReportRow[][] {
  const maxRowsHeight = tableHeight - HEADER_ROW_HEIGHT - TOTAL_ROW_HEIGHT;
  const pages: ReportRow[][] = [];
  let pageRows: ReportRow[] = [];
  let rowsHeight = 0;

  for (const row of rows) {
    const rowHeight = measureRowHeight(table, row);
    if (rowsHeight + rowHeight > maxRowsHeight) {
      pages.push(pageRows);
      pageRows = [];
      rowsHeight = 0;
    }
    pageRows.push(row);
    rowsHeight += rowHeight;
  }

  return [...pages, pageRows];
}

function drawTitle({ document, language, x, width }: Table, report: Report): void {
  const { formatAsOf, formatStaffCount } = FILE_TEXTS[language];
  const { date, time } = report.asOf;
  const left = { x, width: width - DATES_WIDTH, maxLineCount: 1 };
  const right = { x: x + left.width, width: DATES_WIDTH, align: 'right' } as const;
  const summary = [
    formatStaffCount(report.rows.length),
    ...listHighlights(report, language).map(({ label, value }) => `${label} ${value}`),
  ];

  drawText(document, REPORT_TEXTS[language].titles[report.kind], {
    ...left,
    y: 20,
    size: 16,
    isBold: true,
    color: PDF_COLORS.primary,
  });
  drawText(document, formatRange(report.range, language), {
    ...right,
    y: 26,
    size: 10,
    isBold: true,
  });
  drawText(document, formatScope(report, language), { ...left, y: 45, size: 10, isBold: true });
  drawText(document, formatAsOf(`${formatRange({ from: date, to: date }, language)}, ${time}`), {
    ...right,
    ...NOTE_STYLE,
    y: 48,
  });
  drawText(document, summary.join(' · '), { x, y: 64, width, size: 8.5, maxLineCount: 1 });
}

function drawFooter(table: Table, pageNumber: string, top: number): void {
  const { document, x, width } = table;
  const box = { ...NOTE_STYLE, x, y: top + 4, width };

  drawText(document, listLegends(table).join(' · '), { ...box, width: width - PAGE_NUMBER_WIDTH });
  drawText(document, pageNumber, { ...box, align: 'right' });
}

function listLegends({ columns, language }: Table): string[] {
  const texts = REPORT_TEXTS[language];
  const units = new Set(columns.map(({ unit }) => unit));
  const markLegends = Object.entries(texts.marks).map(
    ([code, mark]) => `${mark} = ${translateCell(code, 'term', texts)}`,
  );

  return [
    ...(units.has('mark') ? markLegends : []),
    ...(units.has('metres') ? [FILE_TEXTS[language].distanceLegend] : []),
    FILE_TEXTS[language].durationLegend,
  ];
}
