import type { AttendanceDay } from '../attendance';
import type { DatedPayTerms } from '../staff';
import type { DateRange } from '../time';
import { listApplicableAdjustments, sumAmounts } from './adjustments';
import { calculateWages, getEarnedPaise } from './calculateWages';
import type { Adjustment, PayDay, WageLines } from './payslip';
import { toPayDay } from './toPayDay';

export interface PeriodDifferenceInput {
  period: DateRange;
  payTerms: readonly DatedPayTerms[];
  /** The period's attendance as it is now. */
  attendanceDays: readonly AttendanceDay[];
  /** The owner's adjustments for the period. Those that its payslip included cancel out. */
  adjustments: readonly Adjustment[];
  /** Null for someone who was added after the period became final. */
  paidLines: WageLines | null;
  /** The final payslip's days. They stand for the workdays that have not ended. */
  paidDays: readonly PayDay[];
}

/** Returns the paise by which a final period underpaid (positive) or overpaid its ended workdays. */
export function calculatePeriodDifference(input: PeriodDifferenceInput): number {
  const { period, payTerms, adjustments, paidLines, paidDays } = input;

  const days = input.attendanceDays
    .map((day) =>
      day.phase === 'ended' ? toPayDay(day, false) : paidDays.find(({ date }) => date === day.date),
    )
    .filter((day) => day !== undefined);
  const { lines } = calculateWages({ period, payTerms, days });

  const paidPaise = paidLines ? getEntitlementPaise(paidLines, adjustments) : 0;

  return getEntitlementPaise(lines, adjustments) - paidPaise;
}

function getEntitlementPaise(lines: WageLines, adjustments: readonly Adjustment[]): number {
  return getEarnedPaise(lines) + sumAmounts(listApplicableAdjustments(adjustments, lines));
}
