import { formatRupees } from '@dinbahi/domain/money';
import type { PayslipRate } from '@dinbahi/domain/payroll';

import { drawText } from '../../../pdf';
import { drawSectionTitle } from './drawSectionTitle';
import { formatDateRange } from './formatters';
import { formatLabel, LABELS } from './labels';
import { INSET, STYLES } from './layout';
import type { PayslipPages } from './startPayslipPages';

const ROW_HEIGHT = 34;
const ROW_PADDING = 6;

export function drawRates(pages: PayslipPages, rates: PayslipRate[]): void {
  if (rates.length > 0) {
    drawSectionTitle(pages, LABELS.rate);
    rates.forEach((rate) => drawRate(pages, rate));
    pages.addGap();
  }
}

function drawRate(pages: PayslipPages, rate: PayslipRate): void {
  const { document } = pages;
  const y = pages.allocateBlock(ROW_HEIGHT) + ROW_PADDING;

  const baseRate = `${formatRupees(rate.ratePaise)} ${formatLabel(LABELS[rate.payType])}`;
  const baseRateHeight = drawText(document, baseRate, { ...INSET, ...STYLES.strong, y });
  drawText(document, formatDateRange(rate), { ...INSET, ...STYLES.caption, y: y + baseRateHeight });

  if (rate.otRatePerHourPaise > 0) {
    // Hourly pay already covers overtime minutes, so its overtime rate is an extra.
    const sign = rate.payType === 'hourly' ? '+' : '';
    const amount = `${sign}${formatRupees(rate.otRatePerHourPaise)}`;
    const overtimeRate = `${formatLabel(LABELS.overtime)}: ${amount} ${formatLabel(LABELS.hourly)}`;
    drawText(document, overtimeRate, { ...INSET, ...STYLES.body, y, align: 'right' });
  }
}
