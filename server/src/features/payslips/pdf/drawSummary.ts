import { formatRupeesInWords } from '@dinbahi/domain/money';

import { drawText, measureTextHeight, PDF_COLORS, type PdfDocument } from '../../../pdf';
import { formatAmount } from './formatters';
import { formatLabel, type Label, LABELS } from './labels';
import { CONTENT, CONTENT_BOTTOM, drawPanel, drawRule, INSET, STYLES } from './layout';
import type { PrintablePayslip } from './PrintablePayslip';
import type { PayslipPages } from './startPayslipPages';

const PANEL_PADDING = 9;
const NET_PAY_HEIGHT = 25;
const NET_LABEL_WIDTH = 140;
const WORDS_COLUMN = { x: INSET.x + NET_LABEL_WIDTH, width: INSET.width - NET_LABEL_WIDTH };
const BALANCE_HEIGHT = 24;
/** Includes the blank space to sign in. */
const SIGNATURES_HEIGHT = 54;
const SIGNATURE_WIDTH = 190;
const SIGNATURE_LINE_Y = CONTENT_BOTTOM - 18;

/** Draws the net pay, the advance balance and the signature lines, which share a page. */
export function drawSummary(pages: PayslipPages, { netPaise, breakdown }: PrintablePayslip): void {
  const { document } = pages;
  const words = formatRupeesInWords(netPaise);
  const wordsBox = { ...WORDS_COLUMN, size: STYLES.caption.size, align: 'right' } as const;
  const wordsHeight = measureTextHeight(document, words, wordsBox);
  const panelHeight = NET_PAY_HEIGHT + wordsHeight + 2 * PANEL_PADDING;
  const y = pages.allocateBlock(panelHeight + BALANCE_HEIGHT + SIGNATURES_HEIGHT);

  const netBox = { ...INSET, ...STYLES.title, y: y + PANEL_PADDING };
  drawPanel(document, y, panelHeight, PDF_COLORS.primaryContainer);
  drawText(document, formatLabel(LABELS.netPay), { ...netBox, ...STYLES.heading, y: netBox.y + 9 });
  drawText(document, formatAmount(netPaise), { ...netBox, align: 'right' });
  drawText(document, words, { ...wordsBox, y: netBox.y + NET_PAY_HEIGHT });

  const balance = formatAmount(breakdown.advanceBalancePaise);
  const balanceBox = { ...INSET, ...STYLES.body, y: y + panelHeight + PANEL_PADDING };
  drawText(document, formatLabel(LABELS.advanceBalance), balanceBox);
  drawText(document, balance, { ...balanceBox, ...STYLES.strong, align: 'right' });

  drawSignatureLine(document, LABELS.employeeSignature, CONTENT.x);
  drawSignatureLine(
    document,
    LABELS.employerSignature,
    CONTENT.x + CONTENT.width - SIGNATURE_WIDTH,
  );
}

function drawSignatureLine(document: PdfDocument, label: Label, x: number): void {
  const column = { x, width: SIGNATURE_WIDTH };

  drawRule(document, SIGNATURE_LINE_Y, column);
  drawText(document, formatLabel(label), {
    ...column,
    ...STYLES.caption,
    y: SIGNATURE_LINE_Y + 3,
    align: 'center',
  });
}
