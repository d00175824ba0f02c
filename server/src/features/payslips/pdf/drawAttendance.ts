import { DAY_CLASSES, type DayClass } from '@dinbahi/domain/attendance';

import { drawText } from '../../../pdf';
import { drawFields, FIELD_HEIGHT } from './drawFields';
import { drawSectionTitle } from './drawSectionTitle';
import { formatDayCount, formatDuration } from './formatters';
import { formatLabel, LABELS } from './labels';
import { drawRule, INSET, PADDING, STYLES } from './layout';
import type { PrintablePayslip } from './PrintablePayslip';
import type { PayslipPages } from './startPayslipPages';

const COLUMN_WIDTH = INSET.width / DAY_CLASSES.length;
const DAY_COUNTS_HEIGHT = 58;
const NOTE_HEIGHT = 18;
const ROW_PADDING = 6;

export function drawAttendance(pages: PayslipPages, payslip: PrintablePayslip): void {
  const { document } = pages;
  const { dayCounts, paidLeaveDays, unpaidLeaveDays, workedMin, overtimeMin } = payslip.breakdown;

  drawSectionTitle(pages, LABELS.attendance);
  drawDayCounts(pages, dayCounts);
  drawFields(document, pages.allocateBlock(ROW_PADDING + FIELD_HEIGHT) + ROW_PADDING, [
    { label: LABELS.paidLeave, value: formatDayCount(paidLeaveDays), width: 2 * COLUMN_WIDTH },
    { label: LABELS.unpaidLeave, value: formatDayCount(unpaidLeaveDays), width: 2 * COLUMN_WIDTH },
    { label: LABELS.workedTime, value: formatDuration(workedMin), width: COLUMN_WIDTH },
    { label: LABELS.overtime, value: formatDuration(overtimeMin), width: COLUMN_WIDTH + PADDING },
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

  DAY_CLASSES.forEach((dayClass, index) => {
    const column = { x: INSET.x + index * COLUMN_WIDTH, width: COLUMN_WIDTH };
    let y = top + ROW_PADDING;

    y += drawText(document, String(dayCounts[dayClass]), { ...STYLES.heading, ...column, y });
    for (const labelLine of LABELS[dayClass]) {
      y += drawText(document, labelLine, { ...STYLES.caption, ...column, y });
    }
  });
  drawRule(document, top + DAY_COUNTS_HEIGHT);
}
