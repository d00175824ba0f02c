import { sumBy } from '../collections';
import { listApplicableAdjustments, sumAmounts } from './adjustments';
import { calculateWages, getEarnedPaise, type WageInput } from './calculateWages';
import type { Adjustment, PayslipCalculation } from './payslip';
import { type OpenAdvance, recoverAdvances } from './recoverAdvances';

export interface PayslipInput extends WageInput {
  adjustments: readonly Adjustment[];
  /** The advances dated up to the period's end, oldest first. */
  advances: readonly OpenAdvance[];
  recoveryOverridePaise: number | null;
}

export function calculatePayslip(input: PayslipInput): PayslipCalculation {
  const { lines, totals, rates } = calculateWages(input);
  const earnedPaise = getEarnedPaise(lines);

  const adjustments = listApplicableAdjustments(input.adjustments, lines);
  const adjustedPaise = earnedPaise + sumAmounts(adjustments);
  const availablePaise = Math.max(0, adjustedPaise);

  const recoveries = recoverAdvances(input.advances, availablePaise, input.recoveryOverridePaise);
  const advanceDeductionPaise = sumAmounts(recoveries);
  const openingBalancePaise = sumBy(input.advances, (advance) => advance.balancePaise);

  const wagesPaise = earnedPaise + sumAmounts(adjustments.filter((item) => item.amountPaise > 0));
  const netPaise = availablePaise - advanceDeductionPaise;

  return {
    ...lines,
    advanceDeductionPaise,
    adjustmentsPaise: availablePaise - earnedPaise,
    netPaise,
    breakdown: {
      ...totals,
      rates,
      adjustments,
      carriedForwardPaise: availablePaise - adjustedPaise,
      advanceRecoveries: recoveries,
      advanceBalancePaise: openingBalancePaise - advanceDeductionPaise,
      cappedRecoveryPaise: getCappedRecoveryPaise(wagesPaise, availablePaise, netPaise),
    },
  };
}

/** Section 18 of the Code on Wages, 2019 limits a period's deductions to half of its wages. */
function getCappedRecoveryPaise(
  wagesPaise: number,
  availablePaise: number,
  netPaise: number,
): number | null {
  const minNetPaise = Math.ceil(wagesPaise / 2);

  return netPaise < minNetPaise ? Math.max(0, availablePaise - minNetPaise) : null;
}
