import type { Adjustment } from './payslip';
import type { PayslipDetail } from './responses';

/** Returns the proposed adjustment for the previous period, whether included or left out. */
export function findPeriodDifference({
  breakdown,
  dismissedDifference,
}: Pick<PayslipDetail, 'breakdown' | 'dismissedDifference'>): Adjustment | undefined {
  return (
    dismissedDifference ?? breakdown.adjustments.find(({ kind }) => kind === 'period_difference')
  );
}
