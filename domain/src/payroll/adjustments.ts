import { sumBy } from '../collections';
import type { Adjustment, WageLines } from './payslip';

/** Recurring allowances and deductions pause in a period that pays nothing. */
export function listApplicableAdjustments(
  adjustments: readonly Adjustment[],
  { grossPaise }: WageLines,
): Adjustment[] {
  return adjustments.filter(({ kind }) => kind !== 'recurring' || grossPaise > 0);
}

export function sumAmounts(items: readonly { amountPaise: number }[]): number {
  return sumBy(items, (item) => item.amountPaise);
}
