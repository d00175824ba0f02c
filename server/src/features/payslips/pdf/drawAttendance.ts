import { DAY_CLASSES, type DayClass } from '@dinbahi/domain/attendance';

import { drawText } from '../../../pdf';
import { drawFields, FIELD_HEIGHT } from './drawFields';
import { drawSectionTitle } from './drawSectionTitle';
import { formatDayCount, formatDuration } from './formatters';
import { formatLabel, LABELS } from './labels';
import { drawRule, INSET, STYLES } from './layout';
import type { PrintablePayslip } from './PrintablePayslip';
import type { PayslipPages } from './startPayslipPages';

const DAY_COUNTS_HEIGHT = 58;
const NOTE_HEIGHT = 18;
const ROW_PADDING = 6;

export function drawAttendance(pages: PayslipPages, payslip: PrintablePayslip): void {
  const { document } = pages;
  const { breakdown } = payslip;

  drawSectionTitle(pages, LABELS.attendance);
  drawDayCounts(pages, breakdown.dayCounts);
  drawFields(document, pages.allocateBlock(ROW_PADDING + FIELD_HEIGHT) + ROW_PADDING, [
    { label: LABELS.workedTime, value: formatDuration(breakdown.workedMin), width: 100 },
    { label: LABELS.overtime, value: formatDuration(breakdown.overtimeMin), width: 115 },
    { label: LABELS.paidLeave, value: formatDayCount(breakdown.paidLeaveDays), width: 130 },
    { label: LABELS.unpaidLeave, value: formatDayCount(breakdown.unpaidLeaveDays), width: 142 },
  ]);

  if (payslip.includeRemainingDays && payslip.issueDate <= payslip.period.to) {
    const y = pages.allocateBlock(NOTE_HEIGHT) + ROW_PADDING;
    drawText(document, formatLabel(LABELS.assumedDays), { ...INSET, ...STYLES.caption, y });
  }

  pages.addGap();
}

function drawDayCounts(pages: PayslipPages, dayCounts: Record<DayClass, number>): void {
  const { document } = pages;
  const top = pages.allocateBlock(DAY_COUNTS_HEIGHT);
  const width = INSET.width / DAY_CLASSES.length;

  DAY_CLASSES.forEach((dayClass, index) => {
    const x = INSET.x + index * width;
    let y = top + ROW_PADDING;

    y += drawText(document, String(dayCounts[dayClass]), { ...STYLES.heading, x, y, width });
    for (const labelLine of LABELS[dayClass]) {
      y += drawText(document, labelLine, { ...STYLES.caption, x, y, width });
    }
  });
  drawRule(document, top + DAY_COUNTS_HEIGHT);
}
