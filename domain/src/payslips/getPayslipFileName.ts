import { toSafeFileName } from '../text';
import type { Month } from '../time';

/** `name` is the person's, or the outlet's for a whole run. */
export function getPayslipFileName(month: Month, name: string): string {
  return toSafeFileName(`Payslip ${month} ${name}.pdf`);
}
