import { drawText, PDF_COLORS, type PdfDocument } from '../../../pdf';
import { formatDate, formatMonth } from './formatters';
import { formatLabel, LABELS } from './labels';
import { CONTENT, CONTENT_BOTTOM, CONTENT_TOP, drawRule, SECTION_GAP, STYLES } from './layout';
import type { PrintablePayslip } from './PrintablePayslip';

const TOP_BAND_HEIGHT = 8;
const FOOTER_TOP = CONTENT_BOTTOM + 10;

export interface PayslipPages {
  document: PdfDocument;
  /** Returns the top of the next block, on a new page if `height` does not fit on this one. */
  allocateBlock(height: number): number;
  hasSpace(height: number): boolean;
  addGap(): void;
}

/** Adds the first page of `payslip`, and returns a cursor that flows down its pages. */
export function startPayslipPages(document: PdfDocument, payslip: PrintablePayslip): PayslipPages {
  let pageNumber = 1;
  let y = CONTENT_TOP;
  addPage(document, payslip, pageNumber);

  function hasSpace(height: number): boolean {
    return y + height <= CONTENT_BOTTOM;
  }

  return {
    document,
    hasSpace,
    allocateBlock(height) {
      if (!hasSpace(height)) {
        pageNumber += 1;
        addPage(document, payslip, pageNumber);
        y = CONTENT_TOP + drawContinuationTitle(document, payslip) + SECTION_GAP;
      }

      const top = y;
      y += height;
      return top;
    },
    addGap() {
      y += SECTION_GAP;
    },
  };
}

function addPage(document: PdfDocument, payslip: PrintablePayslip, pageNumber: number): void {
  const footerBox = { ...CONTENT, ...STYLES.caption, size: 7.5, y: FOOTER_TOP + 5 };

  document.addPage();
  document.rect(0, 0, document.page.width, TOP_BAND_HEIGHT).fill(PDF_COLORS.primary);

  drawRule(document, FOOTER_TOP);
  drawText(document, `Issued ${formatDate(payslip.issueDate)} · Ref. ${payslip.id}`, footerBox);
  drawText(document, `Dinbahi · Page ${pageNumber}`, { ...footerBox, align: 'right' });
}

function drawContinuationTitle(document: PdfDocument, payslip: PrintablePayslip): number {
  const parts = [
    payslip.staffName,
    formatMonth(payslip.month, 'en'),
    formatLabel(LABELS.continued),
  ];

  return drawText(document, parts.join(' · '), { ...CONTENT, ...STYLES.strong, y: CONTENT_TOP });
}
