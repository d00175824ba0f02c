import { addMonths, type Month } from '../time';
import type { PayrollMonths } from './responses';

type FinaliseRefusal = 'payroll_period_not_started' | 'payroll_month_out_of_order';

/** Returns why an outlet's draft for `month` cannot be finalised now, or null if it can. */
export function getFinaliseRefusal(
  month: Month,
  { currentMonth, latestFinalMonth }: Pick<PayrollMonths, 'currentMonth' | 'latestFinalMonth'>,
): FinaliseRefusal | null {
  if (month > currentMonth) {
    return 'payroll_period_not_started';
  }

  const isInOrder = latestFinalMonth === null || month === addMonths(latestFinalMonth, 1);

  return isInOrder ? null : 'payroll_month_out_of_order';
}
