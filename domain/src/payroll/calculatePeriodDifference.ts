import type { AttendanceDay } from '../attendance';
import type { DatedPayTerms } from '../staff';
import { type DateRange, listDates } from '../time';
import { listApplicableAdjustments, sumAmounts } from './adjustments';
import { calculateWages, getEarnedPaise, listPayslipDays, type WageInput } from './calculateWages';
import type { Adjustment, ChangedDay, PayslipDay, WageLines } from './payslip';
import { toPayDay } from './toPayDay';

interface FinalPeriodInput {
  period: DateRange;
  payTerms: readonly DatedPayTerms[];
  /** The period's attendance as it is now. */
  attendanceDays: readonly AttendanceDay[];
  /** The final payslip's days. They stand for the workdays that have not ended. */
  paidDays: readonly PayslipDay[];
}

interface PeriodDifferenceInput extends FinalPeriodInput {
  /** The owner's adjustments for the period. Those that its payslip included cancel out. */
  adjustments: readonly Adjustment[];
  /** Null for someone who was added after the period became final. */
  paidLines: WageLines | null;
}

/** Returns the paise by which a final period underpaid (positive) or overpaid its ended workdays. */
export function calculatePeriodDifference(input: PeriodDifferenceInput): number {
  const { adjustments, paidLines } = input;
  const { lines } = calculateWages(buildCurrentWageInput(input));

  const paidPaise = paidLines ? getEntitlementPaise(paidLines, adjustments) : 0;

  return getEntitlementPaise(lines, adjustments) - paidPaise;
}

/** Lists the days of a final period whose amount is no longer the one that was paid. */
export function listChangedDays(input: FinalPeriodInput): ChangedDay[] {
  const currentDays = listPayslipDays(buildCurrentWageInput(input));

  return listDates(input.period).flatMap((date) => {
    const paid = input.paidDays.find((day) => day.date === date) ?? null;
    const current = currentDays.find((day) => day.date === date) ?? null;
    const differencePaise =
      (current ? getEarnedPaise(current) : 0) - (paid ? getEarnedPaise(paid) : 0);

    return differencePaise === 0 ? [] : { date, paid, current, differencePaise };
  });
}

function buildCurrentWageInput(input: FinalPeriodInput): WageInput {
  const { period, payTerms, attendanceDays, paidDays } = input;
  const days = attendanceDays
    .map((day) =>
      day.phase === 'ended' ? toPayDay(day, false) : paidDays.find(({ date }) => date === day.date),
    )
    .filter((day) => day !== undefined);

  return { period, payTerms, days };
}

function getEntitlementPaise(lines: WageLines, adjustments: readonly Adjustment[]): number {
  return getEarnedPaise(lines) + sumAmounts(listApplicableAdjustments(adjustments, lines));
}
