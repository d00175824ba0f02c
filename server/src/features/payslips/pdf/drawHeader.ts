import { formatPhone } from '@dinbahi/domain/text';

import { drawText, measureTextHeight, PDF_COLORS } from '../../../pdf';
import { drawFields, FIELD_HEIGHT } from './drawFields';
import { formatDate, formatDateRange, formatMonth } from './formatters';
import { formatLabel, LABELS } from './labels';
import { CONTENT, drawPanel, INSET, PADDING, STYLES } from './layout';
import type { PrintablePayslip } from './PrintablePayslip';
import type { PayslipPages } from './startPayslipPages';

const BUSINESS_WIDTH = 335;
const TITLE_HEIGHT = 25;
const CAPTION_HEIGHT = 13;

export function drawLetterhead(pages: PayslipPages, payslip: PrintablePayslip): void {
  const { document } = pages;
  const { businessName, month } = payslip;
  const outlet = [payslip.outletName, payslip.address].filter(Boolean).join(' · ');
  const nameBox = { ...STYLES.title, x: CONTENT.x, width: BUSINESS_WIDTH };
  const outletBox = { ...STYLES.caption, x: CONTENT.x, width: BUSINESS_WIDTH };

  const nameHeight = measureTextHeight(document, businessName, nameBox);
  const y = pages.allocateBlock(nameHeight + measureTextHeight(document, outlet, outletBox));
  drawText(document, businessName, { ...nameBox, y });
  drawText(document, outlet, { ...outletBox, y: y + nameHeight });

  const titleBox = { ...CONTENT, align: 'right' } as const;
  const monthLabel = formatLabel([formatMonth(month, 'en'), formatMonth(month, 'hi')]);
  drawText(document, formatLabel(LABELS.payslip), {
    ...titleBox,
    ...STYLES.title,
    color: PDF_COLORS.primary,
    y,
  });
  drawText(document, monthLabel, { ...titleBox, ...STYLES.body, y: y + TITLE_HEIGHT });

  pages.addGap();
}

export function drawEmployee(pages: PayslipPages, payslip: PrintablePayslip): void {
  const { document } = pages;
  const { staffName, phone } = payslip;
  const nameBox = { ...INSET, ...STYLES.heading };

  const fieldsOffset =
    PADDING + CAPTION_HEIGHT + measureTextHeight(document, staffName, nameBox) + 6;
  const height = fieldsOffset + FIELD_HEIGHT + PADDING;
  const y = pages.allocateBlock(height);

  drawPanel(document, y, height, PDF_COLORS.surface);
  drawText(document, formatLabel(LABELS.employee), { ...INSET, ...STYLES.caption, y: y + PADDING });
  drawText(document, staffName, { ...nameBox, y: y + PADDING + CAPTION_HEIGHT });
  drawFields(document, y + fieldsOffset, [
    { label: LABELS.period, value: formatDateRange(payslip.period), width: 226 },
    { label: LABELS.joinDate, value: formatDate(payslip.joinDate), width: 160 },
    { label: LABELS.phone, value: phone ? formatPhone(phone) : '–', width: 101 },
  ]);

  pages.addGap();
}
