import type { Adjustment, PayslipBreakdown, PayslipCalculation } from '@dinbahi/domain/payroll';

import { formatDayCount, formatDuration, formatMonth } from './formatters';
import { formatLabel, type Label, LABELS } from './labels';

export interface PayslipLine {
  description: string;
  amountPaise: number;
}

/** The sum of `earnings` minus the sum of `deductions` is the net pay. */
export type PayslipLines = Record<'earnings' | 'deductions', PayslipLine[]>;

export function listPayslipLines({ breakdown, ...amounts }: PayslipCalculation): PayslipLines {
  const adjustments = breakdown.adjustments.map(toAdjustmentLine);
  const unpaidDays = formatDayCount(breakdown.unpaidLeaveDays);

  const salary = buildLine(LABELS.salary, amounts.grossPaise, formatPaidTime(breakdown));
  const otherEarnings = [
    buildLine(LABELS.overtime, amounts.otPayPaise, formatDuration(breakdown.overtimeMin)),
    ...adjustments.filter((line) => line.amountPaise > 0),
  ];
  const deductions = [
    buildLine(LABELS.unpaidLeave, amounts.unpaidLeaveDeductionPaise, unpaidDays),
    ...adjustments.filter((line) => line.amountPaise < 0).map(negateLine),
    buildLine(LABELS.carriedToNextMonth, -breakdown.carriedForwardPaise),
    buildLine(LABELS.advanceRecovery, amounts.advanceDeductionPaise),
  ];

  return {
    earnings: [salary, ...otherEarnings.filter(hasAmount)],
    deductions: deductions.filter(hasAmount),
  };
}

function buildLine(label: Label, amountPaise: number, detail?: string): PayslipLine {
  return { description: formatLabel(label) + (detail ? ` (${detail})` : ''), amountPaise };
}

function toAdjustmentLine(adjustment: Adjustment): PayslipLine {
  const { amountPaise } = adjustment;

  return 'label' in adjustment
    ? { description: adjustment.label, amountPaise }
    : buildLine(LABELS[adjustment.kind], amountPaise, formatMonth(adjustment.sourceMonth, 'en'));
}

function negateLine(line: PayslipLine): PayslipLine {
  return { ...line, amountPaise: -line.amountPaise };
}

function hasAmount(line: PayslipLine): boolean {
  return line.amountPaise !== 0;
}

function formatPaidTime({ rates, workedMin, grossDays }: PayslipBreakdown): string {
  const isHourly = rates.every((rate) => rate.payType === 'hourly');

  return isHourly ? formatDuration(workedMin) : formatDayCount(grossDays);
}
